import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { leaveRun } from '../engine'
import { type ActiveRun, useRun } from '../runStore'

/**
 * The run that a question screen was opened for. It keeps its last state while
 * the screen slides away, and is left when the screen is.
 */
export function useActiveRun(): ActiveRun | undefined {
  const navigation = useNavigation()
  const active = useRun((state) => state.active)
  const [shown, setShown] = useState(active)
  const runId = shown?.run.id
  const isCurrent = active !== undefined && active.run.id === runId
  if (isCurrent && active !== shown) setShown(active)

  useEffect(() => {
    if (!runId) return
    const stopListening = navigation.addListener('beforeRemove', () =>
      leaveRun(runId)
    )
    // Android can also destroy every screen while the app lives on.
    return () => {
      stopListening()
      leaveRun(runId)
    }
  }, [navigation, runId])

  return isCurrent ? active : shown
}
