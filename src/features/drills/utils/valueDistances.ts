import {
  dayReading,
  hourReading,
  minuteReading,
  monthReading,
  numberReading,
} from './readings'
import { soundDistance } from './soundDistance'

export type Distance<T> = (a: T, b: T) => number

/** As near as two readings that differ by one like consonant. */
const EASILY_CONFUSED = 0.4

/** Digits that are mixed up under any of their readings: いち, しち, はち; し, しち. */
const confusedDigits = ['1 7', '1 8', '7 8', '4 7', '1 2', '3 4', '6 9']
const confusedDays = ['4 8', '2 20', '3 4', '3 6', '2 5', '5 20', '7 9', '8 10']

const isListed = (pairs: string[], a: number, b: number): boolean =>
  pairs.includes(`${Math.min(a, b)} ${Math.max(a, b)}`)

function areConfusedCounts(a: number, b: number): boolean {
  const [low, high] = [Math.min(a, b), Math.max(a, b)]
  // じゅうに and にじゅう are the same parts in the other order.
  if (low > 11 && low < 20 && high === (low - 10) * 10) return true
  return (
    Math.floor(a / 10) === Math.floor(b / 10) &&
    isListed(confusedDigits, a % 10, b % 10)
  )
}

function distanceBy(
  reading: (value: number) => string,
  areConfused: (a: number, b: number) => boolean = areConfusedCounts
): Distance<number> {
  const known: number[][] = []
  return (a, b) => {
    known[a] ??= []
    known[a][b] ??= Math.min(
      soundDistance(reading(a), reading(b)),
      areConfused(a, b) ? EASILY_CONFUSED : Infinity
    )
    return known[a][b]
  }
}

/** How far apart two values of one part sound. */
export const distances = {
  count: distanceBy(numberReading),
  /** Between two digits in one place: 6 and 8 at 100 are 600 and 800. */
  digit: (place: number): Distance<number> =>
    distanceBy(
      (digit) => numberReading(digit * place),
      (a, b) =>
        areConfusedCounts(a, b) || (place === 100 && isListed(['6 8'], a, b))
    ),
  hour: distanceBy(hourReading),
  minute: distanceBy(minuteReading),
  month: distanceBy(monthReading),
  day: distanceBy(dayReading, (a, b) =>
    Math.min(a, b) <= 10
      ? isListed(confusedDays, a, b)
      : areConfusedCounts(a, b)
  ),
}
