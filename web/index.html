<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Miminare: Japanese Listening Trainer</title>
    <link rel="icon" href="/brand/logo.svg" />
    <style>
      @font-face {
        font-family: NotoSansJP-Regular;
        src: url(/fonts/NotoSansJP-Regular.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: NotoSansJP-Bold;
        src: url(/fonts/NotoSansJP-Bold.woff2);
        font-display: swap;
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: light-dark(#e9edf3, #080a10);
      }
      main {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
