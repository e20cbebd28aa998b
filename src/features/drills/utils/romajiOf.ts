import { toRomaji } from 'wanakana'
import { inScript, soundOf, withoutMarks } from './sounds'

/** Loanword sounds, which wanakana spells letter by letter (ふぁ as "fua"). */
const customRomajiMapping = {
  いぇ: 'ye',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
  つぁ: 'tsa',
  つぃ: 'tsi',
  つぇ: 'tse',
  つぉ: 'tso',
  てぃ: 'ti',
  でぃ: 'di',
  でゅ: 'dyu',
  とぅ: 'tu',
  どぅ: 'du',
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  ふゅ: 'fyu',
  ゔぁ: 'va',
  ゔぃ: 'vi',
  ゔぇ: 've',
  ゔぉ: 'vo',
  っふぁ: 'ffa',
  っふぃ: 'ffi',
  っふぇ: 'ffe',
  ってぃ: 'tti',
  っつぁ: 'ttsa',
}

const particles: Record<string, string> = {
  はわ: ' わ ',
  へえ: ' え ',
  をお: ' お ',
}

/** The reading, with the spaces of its `speech` and its particles as they sound. */
function asPronounced(reading: string, speech: string): string {
  const letters = [...withoutMarks(reading)]
  if (withoutMarks(speech).length !== letters.length) return reading
  let next = 0
  return speech
    .replace(/['、。？！]/g, (mark) => (reading.includes(mark) ? mark : ''))
    .replace(/[ぁ-ゔー]/g, (sound) => {
      const letter = letters[next++]
      return particles[letter + sound] ?? letter
    })
    .replace(/(こんにち|こんばん) /, '$1')
    .replace(/です|でした|ください/g, ' $&')
}

/**
 * Hepburn that can be typed back: a long vowel is spelt as its kana is
 * (kyuujuu, gakkou), and ー doubles the vowel (raamen).
 */
export function romajiOf(utterance: {
  reading: string
  speech?: string
}): string {
  const { reading, speech } = utterance
  const kana = inScript(
    speech ? asPronounced(reading, speech) : reading,
    'hiragana'
  )
  const sound = soundOf(kana)
  return toRomaji(
    kana.replace(/ー/g, (_, index: number) => sound[index]),
    { customRomajiMapping }
  )
    .replace(/ *([,.?!]) */g, '$1 ')
    .replace(/ +/g, ' ')
    .trim()
}
