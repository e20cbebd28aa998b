import * as z from 'zod/mini'
import type { Format, Step } from '@/features/drills/types'
import { itemIds, monthLengths } from '@/features/drills/utils/itemIds'
import { weekdays } from '@/features/drills/utils/readings'
import { stepFor } from '@/features/drills/utils/runRules'
import { createRandom, type Random } from '@/utils/random'

// Every version must give a date the same ten items, so nothing here may change
// or be read from the content. Kana that share another's sound are left out.
const hiragana = [
  ...'あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわ',
]
const katakana = [
  ...'アイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワガギグゲゴザジズゼゾダデドバビブベボパピプペポ',
]
const combined = [...'きしちにひみりぎじびぴ'].flatMap((first) =>
  [...'ゃゅょ'].map((small) => first + small)
)

function drawMonthDay(random: Random): string {
  const month = random.int(1, 12)
  return itemIds.monthday(month, random.int(1, monthLengths[month - 1]))
}

/** One draw from each of ten pools that share no item, easiest first. */
const places: [Format, (random: Random) => string][] = [
  ['choose', (random) => itemIds.kana(random.pick(hiragana))],
  ['choose', (random) => itemIds.kana(random.pick(katakana))],
  ['choose', (random) => itemIds.kana(random.pick(combined))],
  ['choose', (random) => itemIds.weekday(random.pick(weekdays))],
  ['type', (random) => itemIds.number(random.int(1, 100))],
  ['type', (random) => itemIds.day(random.int(1, 31))],
  ['type', (random) => itemIds.number(random.int(101, 1000))],
  ['choose', (random) => itemIds.clock(random.int(1, 12), random.int(0, 59))],
  ['choose', drawMonthDay],
  ['choose', (random) => itemIds.number(random.int(1001, 10000))],
]

/** A UTC date's questions. They hold no mix-ups, so everyone gets the same options. */
export function dailySteps(date: string): Step[] {
  if (!z.iso.date().safeParse(date).success) {
    throw new RangeError(`Expected a date as YYYY-MM-DD, but got "${date}"`)
  }
  const random = createRandom(`daily:${date}`)
  return places.map(([format, draw]) => stepFor(draw(random), format, random))
}

/** The ten item ids of a UTC date, such as '2027-03-01'. */
export function dailyItemIds(date: string): string[] {
  return dailySteps(date).map(({ itemId }) => itemId)
}
