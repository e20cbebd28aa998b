import { range } from '@/utils/range'
import type { Item } from '../types'
import { findDrillItems } from './findDrillItem'
import { idOf, isSayable, itemIds, parseItemId, type Value } from './itemIds'
import { exampleIdsOf, glyphsOf, quizScriptOf } from './kanaItems'
import { numberReading, weekdays } from './readings'
import { soundDistance } from './soundDistance'
import { distances, type Distance } from './valueDistances'
import { vocabEntryOf, vocabIdsOf } from './vocabItems'

interface Neighbour {
  id: string
  distance: number
}

/** A place that is shifted or dropped leaves the same digits to be heard. */
const SHIFTED = 0.7

const neighbour = (value: Value, distance: number): Neighbour[] =>
  isSayable(value) ? [{ id: idOf(value), distance }] : []

function varying(
  from: number,
  among: number[],
  distance: Distance<number>,
  toValue: (part: number) => Value
): Neighbour[] {
  return among.flatMap((part) =>
    part === from ? [] : neighbour(toValue(part), distance(from, part))
  )
}

export const digitAt = (value: number, place: number): number =>
  Math.floor(value / place) % 10

export const withDigit = (
  value: number,
  place: number,
  digit: number
): number => value + (digit - digitAt(value, place)) * place

/** Swaps a place's digit with the next higher one: at 10, 3,600 becomes 3,060. */
export const swapPlaces = (value: number, place: number): number =>
  withDigit(
    withDigit(value, place, digitAt(value, place * 10)),
    place * 10,
    digitAt(value, place)
  )

function numberNeighbours(value: number): Neighbour[] {
  const toValue = (other: number): Value => ({ kind: 'number', value: other })
  const rest = value % 100
  const places = [1, 10, 100, 1000].filter((place) => place <= value)
  const shifted = [
    value * 10,
    value / 10,
    ...places.slice(0, -1).map((place) => swapPlaces(value, place)),
  ]
  return [
    ...places.flatMap((place) =>
      varying(
        digitAt(value, place),
        range(0, 9),
        distances.digit(place),
        (digit) => toValue(withDigit(value, place, digit))
      )
    ),
    ...varying(
      rest,
      [10, (rest - 10) * 10, rest / 10 + 10].filter(
        (other) => other < 100 && other > 0 && Number.isInteger(other)
      ),
      distances.count,
      (other) => toValue(value - rest + other)
    ),
    ...shifted.flatMap((other) => neighbour(toValue(other), SHIFTED)),
    ...(value === 10000
      ? range(1, 9).flatMap((digit) =>
          neighbour(
            toValue(digit * 1000),
            soundDistance(numberReading(value), numberReading(digit * 1000))
          )
        )
      : []),
  ]
}

/** The kana of an item's script, or the words of its set or script. */
export function peersOf(item: Item, tier?: number): Item[] {
  const script = quizScriptOf(item)
  switch (item.kind) {
    case 'hiragana':
    case 'katakana':
      return findDrillItems(glyphsOf(script, tier).map(itemIds.kana))
    case 'example':
      return findDrillItems(exampleIdsOf(script, tier))
    case 'vocab':
      return findDrillItems(vocabIdsOf(vocabEntryOf(item.id)?.set))
    case 'weekday':
      return findDrillItems(weekdays.map(itemIds.weekday))
    default:
      return []
  }
}

function neighboursOf(item: Item): Neighbour[] {
  const key = parseItemId(item.id)
  switch (key?.kind) {
    case 'number':
      return numberNeighbours(key.value)
    case 'clock':
      return [
        ...varying(key.hour, range(0, 23), distances.hour, (hour) => ({
          ...key,
          hour,
        })),
        ...varying(key.minute, range(0, 59), distances.minute, (minute) => ({
          ...key,
          minute,
        })),
      ]
    case 'day':
      return varying(key.day, range(1, 31), distances.day, (day) => ({
        ...key,
        day,
      }))
    case 'monthday':
      return [
        ...varying(key.month, range(1, 12), distances.month, (month) => ({
          ...key,
          month,
        })),
        ...varying(key.day, range(1, 31), distances.day, (day) => ({
          ...key,
          day,
        })),
      ]
    default:
      return peersOf(item)
        .map(({ id, reading }) => ({
          id,
          distance: soundDistance(item.reading, reading),
        }))
        .filter(({ distance }) => distance > 0)
  }
}

/**
 * The items of the same kind that one can be taken for, nearest first. None
 * sounds the same as it. A dialogue's or an announcement's item has none.
 */
export function soundAlikeIds(item: Item): string[] {
  const ids = neighboursOf(item)
    .sort((a, b) => a.distance - b.distance)
    .map(({ id }) => id)
  return [...new Set(ids)].filter((id) => id !== item.id)
}
