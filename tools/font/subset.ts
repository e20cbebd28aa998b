// Cuts Noto Sans JP down to the characters that the app shows: `npm run font`.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'
import { wantedCharacters } from './characters'
import { FACES, LICENCE } from './faces'

const FORMATS = [
  ['ttf', 'sfnt'],
  ['woff2', 'woff2'],
] as const

async function main(): Promise<void> {
  const text = wantedCharacters().join('')
  for (const { name, source } of FACES) {
    for (const [extension, targetFormat] of FORMATS) {
      const font = await subsetFont(readFileSync(source), text, {
        targetFormat,
        // Leaves out vertical and historical forms, which the app never asks for.
        noLayoutClosure: true,
      })
      writeFileSync(`assets/fonts/${name}.${extension}`, font)
      console.log(`${name}.${extension}: ${Math.round(font.length / 1000)} kB`)
    }
  }
  copyFileSync(LICENCE, 'assets/fonts/OFL.txt')
}

void main()
