import { withLock } from './tabs'

let last: Promise<unknown> = Promise.resolve()

/** Runs tasks one at a time, in order, and never beside another tab's. */
export function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const result = last.then(() => withLock(task))
  last = result.catch(() => undefined)
  return result
}
