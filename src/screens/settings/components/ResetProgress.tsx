import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Label } from '@/components/Label'
import { resetProgress } from '@/features/progress/progressStore'
import { useAnnouncement } from '@/utils/useAnnouncement'

export function ResetProgress(): ReactElement {
  const { t } = useTranslation()
  const [state, setState] = useState<'idle' | 'asking' | 'done'>('idle')
  useAnnouncement(state === 'done' ? t('settings.resetDone') : undefined)

  async function reset(): Promise<void> {
    setState('idle')
    await resetProgress()
    setState('done')
  }

  return (
    <>
      {state === 'done' && (
        <Label role="alert" center tone="right">
          {t('settings.resetDone')}
        </Label>
      )}
      <Button
        look="danger"
        label={t('settings.reset')}
        onPress={() => setState('asking')}
      />
      {state === 'asking' && (
        <ConfirmDialog
          title={t('settings.resetTitle')}
          message={t('settings.resetMessage')}
          confirmLabel={t('settings.resetConfirm')}
          onConfirm={() => void reset()}
          onCancel={() => setState('idle')}
        />
      )}
    </>
  )
}
