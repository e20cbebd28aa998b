// The standard readings, in hiragana: what the voice says.

const digits = ['', ...'いち に さん よん ご ろく なな はち きゅう'.split(' ')]

const placeNames: Record<number, string> = {
  10: 'じゅう',
  100: 'ひゃく',
  1000: 'せん',
}

const specialParts: Record<number, string> = {
  300: 'さんびゃく',
  600: 'ろっぴゃく',
  800: 'はっぴゃく',
  3000: 'さんぜん',
  8000: 'はっせん',
  10000: 'いちまん',
}

export interface NumberPart {
  value: number
  reading: string
}

function partReading(digit: number, place: number): string {
  if (place === 1) return digits[digit]
  return (
    specialParts[digit * place] ??
    (digit === 1 ? '' : digits[digit]) + placeNames[place]
  )
}

/** The spoken parts of 1–10,000: 3,600 is 3,000 さんぜん and 600 ろっぴゃく. */
export function numberParts(value: number): NumberPart[] {
  return [10000, 1000, 100, 10, 1].flatMap((place) => {
    const digit = Math.floor(value / place) % 10
    return digit === 0
      ? []
      : [{ value: digit * place, reading: partReading(digit, place) }]
  })
}

export function numberReading(value: number): string {
  return numberParts(value)
    .map((part) => part.reading)
    .join('')
}

/** A number before a counter that changes how its last digit is read. */
function countedReading(
  value: number,
  counter: string,
  endings: Record<number, string>
): string {
  const last = value % 10
  return numberReading(value - last) + (endings[last] ?? digits[last] + counter)
}

/** 0–23. */
export function hourReading(hour: number): string {
  if (hour === 0) return 'れいじ'
  return countedReading(hour, 'じ', { 4: 'よじ', 7: 'しちじ', 9: 'くじ' })
}

/** 1–59. Minute 0 is not spoken, and gives ''. */
export function minuteReading(minute: number): string {
  if (minute % 10 === 0) return numberReading(minute).replace(/う$/, 'っぷん')
  return countedReading(minute, 'ふん', {
    1: 'いっぷん',
    3: 'さんぷん',
    4: 'よんぷん',
    6: 'ろっぷん',
    8: 'はっぷん',
  })
}

/** 1–12. */
export function monthReading(month: number): string {
  return countedReading(month, 'がつ', {
    4: 'しがつ',
    7: 'しちがつ',
    9: 'くがつ',
  })
}

const specialDays: Record<number, string> = {
  1: 'ついたち',
  2: 'ふつか',
  3: 'みっか',
  4: 'よっか',
  5: 'いつか',
  6: 'むいか',
  7: 'なのか',
  8: 'ようか',
  9: 'ここのか',
  10: 'とおか',
  20: 'はつか',
}

/** 1–31. */
export function dayReading(day: number): string {
  return (
    specialDays[day] ??
    countedReading(day, 'にち', { 4: 'よっか', 7: 'しちにち', 9: 'くにち' })
  )
}

export const weekdays = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const
export type Weekday = (typeof weekdays)[number]

const weekdayStems: Record<Weekday, string> = {
  mon: 'げつ',
  tue: 'か',
  wed: 'すい',
  thu: 'もく',
  fri: 'きん',
  sat: 'ど',
  sun: 'にち',
}

export function weekdayReading(weekday: Weekday): string {
  return `${weekdayStems[weekday]}ようび`
}
