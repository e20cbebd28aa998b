import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { themed } from './theme'

type ProgressBarProps = { label: string; value: number; max: number }

export function ProgressBar({
  label,
  value,
  max,
}: ProgressBarProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${(100 * value) / Math.max(max, 1)}%` }]}
      />
    </View>
  )
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: {
      flexGrow: 1,
      height: 8,
      borderRadius: 4,
      overflow: 'hidden',
      backgroundColor: palette.line,
    },
    fill: { height: 8, borderRadius: 4, backgroundColor: palette.accent },
  })
)
