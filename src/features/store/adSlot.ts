import type { AdSlot } from './types'

/** The local version, which is empty: the app has no ad network. */
export const adSlot: AdSlot = {}
