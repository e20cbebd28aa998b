import type { ReactElement } from 'react'
import { useRun } from '@/features/drills/runStore'
import type { Run } from '@/features/drills/types'
import { RunProgress } from '@/screens/quiz/components/RunProgress'
import { asIfScored } from '../utils/dailyRules'

type ReplayStatusProps = { run: Run }

/** The usual progress bar, which by itself counts scored steps only. */
export function ReplayStatus({ run }: ReplayStatusProps): ReactElement {
  const cursor = useRun((state) => state.active?.cursor)
  return (
    <RunProgress
      run={asIfScored(run)}
      cursor={cursor ?? run.answers.length - 1}
    />
  )
}
