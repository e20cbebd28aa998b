import { findItem } from '@/features/drills/utils/findItem'
import type { Item } from '@/features/drills/types'
import { allKana } from '@/content/kana'
import { clipIds } from '@/content/clipIds'
import { itemIds } from '@/features/drills/utils/itemIds'
import type { Play } from './page'

/** The item that a learner with perfect ears would hear in these clips; hiragana for a kana. */
export function itemHeard({ clips }: Play): Item {
  const [kind, ...rest] = clips[0].split('-')
  const [first, second = 0] = clips.map((clip) => Number(clip.split('-')[1]))
  const ids: Record<string, () => string> = {
    number: () => itemIds.number(first + second),
    hour: () => itemIds.clock(first, second),
    month: () => itemIds.monthday(first, second),
    kana: () =>
      itemIds.kana(allKana.find((kana) => clipIds.kana(kana) === clips[0])!),
  }
  const item = findItem(ids[kind]?.() ?? `${kind}:${rest.join('-')}`)
  if (!item) throw new Error(`No item sounds like ${clips}`)
  return item
}
