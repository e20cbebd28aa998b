import { openSync } from 'fontkit'
import { describe, expect, it } from 'vitest'
import { wantedCharacters } from './characters'
import { FACES } from './faces'

const wanted = wantedCharacters()

describe.each(FACES)('$name', ({ name, source }) => {
  const has = (font, character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0))
  const full = openSync(source)

  it.each(['ttf', 'woff2'])(
    'draws all of the app’s Japanese as %s (if not, run `npm run font`)',
    (extension) => {
      const font = openSync(`assets/fonts/${name}.${extension}`)
      // Content files also hold Chinese meanings, which the system font draws,
      // and some of whose characters no Japanese font has.
      const missing = wanted.filter((c) => has(full, c) && !has(font, c))
      expect(missing.join('')).toBe('')
      expect([...'あゔヴー。〜ōĀ¥'].filter((c) => !has(font, c))).toEqual([])
    }
  )

  it('has its file name as its PostScript name', () => {
    expect(openSync(`assets/fonts/${name}.ttf`).postscriptName).toBe(name)
  })
})
