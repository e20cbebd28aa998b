import { clipIds } from '@/content/clipIds'
import type { Format, Item, Option } from '../types'
import { utteranceOf, type Spoken } from './phrases'
import { vocabEntryOf } from './vocabItems'

function repeatedBack(item: Item & Partial<Spoken>): Spoken {
  const isPrice = item.kind === 'number'
  const { written, meanings } = item
  const { en, ko, zh_Hant } = isPrice
    ? { en: `${written} yen`, ko: `${written}엔`, zh_Hant: `${written}日圓` }
    : meanings
  // Before 円, four is よ.
  const said = (kana: string): string =>
    isPrice
      ? `${kana.replace(/よん$/, 'よ')} えん ですね。`
      : `${kana} ですね。`
  const sentence = `${written}${isPrice ? '円' : ''}ですね。`
  return {
    written: sentence,
    reading: said(item.reading).replace(/ /g, ''),
    speech: said(item.speech ?? item.reading),
    meanings: {
      en: `${en[0].toUpperCase()}${en.slice(1)}, right?`,
      ja: sentence,
      ko: `${ko}, 맞죠?`,
      zh_Hant: `${zh_Hant}，對吧？`,
    },
    clips: item.clips,
  }
}

/** The option that stands for an item in Choose or Respond. It has the item's id. */
export function optionFor(item: Item, format: Format): Option {
  if (format !== 'respond' || item.scene) return item
  const word = vocabEntryOf(item.id)?.word
  const reply = word
    ? utteranceOf(word.reply, clipIds.reply(word.slug))
    : (item.example ?? repeatedBack(item))
  return { ...reply, id: item.id }
}
