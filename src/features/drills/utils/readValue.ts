import { englishMonths, weekdayNames } from './calendarNames'
import { cleanTyped, tidy } from './cleanTyped'
import { isSayable, type Value } from './itemIds'
import { readSymbols, toSymbols } from './numerals'
import { weekdayReading, weekdays } from './readings'
import { realReadings } from './realReadings'
import { hasRomaji, romajiToKana } from './romajiToKana'
import { soundOf } from './sounds'

export interface ReadValue {
  value: Value
  /** Its kana point at the value but are not how it is read: さんせん, よんじ. */
  misread: boolean
  /** The text that was read, with its romaji turned into kana. */
  spelling: string
}

type Reader = (text: string) => Omit<ReadValue, 'spelling'> | undefined

const SEPARATOR = '[:.,/ー・、。]'
const NUMBER = '([\\d十]+)'
const clockForm = new RegExp(
  `^${NUMBER}(?:(?:[時h]|${SEPARATOR})(?:(半)|${NUMBER}分?)?)?$`
)
const dayForm = new RegExp(`^(?:the)?${NUMBER}(?:日|st|nd|rd|th)?$`)
const monthDayForm = new RegExp(`^${NUMBER}(?:月|${SEPARATOR})(.+)$`)
const monthName = new RegExp(
  `(?:of|${SEPARATOR})?(${englishMonths
    .map((name) => `${name}|${name.slice(0, 3)}`)
    .join('|')
    .toLowerCase()
    .replace('|sep|', '|sept|sep|')})${SEPARATOR}?`
)
const morning = /^(午前|ごぜん|上午|早上|凌晨|오전|am)|a\.?m$/
const afternoon = /^(午[後后]|ごご|[下中]午|晚上|오후|pm)|p\.?m$/

/** Digits and kanji say nothing of a reading; the kana between them must fit. */
function isMisread(text: string, value: Value): boolean {
  const kana = text
    .replace(/([^ぁ-ゔ])(にち|ふん|ぷん)/g, '$1')
    .replace(/[^ぁ-ゔ]+/g, '.*')
  const pattern = new RegExp(`^${kana}$`)
  return !realReadings(value).some((reading) => pattern.test(soundOf(reading)))
}

const checked = (text: string, value: Value): ReturnType<Reader> =>
  isSayable(value) ? { value, misread: isMisread(text, value) } : undefined

const readNumber: Reader = (price) => {
  const text = price
    .replace(/^¥|(円|えん|yen|엔|日[圓元幣])$/g, '')
    .replace(/^(\d{1,2})[.,'、。](\d{3})$/, '$1$2')
  return checked(text, { kind: 'number', value: readSymbols(toSymbols(text)) })
}

const readClock: Reader = (time) => {
  const text = time
    .replace(morning, '')
    .replace(afternoon, '')
    .replace(/(ちょおど|整|정각)$/, '')
  const match = clockForm.exec(
    toSymbols(text.replace(/^(\d{1,2})(\d\d)$/, '$1:$2'))
  )
  if (!match) return undefined

  const shown = readSymbols(match[1])
  const minute = match[2] ? 30 : readSymbols(match[3] ?? '0')
  const read = checked(text, { kind: 'clock', hour: shown, minute })
  const isAfternoon = afternoon.test(time)
  if (!read || !(isAfternoon || morning.test(time))) return read
  if (shown > 12 && !isAfternoon) return undefined
  const hour = (shown % 12) + (isAfternoon ? 12 : 0)
  return { ...read, value: { kind: 'clock', hour, minute } }
}

const weekdayForms = new Map(
  weekdays.flatMap((weekday) => {
    const { en, ja, ko, zh_Hant } = weekdayNames[weekday]
    const stem = weekdayReading(weekday).replace('ようび', '')
    const counts =
      weekday === 'sun'
        ? ['日', '天']
        : [zh_Hant[2], weekdays.indexOf(weekday) + 1]
    return [
      // Mon, Tues, Thurs and the whole name.
      ...[3, 4, 5, en.length].map((length) =>
        en.toLowerCase().slice(0, length)
      ),
      ko,
      ko[0],
      ...[ja[0], stem].flatMap((head) =>
        ['', '曜', '曜日', '曜び', 'よう', 'ようび', 'よう日'].map(
          (tail) => head + tail
        )
      ),
      ...['星期', '週', '周', '禮拜', '礼拜'].flatMap((head) =>
        counts.map((count) => head + count)
      ),
    ].map((form) => [soundOf(form), weekday] as const)
  })
).set('weds', 'wed')

const readWeekday: Reader = (text) => {
  const weekday = weekdayForms.get(text)
  return weekday && { value: { kind: 'weekday', weekday }, misread: false }
}

/** A closing 일 is Korean for "day"; elsewhere it is "one". */
const dateSymbols = (text: string): string =>
  toSymbols(text.replace(/일$/, '日'))

const dayOf = (symbols: string): number =>
  readSymbols(dayForm.exec(symbols)?.[1] ?? '')

const readDay: Reader = (text) =>
  checked(text, { kind: 'day', day: dayOf(dateSymbols(text)) })

/** The dates that digits with no separator can stand for: 111 is two. */
function padDates(text: string): Value[] {
  if (!/^\d{2,4}$/.test(text)) return []
  return [1, 2]
    .filter((cut) => [1, 2].includes(text.length - cut))
    .map<Value>((cut) => ({
      kind: 'monthday',
      month: Number(text.slice(0, cut)),
      day: Number(text.slice(cut)),
    }))
    .filter(isSayable)
}

const readMonthDay: Reader = (text) => {
  const dates = padDates(text)
  if (dates.length === 1) return checked(text, dates[0])

  const name = monthName.exec(text)?.[1]
  if (name) {
    const month =
      englishMonths.findIndex((full) => full.toLowerCase().startsWith(name)) + 1
    const day = dayOf(dateSymbols(text.replace(monthName, ' ').trim()))
    return checked(text, { kind: 'monthday', month, day })
  }
  const [, month = '', day = ''] = monthDayForm.exec(dateSymbols(text)) ?? []
  return checked(text, {
    kind: 'monthday',
    month: readSymbols(month),
    day: dayOf(day),
  })
}

const readers: Record<Value['kind'], Reader> = {
  number: readNumber,
  clock: readClock,
  weekday: readWeekday,
  day: readDay,
  monthday: readMonthDay,
}

/** "1 11": the one place where a space tells two values apart. */
function spacedPair(kind: Value['kind'], typed: string): string[] {
  const pair = /^(\d{1,2})\s+(\d{1,2})[.。]?$/.exec(tidy(typed))
  return pair && (kind === 'clock' || kind === 'monthday')
    ? [`${pair[1]}:${pair[2]}`]
    : []
}

/** The kana that the romaji in a typed value may stand for. */
export function valueSpellings(text: string): string[] {
  if (!hasRomaji(text)) return []
  // A hyphen is a long vowel in kyu-ju-, but only joins words in ni-juu-go.
  const unhyphened = text.replace(/([^n])ー(?=[a-z])/g, '$1')
  return [...new Set([text, unhyphened])].flatMap((form) =>
    romajiToKana(form, 'hiragana')
  )
}

/** The value of one kind that typed text names or, failing that, aims at. */
export function readValue(
  kind: Value['kind'],
  typed: string
): ReadValue | undefined {
  const text = cleanTyped(typed)
  let misreading: ReadValue | undefined
  for (const spelling of [
    ...spacedPair(kind, typed),
    text,
    ...valueSpellings(text),
  ]) {
    const read = readers[kind](soundOf(spelling).replace(/ですね?$/, ''))
    if (read?.misread) misreading ??= { ...read, spelling }
    else if (read) return { ...read, spelling }
  }
  return misreading
}

export function isAmbiguousDate(typed: string): boolean {
  return padDates(cleanTyped(typed)).length > 1 && !readValue('monthday', typed)
}
