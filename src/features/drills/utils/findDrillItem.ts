import type { Item } from '../types'
import { isValue, parseItemId, type ItemKey } from './itemIds'
import { exampleItem, kanaItem } from './kanaItems'
import { valueItem } from './valueItems'
import { vocabItem } from './vocabItems'

function contentItem(key: ItemKey, id: string): Item | undefined {
  switch (key.kind) {
    case 'hiragana':
    case 'katakana':
      return kanaItem(key.glyph)
    case 'example':
      return exampleItem(key.slug)
    case 'vocab':
      return vocabItem(id)
    default:
      return undefined
  }
}

/** Kana and words are few, and each question compares dozens of them. */
const made = new Map<string, Item>()

/** Any item but a dialogue's or an announcement's, whose data loads later. */
export function findDrillItem(id: string): Item | undefined {
  const key = parseItemId(id)
  if (!key) return undefined
  if (isValue(key)) return valueItem(key)
  const item = made.get(id) ?? contentItem(key, id)
  if (item) made.set(id, item)
  return item
}

/** The items of those ids that name one. */
export function findDrillItems(ids: readonly string[]): Item[] {
  return ids.flatMap((id) => findDrillItem(id) ?? [])
}
