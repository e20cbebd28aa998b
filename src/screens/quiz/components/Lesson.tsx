import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Label } from '@/components/Label'
import { Meaning } from '@/components/Meaning'
import { UtteranceRow } from '@/features/drills/components/UtteranceRow'
import type { Item } from '@/features/drills/types'
import { romajiOf } from '@/features/drills/utils/romajiOf'
import { useSettings } from '@/features/settings/settingsStore'

type LessonProps = { item: Item }

/** A new thing, shown as it is heard, before it is asked. */
export function Lesson({ item }: LessonProps): ReactElement {
  const { t } = useTranslation()
  const showRomaji = useSettings((settings) => settings.showRomaji)
  const shown = item.scene?.line ?? item
  const { written, reading, meanings } = shown
  const size =
    written.length <= 3 ? 'glyph' : written.length <= 8 ? 'answer' : 'phrase'
  return (
    <View testID="lesson" style={styles.lesson}>
      <View style={styles.face}>
        <Label role="heading" bold tone="accentInk">
          {t('quiz.fresh')}
        </Label>
        <Label language="ja" center variant={size}>
          {written}
        </Label>
        {reading !== written && (
          <Label language="ja" center variant={item.scene ? 'body' : 'phrase'}>
            {reading}
          </Label>
        )}
        {showRomaji && !item.example && (
          <Label center tone="inkSoft">
            {romajiOf(shown)}
          </Label>
        )}
        <Meaning of={meanings} center variant="section" bold={false} />
      </View>
      {item.example && (
        <Card>
          <UtteranceRow of={item.example} />
        </Card>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  lesson: { flexGrow: 1, gap: 12 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
})
