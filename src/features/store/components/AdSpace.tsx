import { lazy, type ReactElement, Suspense } from 'react'
import { adSlot } from '../adSlot'

// Start-up pays for the network and entitlement checks only if there is an ad.
const AdGate = lazy(() => import('./AdGate'))

/** Takes no room while it is empty. */
export function AdSpace(): ReactElement | null {
  const { Banner } = adSlot
  if (!Banner) return null
  return (
    <Suspense>
      <AdGate>
        <Banner />
      </AdGate>
    </Suspense>
  )
}
