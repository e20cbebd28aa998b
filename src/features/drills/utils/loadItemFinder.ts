import type { Item } from '../types'
import { findDrillItem } from './findDrillItem'
import { kindOf } from './itemIds'

export type ItemFinder = (id: string) => Item | undefined

/** A finder that knows these ids. Scenes load only if one of them needs it. */
export async function loadItemFinder(
  ids: readonly string[]
): Promise<ItemFinder> {
  if (!ids.some((id) => ['dialogue', 'station'].includes(kindOf(id)))) {
    return findDrillItem
  }
  const { findSceneItem } = await import('./sceneItems')
  return (id) => findDrillItem(id) ?? findSceneItem(id)
}
