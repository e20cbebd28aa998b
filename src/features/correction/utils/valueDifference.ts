import type { Item } from '@/features/drills/types'
import { cleanTyped } from '@/features/drills/utils/cleanTyped'
import { aimedItem } from '@/features/drills/utils/gradeAnswer'
import type { Value } from '@/features/drills/utils/itemIds'
import { realReadings } from '@/features/drills/utils/realReadings'
import { soundDistance } from '@/features/drills/utils/soundDistance'
import type { Difference, Piece, Row } from '../types'
import { markedRow } from './markedRow'
import { soundCause } from './soundCause'
import { misreadCause, monthFirst, valueCause } from './valueCause'
import { pairedParts, partsOf, type Part, type PartPair } from './valueParts'

function partRow({ right, yours }: PartPair): Row {
  if (right && yours) {
    const row = markedRow(right.reading, yours.reading)
    return {
      right: { ...row.right, label: right.label },
      yours: { ...row.yours, label: yours.label },
      differs: right.label !== yours.label,
    }
  }
  const alone = ({ label, reading }: Part): Piece => ({
    label,
    spans: [{ text: reading, marked: true }],
  })
  return {
    right: right && alone(right),
    yours: yours && alone(yours),
    differs: true,
  }
}

/** Two numbers, times or dates, part by part. */
export function valueDifference(right: Value, yours: Value): Difference {
  const [ours, theirs] = [right, yours].map(partsOf)
  // 2 against 10 is one word against another, whatever their places.
  const pairs =
    ours.length === 1 && theirs.length === 1
      ? [{ right: ours[0], yours: theirs[0] }]
      : pairedParts(right, yours)
  return {
    rows: pairs.map(partRow),
    cause: valueCause(right, yours),
  }
}

/** Digits that name nothing the voice can say: 36000, or 20/4. */
function digitDifference(value: Value, text: string): Difference {
  if (value.kind === 'monthday') {
    const { month, day } = value
    const dayFirst = new RegExp(`^0?${day}[/.ー]?0?${month}$`)
    const isSwapped = day !== month && dayFirst.test(text)
    return { rows: [], cause: isSwapped ? monthFirst(month, day) : undefined }
  }
  const digits = text.replace(/,/g, '')
  if (value.kind !== 'number' || !/^\d{1,8}$/.test(digits)) return { rows: [] }
  const right = String(value.value)
  return {
    rows: [markedRow(right, digits)],
    cause:
      digits === `${right}0`
        ? { kind: 'extraZero', words: { rightValue: right } }
        : undefined,
  }
}

/** Typed text that names no value, with its kana if it is all kana. */
export function unnamedDifference(
  item: Item,
  value: Value,
  typed: string,
  kana: string
): Difference {
  const isAimed = aimedItem(item, typed)?.id === item.id
  if (!kana) {
    return isAimed
      ? { rows: [], cause: misreadCause(value, item.reading, '') }
      : digitDifference(value, cleanTyped(typed))
  }
  // ななじ is a real reading, so it is not marked against しちじ.
  const [{ reading }] = (isAimed ? realReadings(value) : [item.reading])
    .map((real) => ({ reading: real, distance: soundDistance(real, kana) }))
    .sort((a, b) => a.distance - b.distance)
  return {
    rows: [markedRow(reading, kana)],
    cause: isAimed
      ? misreadCause(value, reading, kana)
      : soundCause({ reading }, kana, false),
  }
}
