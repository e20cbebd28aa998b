import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Label } from '@/components/Label'
import { themed } from '@/components/theme'
import type { Piece } from '../types'
import { textOf } from '../utils/markedRow'

type PieceCellProps = {
  piece?: Piece
  differs: boolean
  tone: 'right' | 'wrong'
  large: boolean
}

/** One part of one answer. If it differs it is boxed, and its beats underlined. */
export function PieceCell({
  piece,
  differs,
  tone,
  large,
}: PieceCellProps): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const { label, spans = [] } = piece ?? {}
  const text = textOf(piece)
  const variant = large ? 'phrase' : 'body'
  const name = t(
    `correction.${differs ? 'differs' : 'same'}.${tone === 'right' ? 'right' : 'yours'}`,
    { part: piece ? `${label ?? ''} ${text}`.trim() : t('correction.nothing') }
  )
  return (
    <View
      accessible
      role="group"
      aria-label={name}
      style={[styles.cell, differs && styles[tone], !piece && styles.absent]}
    >
      {label && (
        <Label language="ja" variant="note" bold={differs} tone="inkSoft">
          {label}
        </Label>
      )}
      <Label language="ja" variant={variant} style={styles.kana}>
        {piece
          ? spans.map((span, index) =>
              span.marked ? (
                <Label
                  key={index}
                  bold
                  language="ja"
                  variant={variant}
                  tone={tone}
                  style={styles.marked}
                >
                  {span.text}
                </Label>
              ) : (
                span.text
              )
            )
          : '–'}
      </Label>
    </View>
  )
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    cell: {
      flexGrow: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: 6,
      paddingHorizontal: 6,
      paddingVertical: 3,
      borderRadius: 8,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    right: { borderColor: palette.right, backgroundColor: palette.rightWash },
    wrong: { borderColor: palette.wrong, backgroundColor: palette.wrongWash },
    absent: { borderStyle: 'dashed', backgroundColor: 'transparent' },
    kana: { flexShrink: 1 },
    marked: { textDecorationLine: 'underline' },
  })
)
