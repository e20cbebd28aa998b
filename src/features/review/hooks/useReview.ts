import { loadMisses } from '@/features/progress/misses'
import { useProgress } from '@/features/progress/progressStore'
import { useLoaded } from '@/utils/useLoaded'
import { useWhileFocused } from '@/utils/useWhileFocused'
import { loadReview, type Review } from '../loadReview'

type ReviewState = {
  review?: Review
  /** False while only the first misses are listed. */
  isWhole: boolean
  /** Set while the misses cannot be read. */
  retry?: () => void
}

/**
 * The open misses. Those most worth practising are in memory and come at once,
 * however many there are in all; the others follow them when they are read.
 */
export function useReview(): ReviewState {
  const version = useWhileFocused(useProgress, (state) => state.missesVersion)
  const first = useLoaded(loadFirst)
  const whole = useLoaded(loadWhole, version)
  return {
    review: whole.value ?? first.value,
    isWhole: whole.value !== undefined,
    retry: whole.failed ? whole.reload : undefined,
  }
}

function loadFirst(): Promise<Review> {
  return loadReview(useProgress.getState().recentMisses)
}

async function loadWhole(): Promise<Review> {
  const all = await loadMisses()
  const first = useProgress.getState().recentMisses
  const listed = new Set(first.map(({ itemId }) => itemId))
  return loadReview([
    ...first,
    ...all.filter(({ itemId }) => !listed.has(itemId)),
  ])
}
