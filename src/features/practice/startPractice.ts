import { clipsOf, newRun, startRun } from '@/features/drills/engine'
import type { Mode } from '@/features/drills/runStore'
import type { Run, Step } from '@/features/drills/types'
import { loadItemFinder } from '@/features/drills/utils/loadItemFinder'
import { practiceSlot } from '@/features/progress/records'
import { lazyScreens } from '@/navigation/lazyScreens'
import { prepare } from '@/services/audio'
import { withRepeat } from './utils/withRepeat'

const practiceMode: Mode = {
  stepsAfter: ({ steps, answers }) => {
    const last = answers.length - 1
    return answers[last].outcome === 'wrong' ? withRepeat(steps, last) : steps
  },
}

/** Resumes the open session if there is one, or else starts on these steps. */
export function startPractice(steps: Step[], open?: Run): Promise<void> {
  const run =
    open ??
    newRun({
      mode: 'practice',
      category: 'mixed',
      tier: 1,
      format: 'mixed',
      steps,
      slot: practiceSlot,
    })
  return startRun(run, practiceMode)
}

/** Gets the quiz and its first sound ready while Home waits for the tap. */
export async function preparePractice(
  steps: Step[],
  open?: Run
): Promise<void> {
  const ahead = open ? open.steps.slice(open.answers.length) : steps
  const find = await loadItemFinder(ahead.map(({ itemId }) => itemId))
  const clips = clipsOf(ahead[0], find)
  if (clips) prepare(clips)
  await lazyScreens.Quiz.preload()
}
