// Makes both phones' icons and splash logos from the one SVG: `npm run brand`.
import { readFileSync, writeFileSync } from 'node:fs'
import { XMLParser } from 'fast-xml-parser'
import sharp, { type Sharp } from 'sharp'

const ANDROID = 'android/app/src/main/res'
const IOS = 'ios/Miminare/Images.xcassets'
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const SPLASH_LOGO_POINTS = 96

// The logo is the middle 72 units of an adaptive icon's 108-unit canvas.
const logo = readFileSync('assets/brand/logo.svg', 'utf8')
const { rect, path } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
}).parse(logo).svg

const mark = `    <path
        android:pathData="${path.d}"
        android:strokeColor="${path.stroke}"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="${path['stroke-width']}" />`

function vectorDrawable(body: string): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
${body}
</vector>
`
}

function picture(pixels: number): Sharp {
  return sharp(Buffer.from(logo), { density: pixels }).resize(pixels)
}

async function main(): Promise<void> {
  writeFileSync(
    `${ANDROID}/drawable/ic_launcher_foreground.xml`,
    vectorDrawable(mark)
  )
  for (const [name, scale] of Object.entries(DENSITIES)) {
    // Android 7 has no adaptive icons.
    await picture(48 * scale).toFile(
      `${ANDROID}/mipmap-${name}/ic_launcher.png`
    )
    // Android's splash screen wants a 288 dp canvas.
    const margin = ((288 - SPLASH_LOGO_POINTS) / 2) * scale
    await picture(SPLASH_LOGO_POINTS * scale)
      .extend({
        top: margin,
        bottom: margin,
        left: margin,
        right: margin,
        background: 'transparent',
      })
      .toFile(`${ANDROID}/drawable-${name}/splash_logo.png`)
  }

  // The App Store refuses an icon with transparency; iOS rounds the corners.
  await picture(1024)
    .flatten({ background: rect.fill })
    .toFile(`${IOS}/AppIcon.appiconset/icon.png`)
  for (const scale of [2, 3]) {
    await picture(SPLASH_LOGO_POINTS * scale).toFile(
      `${IOS}/SplashLogo.imageset/logo@${scale}x.png`
    )
  }
}

void main()
