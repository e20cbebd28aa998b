import { daysBetween, shiftDay } from '@/utils/days'

import type { Activity, Streak } from '../types'

export const daysShown = 14

/** No two time zones are more than two dates apart. */
const widestTravel = 2

/** A lapsed streak shows 0. One whose last day is still ahead has not lapsed. */
export function shownStreak(streak: Streak, today: string): number {
  const { current, lastActiveDate } = streak
  return lastActiveDate && daysBetween(lastActiveDate, today) <= 1 ? current : 0
}

function nextStreak({ streak, days }: Activity, day: string): Streak {
  const { lastActiveDate = shiftDay(day, -1) } = streak
  const gap = daysBetween(lastActiveDate, day)
  // A clock that was once far ahead must not stop the count until that date.
  const followsCorrectedClock =
    gap < -widestTravel &&
    !days.includes(day) &&
    days[days.length - 1] === shiftDay(day, -1)
  if (gap <= 0 && !followsCorrectedClock) return streak

  const current = shownStreak(streak, day) + 1
  return {
    current,
    longest: Math.max(streak.longest, current),
    lastActiveDate: gap > 0 ? day : lastActiveDate,
  }
}

/** Counts a session that was completed on a local day. */
export function countDay(activity: Activity, day: string): Activity {
  const { days } = activity
  return {
    ...activity,
    streak: nextStreak(activity, day),
    days: days.includes(day) ? days : [...days, day].slice(-daysShown),
  }
}
