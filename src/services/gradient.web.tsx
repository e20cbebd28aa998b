import type { ReactElement } from 'react'
import { View, type ViewStyle } from 'react-native'
import type { GradientProps } from './gradient'

export function Gradient({
  colors,
  style,
  children,
}: GradientProps): ReactElement {
  const fill = { backgroundImage: `linear-gradient(${colors.join(', ')})` }
  return <View style={[style, fill as ViewStyle]}>{children}</View>
}
