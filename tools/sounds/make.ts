// Synthesises the sound effects: `npm run sounds`. Needs ffmpeg, to encode them.
import { execFileSync } from 'node:child_process'
import type { Effect } from '../../src/services/audio/types'

const SAMPLE_RATE = 44_100
/** About 13 dB under full scale, so that an effect is softer than the voice. */
const PEAK = 0.22
const ATTACK_SECONDS = 0.006

type Note = { midi: number; start: number; length: number }

/** Notes that start `step` seconds apart and all die away at `end`. */
function run(midis: number[], step: number, end: number): Note[] {
  return midis.map((midi, index) => ({
    midi,
    start: index * step,
    length: end - index * step,
  }))
}

const effects: Record<Effect, Note[]> = {
  right: run([79, 84], 0.06, 0.2),
  // A low, gentle fall: a miss is part of learning, so it gets no buzzer.
  wrong: run([64, 60], 0.07, 0.2),
  revive: run([69, 74, 78, 81], 0.06, 0.5),
  finish: run([72, 76, 79, 84], 0.1, 0.8),
}

/** A struck wooden bar: a sine with a faint octave, fading to exactly zero. */
function amplitude({ midi, start, length }: Note, time: number): number {
  const age = time - start
  if (age < 0 || age >= length) return 0
  const angle = 2 * Math.PI * 440 * 2 ** ((midi - 69) / 12) * age
  const envelope = Math.min(1, age / ATTACK_SECONDS) * (1 - age / length) ** 3
  return envelope * (Math.sin(angle) + 0.2 * Math.sin(2 * angle))
}

function render(notes: Note[]): Float32Array {
  const seconds = Math.max(...notes.map((note) => note.start + note.length))
  const samples = Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, i) =>
    notes.reduce((sum, note) => sum + amplitude(note, i / SAMPLE_RATE), 0)
  )
  const peak = samples.reduce((max, value) => Math.max(max, Math.abs(value)), 0)
  return samples.map((value) => (value / peak) * PEAK)
}

for (const [name, notes] of Object.entries(effects)) {
  const args = `-v error -y -f f32le -ar ${SAMPLE_RATE} -ac 1 -i - -b:a 64k -id3v2_version 0 -write_xing 0 assets/sounds/${name}.mp3`
  execFileSync('ffmpeg', args.split(' '), { input: render(notes) })
}
