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
