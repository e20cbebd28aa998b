import { type ReactElement, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { LoadFailure } from '@/components/LoadFailure'
import { Meaning } from '@/components/Meaning'
import { Screen } from '@/components/Screen'
import { CorrectionCard } from '@/features/correction/components/CorrectionCard'
import { loadItemFinder } from '@/features/drills/utils/loadItemFinder'
import { useSettings } from '@/features/settings/settingsStore'
import type { RouteProps } from '@/navigation/types'
import { useLoaded } from '@/utils/useLoaded'

export default function CorrectionScreen({
  route,
}: RouteProps<'Correction'>): ReactElement {
  const { t } = useTranslation()
  const rate = useSettings((settings) => settings.defaultSpeed)
  const { itemId, reply } = route.params
  const {
    value: item,
    failed,
    reload,
  } = useLoaded(
    useCallback(async () => (await loadItemFinder([itemId]))(itemId), [itemId])
  )
  return (
    <Screen title={t('correction.title')}>
      {failed && <LoadFailure onRetry={reload} />}
      {item?.scene && <Meaning variant="section" of={item.scene.prompt} />}
      {item && <CorrectionCard item={item} reply={reply} rate={rate} />}
    </Screen>
  )
}
