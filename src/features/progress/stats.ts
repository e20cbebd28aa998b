import { categories } from '@/features/drills/types'
import { readRecords, type Transaction } from '@/services/storage'
import { shiftDay } from '@/utils/days'

import { accuracyRecord, outcomesRecord, sessionCountsRecord } from './records'
import type { Accuracy, Outcome, Stats } from './types'
import { daysShown } from './utils/streak'

const outcomesKept = 30
/** More than are shown, so that days under a wrong clock push out no real one. */
const daysKept = 2 * daysShown
const unasked: Accuracy = { right: 0, total: 0 }

/** Rejects if storage cannot be read. */
export async function loadStats(today: string): Promise<Stats> {
  const [counts, accuracy] = await readRecords([
    sessionCountsRecord,
    accuracyRecord,
  ])
  return {
    days: Array.from({ length: daysShown }, (_, index) => {
      const day = shiftDay(today, index + 1 - daysShown)
      return { day, sessions: counts.byDay[day] ?? 0 }
    }),
    accuracy: Object.fromEntries(
      categories.map((category) => [category, accuracy[category] ?? unasked])
    ) as Stats['accuracy'],
    totalSessions: counts.total,
  }
}

export async function tallyOutcome(
  tx: Transaction,
  outcome: Outcome
): Promise<void> {
  const [accuracy, outcomes] = await Promise.all([
    tx.get(accuracyRecord),
    tx.get(outcomesRecord),
  ])
  const { right, total } = accuracy[outcome.category] ?? unasked
  tx.set(accuracyRecord, {
    ...accuracy,
    [outcome.category]: {
      right: right + Number(outcome.correct),
      total: total + 1,
    },
  })
  tx.set(outcomesRecord, [...outcomes, outcome].slice(-outcomesKept))
}

export async function tallySession(
  tx: Transaction,
  day: string
): Promise<void> {
  const { total, byDay } = await tx.get(sessionCountsRecord)
  const counted = Object.entries({ ...byDay, [day]: (byDay[day] ?? 0) + 1 })
  tx.set(sessionCountsRecord, {
    total: total + 1,
    byDay: Object.fromEntries(counted.slice(-daysKept)),
  })
}
