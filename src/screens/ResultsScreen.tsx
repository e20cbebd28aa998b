import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Figures } from '@/components/Figures'
import { Screen } from '@/components/Screen'
import { RunMisses } from '@/features/correction/components/RunMisses'
import { useRun } from '@/features/drills/runStore'
import { startReview } from '@/features/drills/startDrill'
import { summarise } from '@/features/drills/utils/runRules'
import { StreakCard } from '@/features/practice/components/StreakCard'
import { goHome } from '@/navigation/navigator'
import { PracticeSummary } from './results/components/PracticeSummary'

function minutesAndSeconds(ms: number): string {
  const seconds = Math.round(ms / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

export default function ResultsScreen(): ReactElement | null {
  const { t } = useTranslation()
  const finished = useRun((state) => state.finished)
  if (!finished) return null
  const { run, find, report } = finished
  const summary = summarise(run)
  const { score, total, misses, durationMs } = summary
  const isPractice = run.mode === 'practice'
  const leadsWithReview = misses.length > 0 && !isPractice

  return (
    <Screen
      title={t(isPractice ? 'practice.title' : 'results.title')}
      footer={
        <>
          {misses.length > 0 && (
            <Button
              look={leadsWithReview ? 'primary' : 'soft'}
              label={t('results.reviewMisses')}
              onPress={() => void startReview(misses)}
            />
          )}
          <Button
            look={leadsWithReview ? 'soft' : 'primary'}
            label={t('common.home')}
            onPress={goHome}
          />
        </>
      }
    >
      <Figures
        figures={[
          { label: t('results.score'), value: `${score} / ${total}` },
          {
            label: t('results.accuracy'),
            value: total ? `${Math.round((100 * score) / total)}%` : '–',
          },
          { label: t('practice.time'), value: minutesAndSeconds(durationMs) },
        ]}
      />
      {isPractice && <StreakCard before={report?.streakBefore} />}
      <RunMisses summary={summary} find={find} />
      {isPractice ? (
        <PracticeSummary run={run} find={find} report={report} />
      ) : (
        total > 0 &&
        misses.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            title={t('results.perfect')}
            hint={t('results.perfectHint')}
          />
        )
      )}
    </Screen>
  )
}
