import { expect, test } from 'vitest'
import { range } from '@/utils/range'
import { planDaily, rankOf, stateOf } from './dailyRules'

const today = '2027-03-05'
const result = { score: 7, total: 10, makeup: false, completedAt: 0 }

test.each([
  ['2027-03-06', 'future', undefined],
  ['2027-03-05', 'open', false],
  ['2027-03-04', 'canMakeUp', true],
  ['2027-02-26', 'canMakeUp', true],
  ['2027-02-25', 'missed', undefined],
])('untouched, %s is %s', (date, state, makeup) => {
  expect(stateOf({ date }, today)).toBe(state)
  expect(planDaily({ date }, today)?.makeup).toBe(makeup)
})

test('a day stays done when the clock is set back', () => {
  expect(stateOf({ date: '2027-03-09', result }, today)).toBe('done')
})

test('a replay asks the same questions, unscored and outside the slot', () => {
  const attempt = planDaily({ date: today }, today)
  const replay = planDaily({ date: today, result }, today)
  expect([attempt.slot, replay.slot]).toEqual(['daily:2027-03-05', undefined])
  expect(replay.steps).toEqual(
    attempt.steps.map((step) => ({ ...step, role: 'repeat' }))
  )
})

test('ranks rise with the right answers', () => {
  expect(range(0, 10).map(rankOf).join(' ')).toBe(
    'budding budding budding budding budding steady steady steady sharp sharp golden'
  )
})
