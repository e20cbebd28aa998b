import { expect, test } from 'vitest'
import en from './locales/en.json'
import ja from './locales/ja.json'
import ko from './locales/ko.json'
import zhHant from './locales/zh-Hant.json'

const flat = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, text]]
      : flat(text, `${prefix}${key}.`)
  )

const variables = (texts) =>
  Object.fromEntries(
    flat(texts).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+}}/g))].sort(),
    ])
  )

test.each([
  ['ja', ja],
  ['ko', ko],
  ['zh-Hant', zhHant],
])(
  '%s has the keys and variables of English, and no English words',
  (_, texts) => {
    expect(variables(texts)).toEqual(variables(en))
    const english = flat(texts).filter(([, text]) =>
      /[a-z]{3,} [a-z]{3,}/.test(text.replace(/{{\w+}}|[「“‘].*?[」”’]/g, ''))
    )
    expect(english).toEqual([])
  }
)

test('no text needs plural rules, which Hermes lacks', () => {
  expect(
    flat(en).filter(
      ([key, text]) => /_(one|other)$/.test(key) || text.includes('{{count}}')
    )
  ).toEqual([])
})
