import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from './Notice'

type SoundNoticeProps = { onRetry: () => void }

/** Shown wherever a clip failed to play. */
export function SoundNotice({ onRetry }: SoundNoticeProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Notice
      message={t('common.soundFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  )
}
