import { afterEach, expect, test, vi } from 'vitest'

import { daysBetween, localDay, shiftDay, utcDay } from './days'

afterEach(() => vi.unstubAllEnvs())

test.each([
  ['Pacific/Kiritimati', '2027-03-02'],
  ['America/Los_Angeles', '2027-03-01'],
  ['Pacific/Pago_Pago', '2027-02-28'],
])('one moment in %s is %s locally', (zone, day) => {
  vi.stubEnv('TZ', zone)
  const now = Date.parse('2027-03-01T10:30Z')
  expect([localDay(now), utcDay(now)]).toEqual([day, '2027-03-01'])
})

test.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-08', -2, '2027-11-06'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s shifted by %i is %s', (from, by, to) => {
  vi.stubEnv('TZ', 'America/New_York')
  expect([shiftDay(from, by), daysBetween(from, to)]).toEqual([to, by])
})
