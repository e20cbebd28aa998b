import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { Tone } from './palette'
import { usePalette } from './theme'

type IconProps = { of: LucideIcon; tone?: Tone; size?: number }

export function Icon({
  of: Glyph,
  tone = 'ink',
  size = 20,
}: IconProps): ReactElement {
  return <Glyph color={usePalette()[tone]} size={size} aria-hidden />
}
