import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from './Notice'

type LoadFailureProps = { onRetry: () => void }

/** Shown in place of whatever a screen could not read. */
export function LoadFailure({ onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Notice
      message={t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  )
}
