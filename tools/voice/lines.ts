import { announcements } from '@/content/announcements'
import { clipIds } from '@/content/clipIds'
import { dialogues } from '@/content/dialogues'
import { allKana } from '@/content/kana'
import { kanaExamples } from '@/content/kanaExamples'
import type { Phrase } from '@/content/schema'
import { vocabularySets } from '@/content/vocabulary'
import { weekdayNames } from '@/features/drills/utils/calendarNames'
import {
  dayReading,
  hourReading,
  minuteReading,
  monthReading,
  numberReading,
  weekdayReading,
  weekdays,
} from '@/features/drills/utils/readings'
import { soundOf } from '@/features/drills/utils/sounds'
import { range } from '@/utils/range'
import { accented } from './accents'

type Text = Omit<Phrase, 'meanings'>

/** What one clip says, and how. */
export interface Line extends Text {
  id: string
  /** "second" is the customer of a dialogue. */
  role: 'main' | 'second'
  /** "careful" is the one style of kana, words, numbers, times and dates. */
  pace: 'careful' | 'easy' | 'natural'
}

const line = (
  id: string,
  { written, reading, speech }: Text,
  pace: Line['pace'] = 'careful',
  role: Line['role'] = 'main'
): Line => ({ id, written, reading, speech, role, pace })

function counted(
  values: number[],
  idOf: (value: number) => string,
  readingOf: (value: number) => string,
  counter = ''
): Line[] {
  return values.map((value) =>
    line(idOf(value), {
      written: `${value}${counter}`,
      reading: readingOf(value),
      speech: accented(readingOf(value)),
    })
  )
}

const hundreds = range(1, 99).map((count) => count * 100)
const words = vocabularySets.flatMap((set) => set.words)

/** Every clip that the app can play, in the order that a speaker records them. */
export const lines: Line[] = [
  ...allKana.map((kana) =>
    line(clipIds.kana(kana), {
      written: kana,
      reading: kana,
      speech: soundOf(kana),
    })
  ),
  ...new Map(
    Object.values(kanaExamples).map((word) => [
      word.slug,
      line(clipIds.example(word.slug), word),
    ])
  ).values(),
  ...counted(
    [...range(1, 99), ...hundreds, 10000],
    clipIds.number,
    numberReading
  ),
  ...counted(hundreds, clipIds.numberOn, numberReading),
  ...counted(range(0, 23), clipIds.hour, hourReading, '時'),
  ...counted(range(0, 23), clipIds.hourOn, hourReading, '時'),
  ...counted(range(1, 59), clipIds.minute, minuteReading, '分'),
  ...counted(range(1, 12), clipIds.monthOn, monthReading, '月'),
  ...counted(range(1, 31), clipIds.day, dayReading, '日'),
  ...weekdays.map((weekday) =>
    line(clipIds.weekday(weekday), {
      written: weekdayNames[weekday].ja,
      reading: weekdayReading(weekday),
      speech: accented(weekdayReading(weekday)),
    })
  ),
  ...words.map((word) => line(clipIds.vocab(word.slug), word)),
  ...words.map((word) => line(clipIds.reply(word.slug), word.reply, 'easy')),
  ...dialogues.flatMap(({ slug, pace, lines: spoken, questions }) => [
    ...spoken.map((phrase, index) =>
      line(
        clipIds.dialogueLine(slug, index),
        phrase,
        pace,
        phrase.speaker === 'staff' ? 'main' : 'second'
      )
    ),
    ...questions.flatMap((question) =>
      question.options.map((option, index) =>
        line(clipIds.dialogueOption(slug, question.slug, index), option, 'easy')
      )
    ),
  ]),
  ...announcements.flatMap(({ slug, lines: spoken, slots }) => [
    ...spoken.map((phrase, index) =>
      line(clipIds.announcementLine(slug, index), phrase, 'natural')
    ),
    ...slots.flatMap(({ key, answer, distractors }) =>
      [answer, ...distractors].map((chip, index) =>
        line(clipIds.chip(slug, key, index), chip, 'easy')
      )
    ),
  ]),
]
