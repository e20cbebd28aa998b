import { clipIds } from '@/content/clipIds'
import { formats, type Item, type Utterance } from '../types'
import { englishMonths, englishOrdinal, weekdayNames } from './calendarNames'
import { categoryOf, idOf, type Value } from './itemIds'
import { inKanji, numberNames } from './numberNames'
import type { Spoken } from './phrases'
import { realReadings, spokenParts } from './realReadings'
import { inScript } from './sounds'

type Shown = Omit<Utterance, 'reading'> & Pick<Item, 'tier'>

/** The lowest tier whose range holds the number. */
function numberTier(value: number): Item['tier'] {
  if (value <= 10) return 1
  if (value <= 100) return 2
  return value <= 1000 ? 3 : 4
}

export function hourTier(hour: number): Item['tier'] {
  return hour >= 1 && hour <= 12 ? 1 : 2
}

export const dateTiers = { weekday: 1, day: 2, monthday: 3 } as const

function showNumber(value: number): Shown {
  const rest = value % 100
  return {
    written: String(value).replace(/\B(?=\d{3}$)/, ','),
    meanings: numberNames(value),
    clips:
      value < 100 || rest === 0
        ? [clipIds.number(value)]
        : [clipIds.numberOn(value - rest), clipIds.number(rest)],
    tier: numberTier(value),
  }
}

function showClock(hour: number, minute: number): Shown {
  const past = (text: string): string => (minute === 0 ? '' : text)
  return {
    written: `${hour}時${past(`${minute}分`)}`,
    meanings: {
      en: `${hour}:${String(minute).padStart(2, '0')}`,
      ja: `${inKanji(hour)}時${past(`${inKanji(minute)}分`)}`,
      ko: `${hour}시${past(` ${minute}분`)}`,
      zh_Hant: `${hour}點${past(`${minute}分`)}`,
    },
    clips:
      minute === 0
        ? [clipIds.hour(hour)]
        : [clipIds.hourOn(hour), clipIds.minute(minute)],
    tier: hourTier(hour),
  }
}

function showDay(day: number): Shown {
  return {
    written: `${day}日`,
    meanings: {
      en: `the ${englishOrdinal(day)}`,
      ja: `${inKanji(day)}日`,
      ko: `${day}일`,
      zh_Hant: `${day}號`,
    },
    clips: [clipIds.day(day)],
    tier: dateTiers.day,
  }
}

function showMonthDay(month: number, day: number): Shown {
  const { written, meanings, clips } = showDay(day)
  return {
    written: `${month}月${written}`,
    meanings: {
      en: `${englishMonths[month - 1]} ${day}`,
      ja: `${inKanji(month)}月${meanings.ja}`,
      ko: `${month}월 ${meanings.ko}`,
      zh_Hant: `${month}月${meanings.zh_Hant}`,
    },
    clips: [clipIds.monthOn(month), ...clips],
    tier: dateTiers.monthday,
  }
}

function show(value: Value): Shown {
  switch (value.kind) {
    case 'number':
      return showNumber(value.value)
    case 'clock':
      return showClock(value.hour, value.minute)
    case 'weekday':
      return {
        written: weekdayNames[value.weekday].ja,
        meanings: weekdayNames[value.weekday],
        clips: [clipIds.weekday(value.weekday)],
        tier: dateTiers.weekday,
      }
    case 'day':
      return showDay(value.day)
    case 'monthday':
      return showMonthDay(value.month, value.day)
  }
}

export function valueItem(value: Value): Item & Spoken {
  const id = idOf(value)
  const shown = show(value)
  const readings = realReadings(value)
  return {
    ...shown,
    id,
    kind: value.kind,
    category: categoryOf(id),
    reading: readings[0],
    speech: spokenParts(value).join(' '),
    tags: [value.kind],
    formats,
    acceptedAnswers: [
      ...new Set([
        shown.written,
        shown.written.replace(',', ''),
        ...Object.values(shown.meanings),
        ...readings,
        ...readings.map((reading) => inScript(reading, 'katakana')),
      ]),
    ],
  }
}
