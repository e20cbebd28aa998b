import type { Answer, Run, Step } from '@/features/drills/types'

import type { Attempt, Session } from '../types'

export function isScored(step: Step, answer: Answer): boolean {
  return step.role === 'scored' && answer.outcome !== 'passed'
}

export function attemptOf(
  { itemId }: Step,
  { given, outcome, at }: Answer
): Attempt {
  return { itemId, given, correct: outcome === 'right', answeredAt: at }
}

/** The Session of a run whose first `savedSteps` steps are answered. */
export function sessionOf(
  run: Run,
  savedSteps: number,
  clearedIds: string[]
): Session {
  const { id, mode, category, tier, format, speed, startedAt } = run
  const scored = run.answers
    .slice(0, savedSteps)
    .filter((answer, index) => isScored(run.steps[index], answer))
  return {
    id,
    mode,
    category,
    tier,
    format,
    speed,
    startedAt,
    score: scored.filter(({ outcome }) => outcome === 'right').length,
    total: scored.length,
    savedSteps,
    clearedIds,
  }
}
