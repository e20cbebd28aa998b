import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { loadStats } from '@/features/progress/stats'
import type { Stats } from '@/features/progress/types'
import { useStorageStatus } from '@/services/storage'

/**
 * Undefined until they have been read. A failed read raises the storage notice,
 * and is made again when that notice's Retry clears it.
 */
export function useStats(today: string): Stats | undefined {
  const [stats, setStats] = useState<Stats>()
  const isFocused = useIsFocused()
  const problem = useStorageStatus((status) => status.problem)
  useEffect(() => {
    if (isFocused) loadStats(today).then(setStats, () => {})
  }, [today, isFocused, problem])
  return stats
}
