import type { Category } from '@/features/drills/types'
import {
  categoryOf,
  isValueKind,
  kindOf,
} from '@/features/drills/utils/itemIds'
import {
  type ItemFinder,
  loadItemFinder,
} from '@/features/drills/utils/loadItemFinder'
import type { Miss } from '@/features/progress/types'

export type Filter = Category | 'all'

export interface Review {
  /** The open misses under each filter that has any. */
  lists: Partial<Record<Filter, Miss[]>>
  find: ItemFinder
}

/** Sorts the misses once, so that a change of filter costs nothing. */
export async function loadReview(misses: Miss[]): Promise<Review> {
  const find = await loadItemFinder(misses.map(({ itemId }) => itemId))
  const lists: Review['lists'] = {}
  for (const miss of misses) {
    // An update may drop a word, but never one of the thousands of values.
    if (!isValueKind(kindOf(miss.itemId)) && !find(miss.itemId)) continue
    for (const filter of ['all', categoryOf(miss.itemId)] as const)
      (lists[filter] ??= []).push(miss)
  }
  return { lists, find }
}
