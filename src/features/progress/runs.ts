import type { Run } from '@/features/drills/types'
import { readRecord, transact, type Transaction } from '@/services/storage'
import { localDay } from '@/utils/days'

import { refillShortlist } from './misses'
import { activityRecord, openRunRecord, sessionRecord } from './records'
import { tallySession } from './stats'
import type { RunReport } from './types'
import { sessionOf } from './utils/session'
import { countDay, shownStreak } from './utils/streak'

/** More work for the same atomic write. It follows the rules of `transact`. */
export type Also = (tx: Transaction) => Promise<void>

/** Stores a run under its slot, unless it has since gone further or ended. */
export async function saveOpenRun(run: Run): Promise<void> {
  const { slot } = run
  if (!slot) return
  await transact(async (tx) => {
    const session = await tx.get(sessionRecord(run.id))
    if (session?.ended || run.answers.length < (session?.savedSteps ?? 0)) {
      return
    }
    tx.set(openRunRecord(slot), run)
  })
}

/** Rejects if storage cannot be read. */
export function loadOpenRun(slot: string): Promise<Run | undefined> {
  return readRecord(openRunRecord(slot))
}

/** Gives up the run in a slot. Its answers stay saved. */
export function dropOpenRun(slot: string): Promise<void> {
  return transact(async (tx) => tx.remove(openRunRecord(slot)))
}

async function freeSlot(tx: Transaction, { id, slot }: Run): Promise<void> {
  if (!slot) return
  const record = openRunRecord(slot)
  if ((await tx.get(record))?.id === id) tx.remove(record)
}

/** Ends a run. A second call changes nothing, and gives the same report. */
export function finishRun(
  run: Run,
  now: number,
  also?: Also
): Promise<RunReport> {
  // Taken here, since a retry may come in another time zone.
  const day = localDay(now)
  const answered = run.answers.some(({ outcome }) => outcome !== 'passed')

  return transact(async (tx) => {
    const [session, before] = await Promise.all([
      tx.get(sessionRecord(run.id)),
      tx.get(activityRecord),
      freeSlot(tx, run),
      refillShortlist(tx),
    ])
    const clearedIds = session?.clearedIds ?? []
    if (session?.ended) {
      const { streakBefore, streakAfter } = session.ended
      return { streakBefore, streakAfter, clearedIds }
    }

    let after = before
    if (answered) {
      await tallySession(tx, day)
      if (!run.makeup) after = countDay(after, day)
      if (run.mode === 'practice') after = { ...after, lastPracticeDay: day }
      tx.set(activityRecord, after)
    }
    const streaks = {
      streakBefore: shownStreak(before.streak, day),
      streakAfter: shownStreak(after.streak, day),
    }
    tx.set(sessionRecord(run.id), {
      ...sessionOf(run, run.answers.length, clearedIds),
      ended: { at: now, ...streaks },
    })
    await also?.(tx)
    return { ...streaks, clearedIds }
  })
}
