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
  resolve: { alias: { '@': fromRoot('src') } },
  build: { outDir: fromRoot('dist'), emptyOutDir: true },
})
