import { useEffect, useMemo, useRef } from 'react'
import { useSettings } from '@/features/settings/settingsStore'
import { usePlaybackControls } from '@/services/audio'
import { useChart } from './chartStore'
import type { Beat, Cue } from './utils/cues'

/** Of the learner's default speed. */
const SLOW = 0.6
/** How long the screen waits for a sound before it answers the tap anyway. */
const REDRAW_PATIENCE_MS = 250

export interface ChartPlayer {
  start: (cue: Cue) => Promise<void>
  stop: () => void
}

function show(cue: Cue, beat?: Beat): void {
  useChart.setState(({ selected, isComparing }) => {
    const picks = cue.kind === 'cell' || cue.kind === 'row'
    return {
      cue,
      beat,
      failed: undefined,
      selected: picks ? (beat ?? cue.beats[0]).kana : selected,
      isComparing: !picks && (isComparing || cue.kind === 'compare'),
    }
  })
}

/** Plays the chart's cues. The store changes only once a sound is under way, so no redraw delays it. */
export function useChartPlayer(): ChartPlayer {
  const { play, stop } = usePlaybackControls()
  const plays = useRef(0)
  useEffect(() => () => useChart.setState({ failed: undefined }), [])

  return useMemo(() => {
    async function start(cue: Cue): Promise<void> {
      const thisPlay = ++plays.current
      let isShown = false
      const reach = (beat?: Beat): void => {
        if (thisPlay !== plays.current || (isShown && !beat)) return
        isShown = true
        show(cue, beat)
      }

      const { defaultSpeed } = useSettings.getState()
      const playing = play(
        cue.beats.map(({ clips }) => clips),
        {
          rate: cue.kind === 'slow' ? defaultSpeed * SLOW : defaultSpeed,
          onSound: (index) => reach(cue.beats[index]),
        }
      )
      setTimeout(reach, REDRAW_PATIENCE_MS)
      const outcome = await playing
      if (thisPlay !== plays.current) return
      reach()
      useChart.setState({
        cue: undefined,
        beat: undefined,
        failed: outcome === 'failed' ? cue : undefined,
      })
    }
    return { start, stop }
  }, [play, stop])
}
