import { clipIds } from '@/content/clipIds'
import { kanaExamples } from '@/content/kanaExamples'
import type { Word } from '@/content/schema'
import type { Item } from '../types'
import { itemIds, scriptOf } from './itemIds'
import { utteranceOf } from './phrases'
import { inScript } from './sounds'

export type KanaExample = NonNullable<Item['example']> & Word

/** A kana that no word of its own script uses borrows the other script's word. */
export function kanaExampleOf(glyph: string): KanaExample {
  const borrowed = !(glyph in kanaExamples)
  const other = scriptOf(glyph) === 'hiragana' ? 'katakana' : 'hiragana'
  const word = kanaExamples[borrowed ? inScript(glyph, other) : glyph]
  return {
    ...utteranceOf(word, clipIds.example(word.slug)),
    id: itemIds.example(word.slug),
    slug: word.slug,
    borrowed,
  }
}
