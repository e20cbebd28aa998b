import { toRomaji } from 'wanakana'

/** Clips that are joined and played as one utterance. */
export type Clips = readonly string[]

const kanaThatRomajiMerges: Record<string, string> = { ぢ: 'di', づ: 'du' }

/**
 * The name of every clip in assets/voice, without ".mp3". A name that ends in
 * "-on" is spoken as if going on, and is always followed by a second part.
 */
export const clipIds = {
  kana: (hiragana: string): string =>
    `kana-${kanaThatRomajiMerges[hiragana] ?? toRomaji(hiragana)}`,
  example: (slug: string): string => `example-${slug}`,
  /** 1–99, and the hundreds from 100 to 10,000. */
  number: (value: number): string => `number-${value}`,
  /** The hundreds from 100 to 9,900. */
  numberOn: (value: number): string => `number-${value}-on`,
  /** 0–23. */
  hour: (hour: number): string => `hour-${hour}`,
  hourOn: (hour: number): string => `hour-${hour}-on`,
  /** 1–59. */
  minute: (minute: number): string => `minute-${minute}`,
  monthOn: (month: number): string => `month-${month}-on`,
  day: (day: number): string => `day-${day}`,
  /** "mon" to "sun". */
  weekday: (weekday: string): string => `weekday-${weekday}`,
  vocab: (slug: string): string => `vocab-${slug}`,
  reply: (slug: string): string => `reply-${slug}`,
  dialogueLine: (dialogue: string, line: number): string =>
    `dialogue-${dialogue}-${line}`,
  dialogueOption: (
    dialogue: string,
    question: string,
    option: number
  ): string => `option-${dialogue}-${question}-${option}`,
  announcementLine: (announcement: string, line: number): string =>
    `announcement-${announcement}-${line}`,
  /** Chip 0 is the slot's answer; its distractors follow. */
  chip: (announcement: string, slot: string, chip: number): string =>
    `chip-${announcement}-${slot}-${chip}`,
}
