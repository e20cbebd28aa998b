import { expect, test } from 'vitest'
import { itemOf } from './fixtures/allItems'
import { romajiOf } from './romajiOf'

test.each([
  [itemOf('number:1091'), 'sen kyuujuu ichi'],
  [itemOf('weekday:fri'), "kin'youbi"],
  [{ reading: 'フォーク' }, 'fooku'],
  [{ reading: 'がっこう', speech: 'がっこー' }, 'gakkou'],
  [{ reading: 'こんにちは', speech: 'こんにちわ' }, 'konnichiwa'],
  [
    {
      reading: 'はい、えきへはいきます。',
      speech: "は'い、え'きえわ いきま'す。",
    },
    'hai, eki e wa ikimasu.',
  ],
  [{ reading: 'いか', speech: 'いか？' }, 'ika'],
  [{ reading: 'なんですか？', speech: "な'んですか？" }, 'nan desuka?'],
])('romaji %#', (utterance, romaji) => {
  expect(romajiOf(utterance)).toBe(romaji)
})
