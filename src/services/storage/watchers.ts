import type { StoredRecord } from './records'

/** A record's value, with the text that it is stored as (null when it is empty). */
export interface Snapshot {
  text: string | null
  value: unknown
}

interface Watcher {
  records: readonly StoredRecord<unknown>[]
  listener: (values: unknown[]) => void
}

const waiting = new Set<Watcher>()
const served = new Set<Watcher>()
const latest = new Map<string, Snapshot>()

export function addWatcher(watcher: Watcher): void {
  if (!served.has(watcher)) waiting.add(watcher)
}

export function watchedRecords(): StoredRecord<unknown>[] {
  return [...served, ...waiting].flatMap(({ records }) => records)
}

/** Only watched records are remembered, so memory does not grow with use. */
export function lastSeen(key: string): Snapshot | undefined {
  return latest.get(key)
}

/** Tells the watchers whose records changed. A first value is never a guess. */
export function publish(
  snapshots: Map<string, Snapshot>,
  guessed: boolean
): void {
  const due = [
    ...[...served].filter(({ records }) =>
      records.some(
        ({ key }) =>
          snapshots.has(key) &&
          snapshots.get(key)?.text !== latest.get(key)?.text
      )
    ),
    ...[...waiting].filter(
      ({ records }) =>
        !guessed && records.every(({ key }) => snapshots.has(key))
    ),
  ]
  for (const watcher of due) {
    waiting.delete(watcher)
    served.add(watcher)
    const values = watcher.records.map(({ key }) => {
      const snapshot = snapshots.get(key)
      if (snapshot && snapshot.text !== latest.get(key)?.text) {
        latest.set(key, snapshot)
      }
      return latest.get(key)?.value
    })
    watcher.listener(values)
  }
}
