import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'

type ReadFailureProps = { onRetry: () => void }

export function ReadFailure({ onRetry }: ReadFailureProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Notice
      message={t('storage.reading')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  )
}
