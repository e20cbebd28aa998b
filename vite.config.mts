import { defineConfig } from 'vite'
import { rnw } from 'vite-plugin-rnw'

const fromRoot = (path: string): string => `${import.meta.dirname}/${path}`

export default defineConfig({
  root: fromRoot('web'),
  // Relative addresses let dist/ run from any folder of a static server.
  base: './',
  publicDir: fromRoot('assets'),
  cacheDir: fromRoot('node_modules/.vite'),
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  resolve: {
    alias: {
      '@': fromRoot('src'),
      // Its CommonJS build would bring the whole of react-native-web along.
      'react-native-video': 'react-native-video/src/index.ts',
    },
  },
  build: { outDir: fromRoot('dist'), emptyOutDir: true },
})
