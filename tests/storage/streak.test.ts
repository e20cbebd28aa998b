import { afterEach, expect, test, vi } from 'vitest'

import { shownStreak } from '@/features/progress/utils/streak'

import { type App, launch, play, runOf } from '../support/launch'

afterEach(() => vi.unstubAllEnvs())

/** Completes a session at each wall-clock time, and gives the streak after each. */
async function practise(app: App, zone: string, ...times: string[]) {
  vi.stubEnv('TZ', zone)
  const streaks = []
  for (const time of times) {
    const run = runOf(zone + time, [['day:20', 'right']], {
      startedAt: Date.parse(time),
    })
    streaks.push((await play(app, run)).streakAfter)
  }
  return streaks
}

test.each([
  ['America/New_York', '2027-03-13', '2027-03-14'],
  ['America/New_York', '2027-11-06', '2027-11-07'],
  ['Europe/Berlin', '2027-03-27', '2027-03-28'],
  ['Australia/Lord_Howe', '2027-04-03', '2027-04-04'],
])('23:28 on both sides of daylight saving in %s, %s', async (zone, a, b) => {
  const app = await launch()
  expect(await practise(app, zone, `${a}T23:28`, `${b}T23:28`)).toEqual([1, 2])
  expect(Date.parse(`${b}T23:28`) - Date.parse(`${a}T23:28`)).not.toBe(864e5)
})

test('2 March in Tokyo and then 1 March in Los Angeles resets nothing', async () => {
  const app = await launch()
  await practise(app, 'Asia/Tokyo', '2027-03-01T09:00', '2027-03-02T00:30')
  expect(
    await practise(
      app,
      'America/Los_Angeles',
      '2027-03-01T20:00',
      '2027-03-02T20:00',
      '2027-03-03T20:00'
    )
  ).toEqual([2, 2, 3])
})

test('a session that crosses midnight counts for the day on which it ends', async () => {
  const app = await launch()
  await practise(app, 'Asia/Seoul', '2027-03-01T23:59:59.500')
  expect(app.useProgress.getState().recentDays).toEqual(['2027-03-02'])
})

test('two sessions in a day count once', async () => {
  const app = await launch()
  expect(
    await practise(app, 'Asia/Taipei', '2027-03-01T00:05', '2027-03-01T23:50')
  ).toEqual([1, 1])
  const { days, totalSessions } = await app.loadStats('2027-03-01')
  expect(totalSessions).toBe(2)
  expect(days.at(-1)).toEqual({ day: '2027-03-01', sessions: 2 })
})

test('a missed day shows 0 and restarts at 1, with the longest kept', async () => {
  const app = await launch()
  await practise(app, 'UTC', '2027-03-01T08:00', '2027-03-02T08:00')
  const { streak } = app.useProgress.getState()
  expect(shownStreak(streak, '2027-03-03')).toBe(2)
  expect(shownStreak(streak, '2027-03-04')).toBe(0)
  await practise(app, 'UTC', '2027-03-04T08:00')
  expect(app.useProgress.getState().streak).toEqual({
    current: 1,
    longest: 2,
    lastActiveDate: '2027-03-04',
  })
})

test('a clock set back resets nothing and keeps past days', async () => {
  const app = await launch()
  const times = ['2027-03-01', '2027-03-02', '2026-01-01', '2027-03-03']
  expect(
    await practise(app, 'UTC', ...times.map((day) => `${day}T08:00`))
  ).toEqual([1, 2, 2, 3])
  expect(app.useProgress.getState().recentDays).toEqual([
    '2027-03-01',
    '2027-03-02',
    '2027-03-03',
  ])
})

test('the count goes on after a clock that was years ahead is corrected', async () => {
  const app = await launch()
  const times = ['2031-01-01', '2027-03-01', '2027-03-02', '2027-03-03']
  expect(
    await practise(app, 'UTC', ...times.map((day) => `${day}T08:00`))
  ).toEqual([1, 1, 2, 3])
})

test('a make-up, or a run with nothing answered, leaves the streak alone', async () => {
  const app = await launch()
  await play(app, runOf('makeup', [['day:20', 'right']], { makeup: true }))
  await play(app, runOf('silent', [['day:20', 'passed']], { mode: 'practice' }))
  expect(app.useProgress.getState()).toMatchObject({
    streak: { current: 0 },
    recentDays: [],
    lastPracticeDay: undefined,
  })
  expect((await app.loadStats('2027-03-01')).totalSessions).toBe(1)
})
