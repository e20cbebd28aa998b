// A unit is what one card schedules. Unit ids are stored, so they never change.

import { parseItemId } from '@/features/drills/utils/itemIds'

/** A pattern at the place where it is heard: 33 has `digit:3` in two places. */
export interface Part {
  place: string
  unitId: string
}

/** Days of the month whose reading is a word of its own. */
const irregularDays = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 14, 20, 24]

const places = [
  { name: 'thousands', size: 1000, irregular: [1, 3, 8] },
  { name: 'hundreds', size: 100, irregular: [1, 3, 6, 8] },
  { name: 'tens', size: 10, irregular: [1] },
]

const at = (place: string, ...unitIds: string[]): Part[] =>
  unitIds.map((unitId) => ({ place, unitId }))

function numberPatterns(value: number): Part[] {
  if (value === 10000) return at('myriads', 'myriads:1')
  const parts = places.flatMap(({ name, size, irregular }) => {
    const digit = Math.floor(value / size) % 10
    if (digit === 0) return []
    return irregular.includes(digit)
      ? at(name, `${name}:${digit}`)
      : at(name, `${name}:regular`, `digit:${digit}`)
  })
  return value % 10 ? [...parts, ...at('ones', `digit:${value % 10}`)] : parts
}

/** A counter's own pattern, then those of the plainly read number before it. */
function counted(counter: string, pattern: string, plain: number): Part[] {
  return [
    ...at(counter, `${counter}:${pattern}`),
    ...numberPatterns(plain).map(({ place, unitId }) => ({
      place: `${counter} ${place}`,
      unitId,
    })),
  ]
}

/** For counters whose reading changes after some last digits: よじ, さんぷん. */
function byLastDigit(counter: string, value: number, odd: number[]): Part[] {
  const last = value % 10
  return odd.includes(last)
    ? counted(counter, String(last), value - last)
    : counted(counter, 'regular', value)
}

const hourPatterns = (hour: number): Part[] =>
  hour === 0 ? counted('hour', '0', 0) : byLastDigit('hour', hour, [4, 7, 9])

const minutePatterns = (minute: number): Part[] =>
  minute === 0 ? [] : byLastDigit('minute', minute, [0, 1, 3, 4, 6, 8])

function dayPatterns(day: number): Part[] {
  if (irregularDays.includes(day)) return counted('date', String(day), 0)
  const last = day % 10
  return last === 7 || last === 9
    ? counted('date', `x${last}`, day - last)
    : counted('date', 'regular', day)
}

export function partsOf(itemId: string): Part[] {
  const key = parseItemId(itemId)
  switch (key?.kind) {
    case 'number':
      return numberPatterns(key.value)
    case 'clock':
      return [...hourPatterns(key.hour), ...minutePatterns(key.minute)]
    case 'day':
      return dayPatterns(key.day)
    case 'monthday':
      return [
        ...byLastDigit('month', key.month, [4, 7, 9]),
        ...dayPatterns(key.day),
      ]
    default:
      return at('whole', itemId)
  }
}

/** A number, time or date is made of patterns; any other item is its own unit. */
export function unitIdsOf(itemId: string): string[] {
  return [...new Set(partsOf(itemId).map((part) => part.unitId))]
}
