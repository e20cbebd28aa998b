import type { Answer, Run, Step } from '@/features/drills/types'
import { categoryOf } from '@/features/drills/utils/itemIds'
import { applyAnswer } from '@/features/practice/utils/schedule'
import { unitIdsOf } from '@/features/practice/utils/units'
import { transact, type Transaction } from '@/services/storage'

import { updateMiss } from './misses'
import {
  attemptsRecord,
  cardTable,
  openRunRecord,
  sessionRecord,
} from './records'
import type { Also } from './runs'
import { tallyOutcome } from './stats'
import { attemptOf, isScored, sessionOf } from './utils/session'

async function updateSchedule(
  tx: Transaction,
  { itemId, format }: Step,
  { outcome, namedId, at }: Answer
): Promise<void> {
  const unitIds = [itemId, ...(namedId ? [namedId] : [])].flatMap((id) =>
    unitIdsOf(id)
  )
  const shards = await Promise.all(
    unitIds.map((id) => tx.get(cardTable.shardOf(id)))
  )
  const changed = applyAnswer(Object.assign({}, ...shards), {
    itemId,
    format,
    correct: outcome === 'right',
    namedId,
    at,
  })
  for (const [id, card] of Object.entries(changed)) {
    const shard = cardTable.shardOf(id)
    tx.set(shard, { ...(await tx.get(shard)), [id]: card })
  }
}

async function addAttempt(
  tx: Transaction,
  run: Run,
  index: number
): Promise<void> {
  const page = attemptsRecord(run.id, index)
  tx.set(page, {
    ...(await tx.get(page)),
    [index]: attemptOf(run.steps[index], run.answers[index]),
  })
}

/**
 * Saves `run.answers[index]` and all that follows from it in one atomic write.
 * Answers are saved in order; a step that is saved already changes nothing.
 */
export function saveAnswer(
  run: Run,
  index: number,
  also?: Also
): Promise<void> {
  const step = run.steps[index]
  const answer = run.answers[index]

  return transact(async (tx) => {
    const session = await tx.get(sessionRecord(run.id))
    if (session && (session.ended || index < session.savedSteps)) return
    if (run.slot) tx.set(openRunRecord(run.slot), run)

    const clearedIds = new Set(session?.clearedIds)
    if (isScored(step, answer)) {
      const correct = answer.outcome === 'right'
      const [cleared] = await Promise.all([
        updateMiss(tx, step, answer),
        updateSchedule(tx, step, answer),
        addAttempt(tx, run, index),
        tallyOutcome(tx, { category: categoryOf(step.itemId), correct }),
      ])
      if (cleared) clearedIds.add(step.itemId)
      if (!correct) clearedIds.delete(step.itemId)
    }
    tx.set(sessionRecord(run.id), sessionOf(run, index + 1, [...clearedIds]))
    await also?.(tx)
  })
}
