export { AudioOutlet } from './AudioOutlet'
export { play, prepare, stop } from './playback'
export type { Effect, Sound } from './types'
export { usePlayback, usePlaybackControls } from './usePlayback'
