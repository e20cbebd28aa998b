import type { Category, ItemKind } from '../types'
import { weekdays, type Weekday } from './readings'

export const MAX_NUMBER = 10000

/** The days of each month, from January. 29 February is a date too. */
export const monthLengths = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]

export type Script = 'hiragana' | 'katakana'

export function scriptOf(glyph: string): Script {
  return /^[ァ-ヺ]/.test(glyph) ? 'katakana' : 'hiragana'
}

/** A number, time or date. */
export type Value =
  | { kind: 'number'; value: number }
  | { kind: 'clock'; hour: number; minute: number }
  | { kind: 'weekday'; weekday: Weekday }
  | { kind: 'day'; day: number }
  | { kind: 'monthday'; month: number; day: number }

/** What an item's id says. */
export type ItemKey =
  | Value
  | { kind: Script; glyph: string }
  | { kind: 'example' | 'vocab'; slug: string }
  | { kind: 'dialogue' | 'station'; slug: string; part: string }

/** Ids are stored with the learner's history, so their form never changes. */
export const itemIds = {
  kana: (glyph: string): string => `${scriptOf(glyph)}:${glyph}`,
  example: (slug: string): string => `example:${slug}`,
  number: (value: number): string => `number:${value}`,
  clock: (hour: number, minute: number): string =>
    `clock:${hour}:${String(minute).padStart(2, '0')}`,
  weekday: (weekday: Weekday): string => `weekday:${weekday}`,
  day: (day: number): string => `day:${day}`,
  monthday: (month: number, day: number): string => `monthday:${month}-${day}`,
  vocab: (slug: string): string => `vocab:${slug}`,
  dialogue: (dialogue: string, question: string): string =>
    `dialogue:${dialogue}:${question}`,
  station: (announcement: string, slot: string): string =>
    `station:${announcement}:${slot}`,
}

const kindCategories: Record<ItemKind, Category> = {
  hiragana: 'kana',
  katakana: 'kana',
  example: 'kana',
  number: 'number',
  clock: 'time',
  weekday: 'time',
  day: 'time',
  monthday: 'time',
  vocab: 'vocab',
  dialogue: 'dialogue',
  station: 'station',
}

/** For an item's id; `parseItemId` checks an id of unknown origin. */
export function kindOf(id: string): ItemKind {
  return id.split(':', 1)[0] as ItemKind
}

export function categoryOf(id: string): Category {
  return kindCategories[kindOf(id)]
}

export function idOf(key: ItemKey): string {
  switch (key.kind) {
    case 'number':
      return itemIds.number(key.value)
    case 'clock':
      return itemIds.clock(key.hour, key.minute)
    case 'weekday':
      return itemIds.weekday(key.weekday)
    case 'day':
      return itemIds.day(key.day)
    case 'monthday':
      return itemIds.monthday(key.month, key.day)
    case 'hiragana':
    case 'katakana':
      return itemIds.kana(key.glyph)
    case 'example':
    case 'vocab':
      return itemIds[key.kind](key.slug)
    case 'dialogue':
    case 'station':
      return itemIds[key.kind](key.slug, key.part)
  }
}

const within = (value: number, min: number, max: number): boolean =>
  Number.isInteger(value) && value >= min && value <= max

/** Whether the voice can say it: 31 April and 24:00 are not items. */
export function isSayable(value: Value): boolean {
  switch (value.kind) {
    case 'number':
      return within(value.value, 1, MAX_NUMBER)
    case 'clock':
      return within(value.hour, 0, 23) && within(value.minute, 0, 59)
    case 'weekday':
      return weekdays.includes(value.weekday)
    case 'day':
      return within(value.day, 1, 31)
    case 'monthday':
      return within(value.day, 1, monthLengths[value.month - 1] ?? 0)
  }
}

export function isValueKind(kind: ItemKind): kind is Value['kind'] {
  return ['number', 'time'].includes(kindCategories[kind])
}

export function isValue(key: ItemKey): key is Value {
  return isValueKind(key.kind)
}

function readId(id: string): ItemKey | undefined {
  const [kind, first = '', second = ''] = id.split(':')
  switch (kind) {
    case 'number':
      return { kind, value: Number(first) }
    case 'clock':
      return { kind, hour: Number(first), minute: Number(second) }
    case 'weekday':
      return { kind, weekday: first as Weekday }
    case 'day':
      return { kind, day: Number(first) }
    case 'monthday': {
      const [month, day] = first.split('-').map(Number)
      return { kind, month, day }
    }
    case 'hiragana':
    case 'katakana':
      return { kind, glyph: first }
    case 'example':
    case 'vocab':
      return { kind, slug: first }
    case 'dialogue':
    case 'station':
      return { kind, slug: first, part: second }
    default:
      return undefined
  }
}

/**
 * Undefined for a malformed id or a value out of range. Whether a glyph or a
 * slug exists is for the content to say.
 */
export function parseItemId(id: string): ItemKey | undefined {
  const key = readId(id)
  if (!key || idOf(key) !== id) return undefined
  return isValue(key) && !isSayable(key) ? undefined : key
}
