import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Choices } from '@/components/Choices'
import type { Topic } from '@/features/drills/types'

const ranges = [
  { value: 1, label: '1–10' },
  { value: 2, label: '1–100' },
  { value: 3, label: '1–1,000' },
  { value: 4, label: '1–10,000' },
] as const

const timeTopics = {
  clock12: { kind: 'clock', hours: 12 },
  clock24: { kind: 'clock', hours: 24 },
  weekday: { kind: 'weekday' },
  day: { kind: 'day' },
  monthday: { kind: 'monthday' },
} satisfies Record<string, Topic>

const timeNames = Object.keys(timeTopics) as (keyof typeof timeTopics)[]

type TopicChoicesProps = { topic: Topic; onChange: (topic: Topic) => void }

/** The tier, level or sub-type, as the category has them. */
export function TopicChoices({
  topic,
  onChange,
}: TopicChoicesProps): ReactElement | null {
  const { t } = useTranslation()
  switch (topic.kind) {
    case 'vocab':
      return null
    case 'number':
      return (
        <Choices
          label={t('setup.range')}
          choices={ranges}
          selected={topic.tier}
          onSelect={(tier) => onChange({ ...topic, tier })}
        />
      )
    case 'kana':
      return (
        <>
          <Choices
            label={t('setup.script')}
            choices={(['hiragana', 'katakana'] as const).map((value) => ({
              value,
              label: t(`setup.${value}`),
            }))}
            selected={topic.script}
            onSelect={(script) => onChange({ ...topic, script })}
          />
          <Choices
            label={t('setup.level')}
            choices={([1, 2, 3] as const).map((value) => ({
              value,
              label: t(`setup.levels.${value}`),
            }))}
            selected={topic.level}
            onSelect={(level) => onChange({ ...topic, level })}
          />
          <Choices
            label={t('setup.listenTo')}
            choices={[
              { value: false, label: t('setup.singleKana') },
              { value: true, label: t('setup.exampleWords') },
            ]}
            selected={topic.words}
            onSelect={(words) => onChange({ ...topic, words })}
          />
        </>
      )
    default:
      return (
        <Choices
          label={t('setup.listenTo')}
          choices={timeNames.map((value) => ({
            value,
            label: t(`setup.${value}`),
          }))}
          selected={
            topic.kind === 'clock'
              ? (`clock${topic.hours}` as const)
              : topic.kind
          }
          onSelect={(name) => onChange(timeTopics[name])}
        />
      )
  }
}
