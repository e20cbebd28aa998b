import { type ReactElement, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { Meaning } from '@/components/Meaning'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { CorrectionCard } from '@/features/correction/components/CorrectionCard'
import { loadItemFinder } from '@/features/drills/utils/loadItemFinder'
import { useLoaded } from '@/features/review/hooks/useLoaded'
import { useSettings } from '@/features/settings/settingsStore'
import type { RouteProps } from '@/navigation/types'

export default function CorrectionScreen({
  route,
}: RouteProps<'Correction'>): ReactElement {
  const { t } = useTranslation()
  const rate = useSettings((settings) => settings.defaultSpeed)
  const { itemId, reply } = route.params
  const { value: item, retry } = useLoaded(
    useCallback(async () => (await loadItemFinder([itemId]))(itemId), [itemId])
  )
  return (
    <Screen title={t('correction.title')}>
      {retry && (
        <Notice
          message={t('common.screenFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {item?.scene && <Meaning variant="section" of={item.scene.prompt} />}
      {item && <CorrectionCard item={item} reply={reply} rate={rate} />}
    </Screen>
  )
}
