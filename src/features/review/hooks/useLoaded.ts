import { useEffect, useState } from 'react'

type Loaded<Value> = {
  /** The last value that arrived. It stays while a newer one loads. */
  value?: Value
  /** Set while the last load has failed. */
  retry?: () => void
}

/** Runs `load` whenever it or `version` changes. An outrun result is dropped. */
export function useLoaded<Value>(
  load: () => Promise<Value>,
  version?: number
): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({})
  const [tries, setTries] = useState(0)
  useEffect(() => {
    let isCurrent = true
    load().then(
      (value) => isCurrent && setLoaded({ value }),
      () => isCurrent && setLoaded({ retry: () => setTries(tries + 1) })
    )
    return () => {
      isCurrent = false
    }
  }, [load, version, tries])
  return loaded
}
