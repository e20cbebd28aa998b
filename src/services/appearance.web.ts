import { languageTags } from '@/types/language'
import type { SystemLook } from './appearance'

export function dressSystem({ scheme, language }: SystemLook): void {
  document.documentElement.style.colorScheme = scheme
  document.documentElement.lang = languageTags[language]
}
