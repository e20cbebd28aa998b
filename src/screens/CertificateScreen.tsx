import Award from 'lucide-react-native/icons/award'
import Share2 from 'lucide-react-native/icons/share-2'
import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import { AppState, type View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { LoadFailure } from '@/components/LoadFailure'
import { useLoaded } from '@/utils/useLoaded'
import { resultsRecord } from '@/features/challenges/records'
import type { RouteProps } from '@/navigation/types'
import { shareView } from '@/services/sharing'
import { readRecord } from '@/services/storage'
import { Certificate } from './challenges/components/Certificate'

export default function CertificateScreen({
  route,
}: RouteProps<'Certificate'>): ReactElement {
  const { t } = useTranslation()
  const { date } = route.params
  const stored = useLoaded(
    useCallback(() => readRecord(resultsRecord(date)), [date])
  )
  const result = stored.value?.[date]
  const sheet = useRef<View>(null)
  const [sharing, setSharing] = useState<'idle' | 'busy' | 'failed'>('idle')

  // On Android a share never settles if the chosen app gives an unusual result.
  useEffect(() => {
    if (sharing !== 'busy') return
    const change = AppState.addEventListener('change', () => setSharing('idle'))
    return () => change.remove()
  }, [sharing])

  function share(): void {
    setSharing('busy')
    shareView(sheet, 'miminare-certificate.png').then(
      () => setSharing('idle'),
      () => setSharing('failed')
    )
  }

  return (
    <Screen
      title={t('certificate.title')}
      footer={
        result && (
          <>
            {sharing === 'failed' && (
              <Notice message={t('certificate.shareFailed')} />
            )}
            <Button
              icon={Share2}
              label={t('certificate.share')}
              disabled={sharing === 'busy'}
              onPress={share}
            />
          </>
        )
      }
    >
      {stored.failed && <LoadFailure onRetry={stored.reload} />}
      {result && <Certificate ref={sheet} date={date} result={result} />}
      {stored.value && !result && (
        <EmptyState
          icon={Award}
          title={t('certificate.none')}
          hint={t('certificate.noneHint')}
        />
      )}
    </Screen>
  )
}
