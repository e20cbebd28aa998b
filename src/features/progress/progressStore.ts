import { create } from 'zustand'

import type { Run } from '@/features/drills/types'
import type { Card } from '@/features/practice/utils/card'
import { openSettings } from '@/features/settings/settingsStore'
import { clearProgress, watchRecords } from '@/services/storage'
import { daysBetween } from '@/utils/days'

import {
  activityRecord,
  cardTable,
  openRunRecord,
  outcomesRecord,
  practiceSlot,
  shortlistRecord,
} from './records'
import type { Miss, Outcome, Streak } from './types'
import { daysShown } from './utils/streak'

export interface Progress {
  streak: Streak
  /** The active local days of the last two weeks, oldest first. */
  recentDays: string[]
  lastPracticeDay: string | undefined
  /** The schedule, by unit id. */
  cards: Record<string, Card>
  /** The open misses most worth practising, best first. */
  recentMisses: Miss[]
  /** Changes whenever any miss does: the cue to call `loadMisses` again. */
  missesVersion: number
  /** The last scored answers, oldest first. */
  recentOutcomes: Outcome[]
  openPractice: Run | undefined
}

export const useProgress = create<Progress>(() => ({
  streak: activityRecord.initial.streak,
  recentDays: [],
  lastPracticeDay: undefined,
  cards: {},
  recentMisses: [],
  missesVersion: 0,
  recentOutcomes: [],
  openPractice: undefined,
}))

const { setState } = useProgress

const watches = [
  openSettings,
  watchRecords([activityRecord], ([{ streak, days, lastPracticeDay }]) =>
    setState({
      streak,
      lastPracticeDay,
      recentDays: days
        .filter((day) => daysBetween(day, days[days.length - 1]) < daysShown)
        .sort(),
    })
  ),
  watchRecords(cardTable.shards, (shards) =>
    setState({ cards: Object.assign({}, ...shards) })
  ),
  watchRecords([shortlistRecord], ([{ misses }]) =>
    setState(({ missesVersion }) => ({
      recentMisses: misses,
      missesVersion: missesVersion + 1,
    }))
  ),
  watchRecords([outcomesRecord], ([recentOutcomes]) =>
    setState({ recentOutcomes })
  ),
  watchRecords([openRunRecord(practiceSlot)], ([openPractice]) =>
    setState({ openPractice })
  ),
]

/** Fills `useSettings` and `useProgress` with one read. It never rejects. */
export async function openProgress(): Promise<void> {
  await Promise.all(watches.map((start) => start()))
}

export function resetProgress(): Promise<void> {
  return clearProgress(Date.now())
}
