import type { Item } from '../types'
import { parseItemId } from './itemIds'
import { exampleItem, kanaItem } from './kanaItems'
import { valueItem } from './valueItems'
import { vocabItem } from './vocabItems'

/** Any item but a dialogue's or an announcement's, whose data loads later. */
export function findDrillItem(id: string): Item | undefined {
  const key = parseItemId(id)
  if (!key) return undefined
  switch (key.kind) {
    case 'dialogue':
    case 'station':
      return undefined
    case 'hiragana':
    case 'katakana':
      return kanaItem(key.glyph)
    case 'example':
      return exampleItem(key.slug)
    case 'vocab':
      return vocabItem(id)
    default:
      return valueItem(key)
  }
}

/** The items of those ids that name one. */
export function findDrillItems(ids: readonly string[]): Item[] {
  return ids.flatMap((id) => findDrillItem(id) ?? [])
}
