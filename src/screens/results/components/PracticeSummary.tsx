import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { Label } from '@/components/Label'
import { UtteranceRow } from '@/features/drills/components/UtteranceRow'
import type { LoadedRun } from '@/features/drills/runStore'
import type { Utterance } from '@/features/drills/types'
import { SessionContents } from '@/features/practice/components/SessionContents'
import { useSessionInput } from '@/features/practice/hooks/useSessionInput'
import { forecastTomorrow } from '@/features/practice/utils/composeSession'
import type { RunReport } from '@/features/progress/types'

type PracticeSummaryProps = LoadedRun & { report?: RunReport }

/** What a daily session taught and cleared, and what the next one holds. */
export function PracticeSummary({
  run,
  find,
  report,
}: PracticeSummaryProps): ReactElement {
  const { t } = useTranslation()
  const input = useSessionInput()
  const tomorrow = useMemo(() => forecastTomorrow(input), [input])
  const taughtIds = run.steps
    .filter(({ role }) => role === 'teach')
    .map(({ itemId }) => itemId)
  const heard = (ids: string[]): Utterance[] =>
    ids.flatMap((id) => find(id) ?? []).map((item) => item.scene?.line ?? item)

  return (
    <>
      <Listed title={t('practice.learned')} utterances={heard(taughtIds)} />
      <Listed
        title={t('practice.cleared')}
        utterances={heard(report?.clearedIds ?? [])}
      />
      <Label role="heading" variant="section">
        {t('practice.tomorrow')}
      </Label>
      <SessionContents counts={tomorrow} />
    </>
  )
}

type ListedProps = { title: string; utterances: Utterance[] }

function Listed({ title, utterances }: ListedProps): ReactElement | null {
  if (utterances.length === 0) return null
  return (
    <>
      <Label role="heading" variant="section">
        {title}
      </Label>
      <Card>
        {utterances.map((utterance, index) => (
          <UtteranceRow key={index} of={utterance} />
        ))}
      </Card>
    </>
  )
}
