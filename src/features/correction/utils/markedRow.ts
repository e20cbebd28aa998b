import { inScript, soundOf, withoutMarks } from '@/features/drills/utils/sounds'
import { splitMorae } from '@/utils/morae'
import type { Piece, Row, Span } from '../types'

/** With less than this in common, what two texts share is chance. */
const LEAST_SHARED = 1 / 3

export interface Beat {
  text: string
  /** One spelling for all that sound the same: see `soundOf`. */
  sound: string
}

type SameBeat = (a: Beat, b: Beat) => boolean

const sameSound: SameBeat = (a, b) =>
  a.sound === b.sound ||
  inScript(a.text, 'hiragana') === inScript(b.text, 'hiragana')

export const sameSpelling: SameBeat = (a, b) => a.text === b.text

/** Kana, with how they are pronounced if that may differ: は as わ. */
export type Kana = string | { reading: string; speech?: string }

function beatsOf(kana: Kana): Beat[] {
  const { reading, speech = '' } =
    typeof kana === 'string' ? { reading: kana } : kana
  const spoken = withoutMarks(speech)
  const sounds = soundOf(spoken.length === reading.length ? spoken : reading)
  let end = 0
  return splitMorae(reading).map((text) => ({
    text,
    sound: sounds.slice(end, (end += text.length)),
  }))
}

/** The places, in each list, of their longest common subsequence. */
function sharedPlaces(a: Beat[], b: Beat[], same: SameBeat): number[][] {
  const longest = [...a, 0].map(() => new Uint16Array(b.length + 1))
  for (let i = a.length - 1; i >= 0; i--) {
    for (let j = b.length - 1; j >= 0; j--) {
      longest[i][j] = same(a[i], b[j])
        ? longest[i + 1][j + 1] + 1
        : Math.max(longest[i + 1][j], longest[i][j + 1])
    }
  }
  const places: number[][] = [[], []]
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    if (same(a[i], b[j])) {
      places[0].push(i++)
      places[1].push(j++)
    } else if (longest[i + 1][j] >= longest[i][j + 1]) i++
    else j++
  }
  return places
}

export function textOf(piece?: Piece): string {
  return piece?.spans.map(({ text }) => text).join('') ?? ''
}

function spansOf(beats: Beat[], isMarked: (index: number) => boolean): Span[] {
  const spans: Span[] = []
  beats.forEach(({ text }, index) => {
    const marked = isMarked(index)
    const last = spans[spans.length - 1]
    if (last?.marked === marked) last.text += text
    else spans.push({ text, marked })
  })
  return spans
}

/**
 * Two texts, with the beats marked that only one of them has. Texts that are
 * not alike differ as a whole, and no beat is singled out.
 */
export function markedRow(
  right: Kana,
  yours: string,
  same: SameBeat = sameSound
): Required<Row> {
  const sides = [beatsOf(right), beatsOf(yours)]
  const shared = sharedPlaces(sides[0], sides[1], same)
  const longer = Math.max(sides[0].length, sides[1].length)
  const alike = longer === 1 || shared[0].length >= longer * LEAST_SHARED
  const [ours, theirs] = sides.map((beats, side) => ({
    spans: spansOf(beats, (index) => alike && !shared[side].includes(index)),
  }))
  return { right: ours, yours: theirs, differs: shared[0].length < longer }
}

/** What is left of two texts without their common start and end. */
export function changeBetween(
  right: Kana,
  yours: string
): { before?: Beat; right: Beat[]; yours: Beat[] } {
  const [a, b] = [beatsOf(right), beatsOf(yours)]
  let before: Beat | undefined
  while (a.length && b.length && sameSound(a[0], b[0])) {
    before = a.shift()
    b.shift()
  }
  while (a.length && b.length && sameSound(a[a.length - 1], b[b.length - 1])) {
    a.pop()
    b.pop()
  }
  return { before, right: a, yours: b }
}
