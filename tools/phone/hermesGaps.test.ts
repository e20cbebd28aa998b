import { expect, it } from 'vitest'
import { findHermesGaps } from './hermesGaps'

const gapsIn = (code, file = 'src/a.ts') =>
  findHermesGaps(code, {
    version: 3,
    sources: [file],
    names: [],
    mappings: 'AAAA',
  })

it.each([
  ['list.toSorted()', '.toSorted'],
  ['Object.groupBy(list, by)', 'Object.groupBy'],
  ['copy = structuredClone(value)', 'structuredClone'],
  ['new TextDecoder().decode(bytes)', 'new TextDecoder'],
  ['new Intl.RelativeTimeFormat("ja")', 'Intl.RelativeTimeFormat'],
])('finds %s, and names its source', (code, name) => {
  expect(gapsIn(code)).toEqual([`src/a.ts: ${name}`])
})

it('passes what Hermes has', () => {
  expect(gapsIn('[...list].sort(); new Intl.DateTimeFormat("ja")')).toEqual([])
})

it('passes a comment, but not the code after one', () => {
  expect(gapsIn('  // Hermes has no Intl.PluralRules')).toEqual([])
  expect(gapsIn('/*#__PURE__*/ new Intl.PluralRules()')).toHaveLength(1)
})

it('excuses a library only for the uses that were read', () => {
  const file = 'node_modules/i18next/index.js'
  expect(gapsIn('new Intl.PluralRules(); list.toSorted()', file)).toEqual([
    `${file}: .toSorted`,
  ])
})
