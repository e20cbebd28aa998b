import { millisecondsInDay } from 'date-fns/constants'
import { formatISO } from 'date-fns/formatISO'

// A day is 'YYYY-MM-DD'. Its arithmetic runs in UTC, where all days are equally
// long, so that the device's zone and daylight saving cannot change a result.

export function localDay(now: number): string {
  return formatISO(now, { representation: 'date' })
}

export function utcDay(now: number): string {
  return new Date(now).toISOString().slice(0, 10)
}

export function shiftDay(day: string, by: number): string {
  return utcDay(Date.parse(day) + by * millisecondsInDay)
}

/** Positive when `to` is the later day. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay
}
