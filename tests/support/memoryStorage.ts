import type { AsyncStorage } from '@react-native-async-storage/async-storage'

export interface Call {
  method: keyof AsyncStorage
  keys: string[]
  writes: boolean
}

/**
 * "fail" rejects and changes nothing. "fail-after" takes effect and then
 * rejects. The "cut" faults are the app being killed just before or after the
 * call: neither it nor any later call on that connection ever settles.
 */
export type Fault = 'fail' | 'fail-after' | 'cut' | 'cut-after'

export interface MemoryStorage extends AsyncStorage {
  /** What is stored. Connections made on one map share it. */
  entries: Map<string, string>
  calls: Call[]
  /** Decides each call's fate. */
  fault: (call: Call) => Fault | undefined
  /** The most characters that may be stored. */
  capacity: number
  /** Resolves when a "cut" fault strikes. */
  killed: Promise<void>
}

/** The fewest keys that one SQL statement takes on a supported phone. */
const keyLimit = 999

function sizeOf(entries: Map<string, string>): number {
  return [...entries].flat().reduce((sum, text) => sum + text.length, 0)
}

/** A stand-in for async-storage that behaves as its phone modules do. */
export function createMemoryStorage(
  entries = new Map<string, string>()
): MemoryStorage {
  let dead = false
  let kill = (): void => {}

  async function call<T>(
    method: Call['method'],
    keys: string[],
    effect: () => T
  ): Promise<T> {
    await Promise.resolve()
    if (dead) return new Promise(() => {})
    const made = { method, keys, writes: !method.startsWith('get') }
    storage.calls.push(made)
    if (keys.length > keyLimit) throw new Error('too many SQL variables')
    const fault = storage.fault(made)
    if (!fault) return effect()
    if (fault.endsWith('after')) effect()
    if (fault.startsWith('fail')) throw new Error('disk I/O error')
    dead = true
    kill()
    return new Promise(() => {})
  }

  function put(added: [string, string][]): void {
    if (
      storage.capacity < Infinity &&
      sizeOf(new Map([...entries, ...added])) > storage.capacity
    ) {
      throw new Error('database or disk is full')
    }
    for (const [key, text] of added) entries.set(key, text)
  }

  function drop(keys: string[]): void {
    for (const key of keys) entries.delete(key)
  }

  const storage: MemoryStorage = {
    entries,
    calls: [],
    fault: () => undefined,
    capacity: Infinity,
    killed: new Promise((resolve) => (kill = resolve)),
    getItem: (key) => call('getItem', [key], () => entries.get(key) ?? null),
    getMany: (keys) =>
      call('getMany', keys, () =>
        Object.fromEntries(
          keys.flatMap((key) =>
            entries.has(key) ? [[key, entries.get(key) ?? null]] : []
          )
        )
      ),
    getAllKeys: () => call('getAllKeys', [], () => [...entries.keys()]),
    setItem: (key, text) => call('setItem', [key], () => put([[key, text]])),
    setMany: (added) =>
      call('setMany', Object.keys(added), () => put(Object.entries(added))),
    removeItem: (key) => call('removeItem', [key], () => drop([key])),
    removeMany: (keys) => call('removeMany', keys, () => drop(keys)),
    clear: () => call('clear', [], () => entries.clear()),
  }
  return storage
}

/** The connection that the app gets when this module stands in for the library. */
export const memoryStorage = createMemoryStorage()

export function createAsyncStorage(): AsyncStorage {
  return memoryStorage
}
