import uuid from 'react-native-uuid'

import { device } from './device'
import { type Draft, draftWork, type Texts, type Work } from './draft'
import { hasProblem, setProblem } from './status'
import { announceWrite } from './tabs'
import { lastSeen } from './watchers'

/** Holds a new random mark after each write, to tell who wrote last. */
const markKey = 'last-write'

/** Work whose writes have not reached the device, oldest first. */
let backlog: Work<unknown>[] = []
/** What that work wrote. Reads see this over what is stored. */
const unsaved = new Map<string, string>()
/** The mark that `unsaved` was built on; undefined if it was built on a guess. */
let builtOn: string | null | undefined
/** A write that reported failure can have landed all the same. */
let lastTry: { mark: string; count: number } | undefined

export function hasBacklog(): boolean {
  return backlog.length > 0
}

/**
 * Runs work and adds its writes to the backlog. If the device cannot be read,
 * the work runs on what was last seen and the draft is a guess: good for the
 * screen, but never written.
 */
export async function stage<T>(
  work: Work<T>,
  readOnly: boolean
): Promise<Draft<T> & { guessed: boolean }> {
  let guessed = false
  let mark: string | null = null
  const draft = await draftWork(work, async (keys) => {
    let stored: Texts | undefined
    try {
      stored = await device.getMany([markKey, ...keys])
      mark = stored[markKey] ?? null
    } catch {
      guessed = true
      setProblem('reading', true)
    }
    return Object.fromEntries(
      keys.map((key) => [
        key,
        unsaved.get(key) ?? (stored ? stored[key] : lastSeen(key)?.text),
      ])
    )
  })
  if (guessed ? !readOnly : draft.writes.size > 0) {
    if (guessed) builtOn = undefined
    else if (!hasBacklog()) builtOn = mark
    backlog.push(work)
    draft.writes.forEach((text, key) => unsaved.set(key, text))
  }
  return { ...draft, guessed }
}

/**
 * Runs the backlog's work again if it was built on a guess, or if another tab
 * has written since. Says whether the backlog now stands on what is stored.
 */
export async function rebase(): Promise<'current' | 'redone' | 'unreadable'> {
  if (!hasBacklog()) return 'current'
  let mark: string | null
  try {
    mark = await device.getItem(markKey)
  } catch {
    setProblem('reading', true)
    return 'unreadable'
  }
  if (mark === builtOn) return 'current'

  const redo = backlog.slice(mark === lastTry?.mark ? lastTry.count : 0)
  forget()
  // Work that now refuses to run has no caller left to tell, and writes nothing.
  for (const work of redo) await stage(work, false).catch(() => undefined)
  return hasBacklog() && builtOn === undefined ? 'unreadable' : 'redone'
}

function forget(): void {
  backlog = []
  unsaved.clear()
  lastTry = undefined
}

/** Writes the whole backlog at once, so that it lands in order or not at all. */
export async function flush(): Promise<void> {
  if (hasBacklog() && builtOn !== undefined && !hasProblem('newer')) {
    lastTry = { mark: uuid.v4(), count: backlog.length }
    try {
      await device.setMany({
        ...Object.fromEntries(unsaved),
        [markKey]: lastTry.mark,
      })
      forget()
      announceWrite()
    } catch {
      // The backlog stays, and is reported below.
    }
  }
  setProblem('saving', hasBacklog())
}
