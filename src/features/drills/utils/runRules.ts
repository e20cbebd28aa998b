import type { Random } from '@/utils/random'
import type { Answer, Format, Item, Reply, Run, Step, Verdict } from '../types'

/** A pause longer than this is time away, not time spent. */
const LONGEST_STEP_MS = 180_000

export function stepFor(
  itemId: string,
  format: Format,
  random: Random,
  mixups: string[] = []
): Step {
  return { itemId, format, seed: random.seed(), mixups, role: 'scored' }
}

/** The wanted format if the item can be asked in it, or else its easiest. */
export function formatFor(item: Item, wanted: Format): Format {
  return item.formats.includes(wanted) ? wanted : item.formats[0]
}

export function answerOf(
  given: string,
  { correct, named }: Verdict,
  at: number
): Answer {
  if (correct) return { given, outcome: 'right', at }
  return { given, outcome: 'wrong', at, ...(named && { namedId: named.id }) }
}

export interface RunSummary {
  score: number
  total: number
  /** Questions left unscored because their sound failed. */
  skipped: number
  /** Each missed item once, with its last wrong reply. */
  misses: { itemId: string; reply: Reply }[]
  durationMs: number
}

export function summarise({ steps, answers, startedAt }: Run): RunSummary {
  const summary = { score: 0, total: 0, skipped: 0, durationMs: 0 }
  const replies = new Map<string, Reply>()
  answers.forEach(({ given, outcome, at }, index) => {
    const { itemId, format, role } = steps[index]
    const elapsed = at - (answers[index - 1]?.at ?? startedAt)
    summary.durationMs += Math.min(Math.max(elapsed, 0), LONGEST_STEP_MS)
    if (role !== 'scored') return
    if (outcome === 'passed') summary.skipped += 1
    else summary.total += 1
    if (outcome === 'right') summary.score += 1
    if (outcome === 'wrong') replies.set(itemId, { format, given })
  })
  return {
    ...summary,
    misses: [...replies].map(([itemId, reply]) => ({ itemId, reply })),
  }
}

/** How many of the first `count` steps are scored questions. */
export function questionCount(
  steps: Step[],
  count: number = steps.length
): number {
  return steps.slice(0, count).filter(({ role }) => role === 'scored').length
}
