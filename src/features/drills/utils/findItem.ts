import type { Item } from '../types'
import { findDrillItem } from './findDrillItem'
import { findSceneItem } from './sceneItems'

/**
 * Any item, for scripts and tests. It imports all the content, so the app uses
 * `findDrillItem` or `loadItemFinder` instead.
 */
export function findItem(id: string): Item | undefined {
  return findDrillItem(id) ?? findSceneItem(id)
}
