import { useEffect, useRef, useState } from 'react'
import type en from '@/i18n/locales/en.json'

export type StoreOutcome = keyof (typeof en)['store']['toast']

/** Gives undefined, and does nothing, while another action is under way. */
export type Perform = (
  action: () => Promise<StoreOutcome>
) => Promise<StoreOutcome | undefined>

type StoreActions = {
  perform: Perform
  /** The last outcome, for as long as it is shown. Each has a new id. */
  toast: { id: number; outcome: StoreOutcome } | undefined
}

const TOAST_MS = 5000

/** Runs the Store's actions one at a time, and keeps each outcome for a toast. */
export function useStoreActions(): StoreActions {
  const [toast, setToast] = useState<StoreActions['toast']>()
  const isBusy = useRef(false)

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(() => setToast(undefined), TOAST_MS)
    return () => clearTimeout(timer)
  }, [toast])

  const perform: Perform = async (action) => {
    if (isBusy.current) return
    isBusy.current = true
    const outcome = await action().catch(() => 'failed' as const)
    isBusy.current = false
    setToast((last) => ({ id: (last?.id ?? 0) + 1, outcome }))
    return outcome
  }
  return { perform, toast }
}
