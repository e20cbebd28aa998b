import type { Value } from './itemIds'
import {
  dayReading,
  hourReading,
  minuteReading,
  monthReading,
  numberParts,
  weekdayReading,
} from './readings'

/**
 * What speakers also say for the end of a standard reading. The forms that
 * learners build by rule (よんじ, さんせん, にじゅうにち) are absent on purpose.
 */
const otherEndings: [RegExp, string][] = [
  [/^せん$/, 'いっせん'],
  [/^なな(じゅう|ひゃく|せん)?$/, 'しち$1'],
  [/^よん(じゅう)?$/, 'し$1'],
  [/^きゅう(じゅう)?$/, 'く$1'],
  [/しち(じ|がつ|にち)$/, 'なな$1'],
  [/^れいじ$/, 'ぜろじ'],
  [/じゅっぷん$/, 'じっぷん'],
  [/^さんじゅっぷん$/, 'はん'],
  [/よんぷん$/, 'よんふん'],
  [/ななふん$/, 'しちふん'],
  [/はっぷん$/, 'はちふん'],
  [/^なのか$/, 'なぬか'],
  [/ようび$/, 'よう'],
]

/** The standard reading, in the pieces that are heard as words. */
export function spokenParts(value: Value): string[] {
  switch (value.kind) {
    case 'number':
      return numberParts(value.value).map((part) => part.reading)
    case 'clock':
      return [hourReading(value.hour), minuteReading(value.minute)].filter(
        Boolean
      )
    case 'weekday':
      return [weekdayReading(value.weekday)]
    case 'day':
      return [dayReading(value.day)]
    case 'monthday':
      return [monthReading(value.month), dayReading(value.day)]
  }
}

function formsOf(part: string): string[] {
  return [
    part,
    ...otherEndings
      .filter(([ending]) => ending.test(part))
      .map(([ending, other]) => part.replace(ending, other)),
  ]
}

/** Every way that a value is really read, the standard one first. */
export function realReadings(value: Value): string[] {
  return spokenParts(value).reduce(
    (heads, part) =>
      heads.flatMap((head) => formsOf(part).map((form) => head + form)),
    ['']
  )
}
