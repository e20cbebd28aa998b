import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Label } from './Label'
import { themed } from './theme'

type FiguresProps = { figures: { label: string; value: string }[] }

/** A row of headline numbers, each above its label. */
export function Figures({ figures }: FiguresProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Label variant="title" center>
            {value}
          </Label>
          <Label variant="note" tone="inkSoft" center>
            {label}
          </Label>
        </View>
      ))}
    </View>
  )
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    figure: {
      flexGrow: 1,
      minWidth: 84,
      padding: 10,
      borderRadius: 12,
      backgroundColor: palette.panel,
    },
  })
)
