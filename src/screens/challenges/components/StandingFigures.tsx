import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Figures } from '@/components/Figures'
import { MAX_REVIVES } from '@/features/challenges/records'

type StandingFiguresProps = { best: number; revives: number }

export function StandingFigures({
  best,
  revives,
}: StandingFiguresProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Figures
      figures={[
        { label: t('endless.best'), value: String(best) },
        { label: t('endless.revives'), value: `${revives} / ${MAX_REVIVES}` },
      ]}
    />
  )
}
