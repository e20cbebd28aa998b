import {
  itemIds,
  MAX_NUMBER,
  monthLengths,
} from '@/features/drills/utils/itemIds'
import type { Random } from '@/utils/random'

import { partsOf } from './units'

/** A rule of reading, with the items that show it. */
export interface Pattern {
  id: string
  /** The simplest item that holds it. */
  plain: string
  /** Any item that holds it. */
  draw: (random: Random) => string
}

const range = (from: number, to: number, step = 1): number[] =>
  Array.from({ length: (to - from) / step + 1 }, (_, n) => from + n * step)

/** Groups values by the pattern that is heard at `place` in their plain item. */
function patternsOf(
  place: string,
  values: number[],
  plain: (value: number) => string,
  vary: (value: number, random: Random) => string
): Pattern[] {
  const groups = new Map<string, number[]>()
  for (const value of values) {
    const [{ unitId }] = partsOf(plain(value)).filter((p) => p.place === place)
    groups.set(unitId, [...(groups.get(unitId) ?? []), value])
  }
  return [...groups].map(([id, members]) => ({
    id,
    plain: plain(members[0]),
    draw: (random) => vary(random.pick(members), random),
  }))
}

/** Keeps a round number's digit, and fills some of the other places. */
function embed(round: number, random: Random): string {
  if (round === MAX_NUMBER) return itemIds.number(round)
  const own = String(round).length
  const others = range(1, random.int(own, 4))
    .filter((place) => place !== own && random.int(0, 3) > 0)
    .map((place) => random.int(1, 9) * 10 ** (place - 1))
  return itemIds.number(others.reduce((sum, part) => sum + part, round))
}

const numbers = (place: string, values: number[]): Pattern[] =>
  patternsOf(place, values, itemIds.number, embed)

export const patterns = {
  digits: numbers('ones', range(1, 9)),
  ten: numbers('tens', [10]),
  tens: numbers('tens', range(20, 90, 10)),
  hundreds: numbers('hundreds', range(100, 900, 100)),
  thousands: numbers('thousands', range(1000, 9000, 1000)),
  myriad: numbers('myriads', [MAX_NUMBER]),
  hours: patternsOf(
    'hour',
    [...range(1, 23), 0],
    (hour) => itemIds.clock(hour, 0),
    (hour, random) => itemIds.clock(hour, random.int(0, 1) * random.int(1, 59))
  ),
  minutes: patternsOf(
    'minute',
    [5, 10, ...range(1, 59).filter((minute) => minute !== 5 && minute !== 10)],
    (minute) => itemIds.clock(2, minute),
    (minute, random) => itemIds.clock(random.int(0, 23), minute)
  ),
  days: patternsOf('date', range(1, 31), itemIds.day, (day, random) => {
    const month = random.int(1, 12)
    return random.int(0, 2) > 0 && day <= monthLengths[month - 1]
      ? itemIds.monthday(month, day)
      : itemIds.day(day)
  }),
  months: patternsOf(
    'month',
    range(1, 12),
    (month) => itemIds.monthday(month, 1),
    (month, random) =>
      itemIds.monthday(month, random.int(1, monthLengths[month - 1]))
  ),
}
