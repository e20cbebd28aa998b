import { type Clips, clipIds } from '@/content/clipIds'
import type { Script } from '@/features/drills/utils/itemIds'
import { kanaExampleOf } from '@/features/drills/utils/kanaExampleOf'
import { inScript } from '@/features/drills/utils/sounds'

/** One sound of a cue. `kana` is hiragana whichever script is shown. */
export interface Beat {
  kana: string
  clips: Clips
}

/** What one tap on the chart plays. */
export interface Cue {
  kind: 'cell' | 'row' | 'sound' | 'word' | 'slow' | 'compare'
  beats: Beat[]
}

export const soundBeat = (kana: string): Beat => ({
  kana,
  clips: [clipIds.kana(kana)],
})

export const wordBeat = (kana: string, script: Script): Beat => ({
  kana,
  clips: kanaExampleOf(inScript(kana, script)).clips,
})

export const soundThenWord = (kana: string, script: Script): Beat[] => [
  soundBeat(kana),
  wordBeat(kana, script),
]

/** The kana comes again before each of the others, so that every pair is heard side by side. */
export const comparison = (kana: string, others: string[]): Beat[] =>
  others.flatMap((other) => [kana, other]).map(soundBeat)
