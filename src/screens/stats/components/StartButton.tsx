import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useSessionInput } from '@/features/practice/hooks/useSessionInput'
import { startPractice } from '@/features/practice/startPractice'
import { composeSession } from '@/features/practice/utils/composeSession'

export function StartButton(): ReactElement {
  const { t } = useTranslation()
  const input = useSessionInput()
  return (
    <Button
      icon={Play}
      label={t('stats.start')}
      onPress={() => void startPractice(composeSession(input).steps)}
    />
  )
}
