import { create, type StoreApi, type UseBoundStore } from 'zustand'

import { refresh } from './database'
import type { StoredRecord, ValuesOf } from './records'
import { addWatcher } from './watchers'

type Mirror<T> = UseBoundStore<StoreApi<{ value: T; loaded: boolean }>> & {
  load: () => Promise<void>
}

/**
 * Returns a function that starts the watch. `listener` then gets the records'
 * values, and again after each change by a transaction, a reset or another tab.
 * Watches started together share one read. If it fails the promise still
 * resolves, and `listener` is first called once a retry has worked.
 */
export function watchRecords<
  const Records extends readonly StoredRecord<unknown>[],
>(
  records: Records,
  listener: (values: ValuesOf<Records>) => void
): () => Promise<void> {
  const watcher = { records, listener: listener as (values: unknown[]) => void }
  return () => {
    addWatcher(watcher)
    return refresh()
  }
}

/** A zustand store that follows one record from its first `load()` on. */
export function mirrorRecord<T>(record: StoredRecord<T>): Mirror<T> {
  const store = create(() => ({ value: record.initial, loaded: false }))
  const load = watchRecords([record], ([value]) =>
    store.setState({ value, loaded: true })
  )
  return Object.assign(store, { load })
}
