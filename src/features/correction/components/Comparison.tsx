import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Label } from '@/components/Label'
import { Meaning } from '@/components/Meaning'
import type { Correction } from '../types'
import { textOf } from '../utils/markedRow'
import { PieceCell } from './PieceCell'

/** Answers of up to this many characters fit side by side. */
const LONGEST_BESIDE = 14
const LONGEST_LARGE = 5
const LARGEST_SCALE_BESIDE = 1.4

type ComparisonProps = {
  correction: Correction
  /** Words have a meaning worth showing; numbers and single kana have none. */
  showsMeaning: boolean
}

/** The two answers, part by part. The learner's text is only ever shown as text. */
export function Comparison({
  correction,
  showsMeaning,
}: ComparisonProps): ReactElement {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const { answer, yours, given, rows } = correction

  const sides = [
    { side: 'right', tone: 'right', written: answer.written },
    { side: 'yours', tone: 'wrong', written: given },
  ] as const
  const isShownInRows = sides.every(({ side, written }) =>
    rows.every((row) => [textOf(row[side]), row[side]?.label].includes(written))
  )
  const heads = sides.map(({ side, tone, written }) => (
    <View key={side} style={styles.head}>
      <Label variant="note" bold tone={tone}>
        {t(side === 'right' ? 'quiz.rightOption' : 'quiz.yourOption')}
      </Label>
      {(rows.length !== 1 || !isShownInRows) && (
        <Label language="ja" variant="section">
          {written}
        </Label>
      )}
    </View>
  ))
  const cells = rows.map((row, index) =>
    sides.map(({ side, tone }) => (
      <PieceCell
        key={index}
        piece={row[side]}
        differs={row.differs}
        tone={tone}
        large={[row.right, row.yours].every(
          (piece) => !piece?.label && textOf(piece).length <= LONGEST_LARGE
        )}
      />
    ))
  )
  const meaning = showsMeaning && yours && (
    <Meaning of={yours.meanings} variant="note" tone="inkSoft" />
  )
  if (rows.length === 0) return heads[1]

  const isBeside =
    fontScale <= LARGEST_SCALE_BESIDE &&
    [answer.written, given, textOf(rows[0].right), textOf(rows[0].yours)].every(
      (text) => text.length <= LONGEST_BESIDE
    )
  if (!isBeside) {
    return (
      <View style={styles.table}>
        {[0, 1].map((side) => (
          <View key={side} style={styles.table}>
            {heads[side]}
            {cells.map((pair) => pair[side])}
          </View>
        ))}
        {meaning}
      </View>
    )
  }
  return (
    <View style={styles.table}>
      {[heads, ...cells, ...(meaning ? [[null, meaning]] : [])].map(
        ([left, right], index) => (
          <View key={index} style={styles.row}>
            <View style={styles.half}>{left}</View>
            <View style={styles.half}>{right}</View>
          </View>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  table: { gap: 4 },
  row: { flexDirection: 'row', gap: 6 },
  half: { flex: 1 },
  // Stacked accents in typed text must not draw over the rest of the card.
  head: { overflow: 'hidden' },
})
