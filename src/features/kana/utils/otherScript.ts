import type { Script } from '@/features/drills/utils/itemIds'

export const otherScript: Record<Script, Script> = {
  hiragana: 'katakana',
  katakana: 'hiragana',
}
