import { toKatakana } from 'wanakana'

import { announcements } from '@/content/announcements'
import { dialogues } from '@/content/dialogues'
import { allKana } from '@/content/kana'
import { kanaExamples } from '@/content/kanaExamples'
import { vocabularySets } from '@/content/vocabulary'
import type { Item } from '@/features/drills/types'
import { findItem } from '@/features/drills/utils/findItem'
import { itemIds } from '@/features/drills/utils/itemIds'
import type { CatalogueTier, Level } from '@/features/practice/utils/catalogue'

/** The first sets hold everyday words, which an experienced learner skips. */
const EVERYDAY_SETS = 3
const SECONDS_A_WORD = 2
const SECONDS_A_LINE = 3

function itemsOf(ids: string[]): Item[] {
  return [...new Set(ids)].map((id) => {
    const item = findItem(id)
    if (!item) throw new Error(`No item has the id ${id}`)
    return item
  })
}

const tierOf = (items: Item[], level: Level): CatalogueTier => ({
  category: items[0].category,
  level,
  items: items.map(({ id, formats, scene }) => ({
    id,
    formats: [...formats],
    seconds: scene ? scene.clips.length * SECONDS_A_LINE : SECONDS_A_WORD,
  })),
})

function byTier(ids: string[], level: Level): CatalogueTier[] {
  const items = itemsOf(ids)
  return [...new Set(items.map((item) => item.tier))].sort().map((tier) =>
    tierOf(
      items.filter((item) => item.tier === tier),
      level
    )
  )
}

/** The content items, in teaching order. */
export function buildCatalogue(): CatalogueTier[] {
  const examples = [...allKana, ...allKana.map((kana) => toKatakana(kana))]
    .flatMap((glyph) => kanaExamples[glyph] ?? [])
    .map((word) => itemIds.example(word.slug))
  const sets = vocabularySets.map(({ words }) =>
    itemsOf(words.map((word) => itemIds.vocab(word.slug)))
  )
  const questions = dialogues.flatMap((dialogue) =>
    dialogue.questions.map(({ slug }) => itemIds.dialogue(dialogue.slug, slug))
  )
  const slots = announcements.flatMap((announcement) =>
    announcement.slots.map(({ key }) => itemIds.station(announcement.slug, key))
  )
  return [
    ...byTier(examples, 1),
    ...sets.map((items, n) => tierOf(items, n < EVERYDAY_SETS ? 1 : 2)),
    ...byTier(questions, 2),
    ...byTier(slots, 2),
  ]
}
