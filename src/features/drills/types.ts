import type { Clips } from '@/content/clipIds'
import type { Meanings } from '@/types/language'

export const categories = [
  'kana',
  'number',
  'time',
  'vocab',
  'dialogue',
  'station',
] as const
export type Category = (typeof categories)[number]

export const formats = ['choose', 'type', 'respond'] as const
export type Format = (typeof formats)[number]

/** The first segment of an item's id. */
export type ItemKind =
  | 'hiragana' // hiragana:きゃ
  | 'katakana' // katakana:シ
  | 'example' // example:<word slug>
  | 'number' // number:3000
  | 'clock' // clock:4:05
  | 'weekday' // weekday:mon
  | 'day' // day:20
  | 'monthday' // monthday:4-1
  | 'vocab' // vocab:<slug>
  | 'dialogue' // dialogue:<dialogue slug>:<question slug>
  | 'station' // station:<announcement slug>:<slot key>

/** Something that the app can show and say. */
export interface Utterance {
  written: string
  /** What is spoken, in kana. */
  reading: string
  /** How it is pronounced, with its pitch falls: see `phraseSchema`. */
  speech?: string
  meanings: Meanings
  clips: Clips
}

export interface Option extends Utterance {
  /** The id of the item that it stands for; in a scene, `<item id>#<n>`. */
  id: string
}

/** The dialogue or announcement that an item asks about. */
export interface Scene {
  /** What is played as the question. */
  clips: Clips
  /** The question, or the slot's label. */
  prompt: Meanings
  /** The line that holds the answer. */
  line: Utterance
  /** The right option has the item's own id. */
  options: Option[]
  /** The options of all an announcement's slots: any can be put in this one. */
  pool?: Option[]
}

/** One thing to be recognised. Its own text and clips are the right answer. */
export interface Item extends Option {
  kind: ItemKind
  category: Category
  tier: 1 | 2 | 3 | 4
  tags: string[]
  /** The formats that it can be asked in, easiest first. */
  formats: readonly Format[]
  acceptedAnswers: string[]
  /** A kana's example word; `borrowed` when it is the other script's. */
  example?: Option & { speech: string; borrowed: boolean }
  scene?: Scene
}

export interface Verdict {
  correct: boolean
  /** The item that the answer names, if it names one. */
  named?: Item
  /** The answer as the voice can say it: the chosen option or the named item. */
  yours?: Option
}

export interface Question {
  item: Item
  format: Format
  /** What is played. */
  clips: Clips
  /** Empty in Type. */
  options: Option[]
}

/** What the learner gave: typed text, an option's id, or '' for "I don't know". */
export interface Reply {
  format: Format
  given: string
}

/** What a drill draws its items from. */
export type Topic =
  | {
      kind: 'kana'
      script: 'hiragana' | 'katakana'
      level: 1 | 2 | 3
      /** Spell the level's example words instead of single kana. */
      words: boolean
    }
  | { kind: 'number'; tier: 1 | 2 | 3 | 4 }
  | { kind: 'clock'; hours: 12 | 24 }
  | { kind: 'weekday' | 'day' | 'monthday' }
  | { kind: 'vocab'; set: string }

/** One place in a run. With its item, it fixes the question and its options. */
export interface Step {
  itemId: string
  format: Format
  /** Draws and orders the options. */
  seed: number
  /** Items that this learner has taken, or might take, this one for. */
  mixups: string[]
  /** "teach" is heard and shown, not asked; "repeat" is asked but not scored. */
  role: 'scored' | 'teach' | 'repeat'
}

export interface Answer {
  given: string
  /** "passed" is a step that was taught, or skipped because its audio failed. */
  outcome: 'right' | 'wrong' | 'passed'
  /** The id of the item that a wrong answer named. */
  namedId?: string
  at: number
}

export const modeNames = [
  'drill',
  'review',
  'practice',
  'station',
  'daily',
  'endless',
] as const
export type ModeName = (typeof modeNames)[number]

/** A session in progress, in any mode. `answers[n]` belongs to `steps[n]`. */
export interface Run {
  id: string
  mode: ModeName
  category: Category | 'mixed'
  tier: number
  format: Format | 'mixed'
  speed: number
  startedAt: number
  steps: Step[]
  answers: Answer[]
  /** A run with a slot is stored with each answer, and can be resumed from it. */
  slot?: string
  /** A Daily Challenge's UTC date. */
  date?: string
  /** A make-up challenge, which does not count for the streak. */
  makeup?: boolean
}
