import type { Value } from '@/features/drills/utils/itemIds'
import { numberReading } from '@/features/drills/utils/readings'
import { soundOf } from '@/features/drills/utils/sounds'
import { valueItem } from '@/features/drills/utils/valueItems'
import type { Cause } from '../types'
import { changeBetween } from './markedRow'
import {
  countedPart,
  pairedParts,
  type Part,
  type PartPair,
  partsOf,
} from './valueParts'

/** With more parts wrong than this, no single one explains the answer. */
const MOST_WRONG_PARTS = 2

const changedNumbers = [300, 600, 800, 3000, 8000]
const counterDigits: Record<number, Record<string, string>> = {
  4: { 時: 'よ', 月: 'し' },
  7: { 時: 'しち', 月: 'しち', 日: 'しち' },
  9: { 時: 'く', 月: 'く', 日: 'く' },
}

type Said = Pick<Part, 'label' | 'reading'>

const wordsOf = (right: Said, yours?: Said): Cause['words'] => ({
  right: right.reading,
  rightValue: right.label,
  ...(yours && { yours: yours.reading, yoursValue: yours.label }),
})

function said(value: Value): Said {
  const { written, reading } = valueItem(value)
  return { label: written, reading }
}

const isSpecialDay = ({ slot, amount }: Part): boolean =>
  slot === '日' && (amount <= 10 || [14, 20, 24].includes(amount))

/** 12 and 20: the same two words in either order. */
const areMirrored = (a: number, b: number): boolean =>
  Math.min(a, b) > 11 &&
  Math.min(a, b) < 20 &&
  Math.max(a, b) === (Math.min(a, b) - 10) * 10

/** The end of a part's reading, where its counter changes the sound. */
function endingOf({ slot, amount, reading }: Part): string {
  const tens =
    typeof slot === 'number' ? '' : numberReading(amount - (amount % 10))
  if (amount % 10 === 0 && slot === '分') return 'じゅっぷん'
  return amount % 10 === 0 ? reading : reading.slice(tens.length)
}

/** What is irregular in how a part is read, if anything is. */
function irregularity(part: Part): Cause | undefined {
  const { slot, amount } = part
  const words = wordsOf(part)
  if (typeof slot === 'number') {
    if (!changedNumbers.includes(amount)) return undefined
    const [digit, place] = [amount / slot, slot].map(numberReading)
    return { kind: 'soundChange', words: { ...words, digit, place } }
  }
  if (isSpecialDay(part)) return { kind: 'specialDay', words }
  if (slot === '分') return { kind: 'minuteSound', words }
  const sound = counterDigits[amount % 10]?.[slot]
  if (!sound) return undefined
  const digit = String(amount % 10)
  return {
    kind: 'counterReading',
    words: { ...words, counter: slot, digit, sound },
  }
}

function areOneBeatApart(right: Part, yours: Part): boolean {
  const change = changeBetween(right.reading, yours.reading)
  return change.right.length === 1 && change.yours.length === 1
}

/** One part taken for another of the same place or counter. */
function partCause(right: Part, yours: Part): Cause | undefined {
  const words = wordsOf(right, yours)
  const are = (a: number, b: number): boolean =>
    right.slot === '日' &&
    [right, yours].every(({ amount }) => amount === a || amount === b)
  if (right.slot === '曜日') {
    const [ours, theirs] = [right, yours].map(({ reading }) =>
      reading.replace('ようび', '')
    )
    return { kind: 'weekday', words: { ...words, right: ours, yours: theirs } }
  }
  if (are(4, 8)) return { kind: 'fourthEighth', words: {} }
  if (are(2, 20)) return { kind: 'secondTwentieth', words: {} }

  const special = [right, yours].some(isSpecialDay)
  if (!special && areMirrored(right.amount, yours.amount))
    return { kind: 'teenTen', words }

  const oneBeat = areOneBeatApart(right, yours)
  if (oneBeat && [right, yours].every((p) => /^[いしは]ち/.test(endingOf(p))))
    return { kind: 'oneSevenEight', words }

  // An ending that the two share was heard rightly, and so was a plain ふん.
  const heardEnding =
    endingOf(right) === endingOf(yours) ||
    [right, yours].every(({ reading }) => reading.endsWith('ふん'))
  if (!heardEnding) {
    const irregular = irregularity(right)
    if (irregular) return irregular
    if (isSpecialDay(yours)) return { kind: 'specialDayGiven', words }
  }
  return oneBeat ? { kind: 'oneBeat', words } : undefined
}

/** The same digits, put in the wrong places. */
function placeCause(right: number, yours: number): Cause | undefined {
  // いち and じゅう are two words to learn, with no digit heard in both.
  if (Math.max(right, yours) <= 10) return undefined
  const number = (value: number): Value => ({ kind: 'number', value })
  const [rest, yourRest] = [right % 100, yours % 100]
  if (right - rest === yours - yourRest && areMirrored(rest, yourRest)) {
    const words = wordsOf(said(number(rest)), said(number(yourRest)))
    return { kind: 'teenTen', words }
  }
  const [ours, theirs] = [right, yours].map((value) => partsOf(number(value)))
  const first = ours.findIndex((p, n) => p.amount !== theirs[n]?.amount)
  const [digits, yourDigits] = [right, yours].map((value) =>
    String(value).replace(/0/g, '')
  )
  if (digits === yourDigits)
    return { kind: 'placeShifted', words: wordsOf(ours[first], theirs[first]) }

  const moved = ours.filter((part, n) => part.amount !== theirs[n]?.amount)
  const swapped =
    [...digits].sort().join() === [...yourDigits].sort().join() &&
    ours.every((part, n) => part.slot === theirs[n].slot) &&
    moved.length === 2
  return swapped
    ? {
        kind: 'digitsSwapped',
        words: {
          ...wordsOf(moved[0]),
          next: moved[1].reading,
          nextValue: moved[1].label,
        },
      }
    : undefined
}

export function monthFirst(month: number, day: number): Cause {
  const then = countedPart(day, '日')
  return {
    kind: 'monthFirst',
    words: {
      ...wordsOf(countedPart(month, '月')),
      next: then.reading,
      nextValue: then.label,
    },
  }
}

/** A mistake in how the whole value is put together. */
function wholeCause(right: Value, yours: Value): Cause | undefined {
  if (right.kind === 'number' && yours.kind === 'number')
    return placeCause(right.value, yours.value)
  if (right.kind === 'monthday' && yours.kind === 'monthday') {
    return right.month === yours.day && right.day === yours.month
      ? monthFirst(right.month, right.day)
      : undefined
  }
  if (right.kind !== 'clock' || yours.kind !== 'clock') return undefined
  const [ours, theirs] = [right, yours].map((v) => countedPart(v.hour, '時'))
  return right.minute === yours.minute &&
    Math.abs(right.hour - yours.hour) === 12
    ? { kind: 'halfDay', words: wordsOf(ours, theirs) }
    : undefined
}

/** Wrong parts, of which at least one has no partner. */
function gapCause(wrong: PartPair[]): Cause | undefined {
  const [right, ...moreRight] = wrong.flatMap((pair) => pair.right ?? [])
  const [yours, ...moreYours] = wrong.flatMap((pair) => pair.yours ?? [])
  if (moreRight.length + moreYours.length > 0) return undefined
  if (!yours) return { kind: 'partDropped', words: wordsOf(right) }
  if (!right) {
    const words = { yours: yours.reading, yoursValue: yours.label }
    return { kind: 'partAdded', words }
  }
  // きゅう and じゅう belong to different places.
  return areOneBeatApart(right, yours)
    ? { kind: 'oneBeat', words: wordsOf(right, yours) }
    : undefined
}

/** Why one number, time or date was taken for another of its kind. */
export function valueCause(right: Value, yours: Value): Cause | undefined {
  const whole = wholeCause(right, yours)
  if (whole) return whole
  const wrong = pairedParts(right, yours).filter(
    (pair) => pair.right?.label !== pair.yours?.label
  )
  if (wrong.length > MOST_WRONG_PARTS) return undefined
  if (wrong.some((pair) => !pair.right || !pair.yours)) return gapCause(wrong)
  return wrong
    .map(
      (pair) => pair.right && pair.yours && partCause(pair.right, pair.yours)
    )
    .find(Boolean)
}

/**
 * The right value, spelt in a way that it is never read. `nearest` is the real
 * reading closest to what was typed, so that a real variant is not blamed.
 */
export function misreadCause(
  value: Value,
  nearest: string,
  typed: string
): Cause {
  const irregular = partsOf(value)
    .filter((part) => {
      const ending = endingOf(part)
      return (
        typed !== '' &&
        nearest.includes(ending) &&
        !soundOf(typed).includes(soundOf(ending))
      )
    })
    .map(irregularity)
    .find(Boolean)
  return irregular ?? { kind: 'misread', words: wordsOf(said(value)) }
}
