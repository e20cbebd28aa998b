import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import LinearGradient from 'react-native-linear-gradient'

export type GradientProps = Pick<ViewProps, 'style' | 'children'> & {
  /** From top to bottom. */
  colors: string[]
}

export function Gradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} />
}
