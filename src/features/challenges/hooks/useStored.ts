import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

export interface Stored<Value> {
  /** Undefined until the first read is in. */
  value?: Value
  failed: boolean
  reload: () => void
}

/** Reads each time the screen comes to the front, so a covered screen does no work. */
export function useStored<Value>(load: () => Promise<Value>): Stored<Value> {
  const [read, setRead] = useState<Omit<Stored<Value>, 'reload'>>({
    failed: false,
  })
  // Storage answers in the order in which it was asked, so the last read wins.
  const reload = useCallback(() => {
    load().then(
      (value) => setRead({ value, failed: false }),
      () => setRead({ failed: true })
    )
  }, [load])
  useFocusEffect(reload)
  return { ...read, reload }
}
