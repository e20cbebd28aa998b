import type { Option, Utterance } from '@/features/drills/types'

/** A stretch of text, marked if the other answer lacks it. */
export interface Span {
  text: string
  marked: boolean
}

/** One part of one answer: 600, read ろっぴゃく. A word has no label. */
export interface Piece {
  label?: string
  spans: Span[]
}

/** The same part of both answers. One of them may not have it. */
export interface Row {
  right?: Piece
  yours?: Piece
  differs: boolean
}

export const causeKinds = [
  'specialDay',
  'specialDayGiven',
  'fourthEighth',
  'secondTwentieth',
  'counterReading',
  'minuteSound',
  'soundChange',
  'oneSevenEight',
  'teenTen',
  'partDropped',
  'partAdded',
  'placeShifted',
  'digitsSwapped',
  'extraZero',
  'monthFirst',
  'halfDay',
  'weekday',
  'misread',
  'oneBeat',
  'script',
  'voicing',
  'halfVoicing',
  'longVowel',
  'shortVowel',
  'pauseDropped',
  'pauseAdded',
  'nasalDropped',
  'nasalAdded',
  'glide',
  'lookAlike',
  'sameVowel',
  'sameConsonant',
  'otherReply',
] as const

/** Why an answer went wrong: a message, and the words that fill it in. */
export interface Cause {
  kind: (typeof causeKinds)[number]
  words: Record<string, string>
}

export interface Difference {
  /** Empty when the two cannot be compared. */
  rows: Row[]
  cause?: Cause
}

/** Everything that the card shows for one reply. */
export interface Correction extends Difference {
  correct: boolean
  /** The right answer: in Respond, the right reply. */
  answer: Option
  /** What was said, where that is not the answer itself. */
  heard?: Utterance
  /** The learner's answer, if the voice can say it. */
  yours?: Option
  /** The learner's answer as it was typed or shown; '' if there was none. */
  given: string
}
