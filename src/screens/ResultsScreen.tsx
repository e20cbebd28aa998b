import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Figures } from '@/components/Figures'
import { Label } from '@/components/Label'
import { Screen } from '@/components/Screen'
import { TapGuard } from '@/components/TapGuard'
import { MissRow } from '@/features/correction/components/MissRow'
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
  const { score, total, skipped, misses, durationMs } = summarise(run)
  const isPractice = run.mode === 'practice'
  const leadsWithReview = misses.length > 0 && !isPractice

  return (
    <Screen
      title={t(isPractice ? 'practice.title' : 'results.title')}
      footer={
        <TapGuard>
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
        </TapGuard>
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
      {skipped > 0 && (
        <Label tone="inkSoft">{t('results.skipped', { n: skipped })}</Label>
      )}
      {isPractice && <StreakCard before={report?.streakBefore} />}
      {misses.length > 0 && (
        <Label role="heading" variant="section">
          {t('results.misses')}
        </Label>
      )}
      {misses.map(({ itemId, reply }) => {
        const item = find(itemId)
        return item && <MissRow key={itemId} item={item} reply={reply} />
      })}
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
