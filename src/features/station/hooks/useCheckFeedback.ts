import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { useSettings } from '@/features/settings/settingsStore'
import { usePlaybackControls } from '@/services/audio'
import { tapFeedback } from '@/services/haptics'

/** One haptic, one effect and one spoken score, once the slots have been scored. */
export function useCheckFeedback(score: number, total: number): void {
  const { t } = useTranslation()
  const { play } = usePlaybackControls()
  useEffect(() => {
    if (total === 0) return
    const verdict = score === total ? 'right' : 'wrong'
    tapFeedback(verdict)
    if (useSettings.getState().soundEffects) void play([{ effect: verdict }])
    AccessibilityInfo.announceForAccessibility(
      t('station.outcome', { score, total })
    )
  }, [score, total, play, t])
}
