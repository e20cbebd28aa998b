import type { Category } from '@/features/drills/types'
import type { SessionLength, StartingPoint } from '@/types/settings'

import type { Cards } from './card'

export interface SessionInput {
  cards: Cards
  /** Misses that are still open. */
  recentMisses: readonly {
    itemId: string
    mixups: string[]
    lastMissed: number
  }[]
  /** The last 30 scored answers in any mode, in any order. */
  recentOutcomes: readonly { category: Category; correct: boolean }[]
  length: SessionLength
  /** None means all. */
  categories: readonly Category[]
  startingPoint: StartingPoint
  now: number
  seed: number | string
}
