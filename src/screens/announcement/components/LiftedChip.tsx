import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import type { ChipDrag, Lifted } from '@/features/station/hooks/useChipDrag'
import { Chip } from './Chip'

type LiftedChipProps = Lifted & Pick<ChipDrag, 'finger'>

/** Drawn over the whole screen, where no scroll view can clip it. */
export function LiftedChip({
  chip,
  from: { x, y, width, height },
  finger,
}: LiftedChipProps): ReactElement {
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - width / 2 },
      { translateY: finger.get().y - height / 2 },
    ],
  }))
  return (
    <Animated.View
      aria-hidden
      style={[styles.lifted, { left: x, top: y, width, height }, following]}
    >
      <Chip of={chip} highlighted />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute' },
})
