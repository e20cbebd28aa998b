import { Appearance } from 'react-native'
import type { Scheme } from '@/components/palette'
import type { Language } from '@/types/language'
import type { Settings } from '@/types/settings'

export type SystemLook = {
  theme: Settings['theme']
  scheme: Scheme
  language: Language
}

/** Makes what the system draws (keyboard, share sheet, navigation bar) match the app. */
export function dressSystem({ theme }: SystemLook): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)
}
