import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Choices } from '@/components/Choices'
import { EmptyState } from '@/components/EmptyState'
import { Label } from '@/components/Label'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { startReview } from '@/features/drills/startDrill'
import { categories } from '@/features/drills/types'
import { useProgress } from '@/features/progress/progressStore'
import { useLoaded } from '@/features/review/hooks/useLoaded'
import { type Filter, loadReview } from '@/features/review/loadReview'
import { useWhileFocused } from '@/utils/useWhileFocused'
import { MissList } from './review/components/MissList'

const ROUND_LENGTH = 30

const filters: Filter[] = ['all', ...categories]

export default function ReviewScreen(): ReactElement {
  const { t } = useTranslation()
  const version = useWhileFocused(useProgress, (state) => state.missesVersion)
  const { value: review, retry } = useLoaded(loadReview, version)
  const [chosen, setChosen] = useState<Filter>('all')

  // A category whose last miss is cleared leaves the filter.
  const filter = review?.lists[chosen] ? chosen : 'all'
  const misses = review?.lists[filter]
  if (!review || !misses) {
    return (
      <Screen title={t('menu.review')}>
        {retry && (
          <Notice
            message={t('review.failed')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
        {review && (
          <EmptyState
            icon={CircleCheck}
            title={t('review.empty')}
            hint={t('review.emptyHint')}
          />
        )}
      </Screen>
    )
  }

  const choices = filters.flatMap((value) => {
    const size = review.lists[value]?.length
    const name = t(value === 'all' ? 'review.all' : `category.${value}`)
    return size ? [{ value, label: `${name} · ${size}` }] : []
  })
  return (
    <Screen
      list
      title={t('menu.review')}
      footer={
        <Button
          label={t('review.practice')}
          onPress={() => void startReview(misses.slice(0, ROUND_LENGTH))}
        />
      }
    >
      <MissList
        misses={misses}
        find={review.find}
        header={
          <View style={styles.header}>
            <Choices
              hideLabel
              label={t('review.filter')}
              choices={choices}
              selected={filter}
              onSelect={setChosen}
            />
            <Label variant="note" tone="inkSoft">
              {misses.length > ROUND_LENGTH
                ? t('review.ruleForMany', { n: ROUND_LENGTH })
                : t('review.rule')}
            </Label>
          </View>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 12, gap: 8 },
})
