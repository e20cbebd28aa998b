import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { localDay } from './days'

const CHECK_EVERY_MS = 10_000

// Polling also catches a changed clock or zone, which a timer set for midnight would miss.
function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS)
  const subscription = AppState.addEventListener('change', onChange)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

/** Today's date, local unless `dayOf` is `utcDay`. It moves on at midnight. */
export function useToday(dayOf: (now: number) => string = localDay): string {
  return useSyncExternalStore(watchClock, () => dayOf(Date.now()))
}
