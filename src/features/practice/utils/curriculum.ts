import { toKatakana } from 'wanakana'

import { type KanaLevel, kanaRows } from '@/content/kana'
import { type Category, type Format, formats } from '@/features/drills/types'
import { itemIds } from '@/features/drills/utils/itemIds'
import { weekdays } from '@/features/drills/utils/readings'

import { catalogue, type Level } from './catalogue'
import { type Pattern, patterns } from './patterns'

export interface Unit {
  id: string
  formats: readonly Format[]
  /** Roughly how long its question takes to play. */
  seconds: number
  /** Without one, the unit is the item of the same id. */
  pattern?: Pattern
}

/** Units that open together, in teaching order. */
export interface Tier {
  category: Category
  /** The highest level of learner to whom it is news. */
  level: Level
  units: Unit[]
}

const single = (id: string): Unit => ({ id, formats, seconds: 2 })

const rules = (...groups: Pattern[][]): Unit[] =>
  groups.flat().map((pattern) => ({ ...single(pattern.id), pattern }))

function kanaTier(level: KanaLevel, script: 'hiragana' | 'katakana'): Tier {
  const units = kanaRows
    .filter((row) => row.level === level)
    .flatMap((row) => row.cells.filter((cell) => cell !== null))
    .map((cell) => (script === 'katakana' ? toKatakana(cell) : cell))
    .map((glyph) => single(itemIds.kana(glyph)))
  return { category: 'kana', level: 0, units }
}

/** Everything that can be practised. Each category's tiers open in this order. */
export const tiers: Tier[] = [
  kanaTier(1, 'hiragana'),
  kanaTier(2, 'hiragana'),
  kanaTier(1, 'katakana'),
  kanaTier(2, 'katakana'),
  kanaTier(3, 'hiragana'),
  kanaTier(3, 'katakana'),
  { category: 'number', level: 1, units: rules(patterns.digits, patterns.ten) },
  { category: 'number', level: 1, units: rules(patterns.tens) },
  { category: 'number', level: 1, units: rules(patterns.hundreds) },
  {
    category: 'number',
    level: 2,
    units: rules(patterns.thousands, patterns.myriad),
  },
  {
    category: 'time',
    level: 1,
    units: [
      ...rules(patterns.hours),
      ...weekdays.map((weekday) => single(itemIds.weekday(weekday))),
    ],
  },
  { category: 'time', level: 2, units: rules(patterns.minutes) },
  { category: 'time', level: 2, units: rules(patterns.days) },
  { category: 'time', level: 2, units: rules(patterns.months) },
  ...catalogue.map(({ items, ...tier }) => ({ ...tier, units: items })),
]

/** A category waits for the first tier of the one that it builds on. */
export const buildsOn: Partial<Record<Category, Category>> = {
  time: 'number',
  vocab: 'kana',
  dialogue: 'vocab',
  station: 'time',
}

export const unitsById = new Map<string, Unit & { tier: Tier }>(
  tiers.flatMap((tier) =>
    tier.units.map((unit) => [unit.id, { ...unit, tier }])
  )
)

/** Plays a whole dialogue or announcement. */
export const isLong = (unit: Unit): boolean => unit.seconds > 8
