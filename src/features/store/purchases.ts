import { transact } from '@/services/storage'
import { billing } from './providers'
import { entitlementRecord } from './records'

function removeAds(): Promise<void> {
  return transact(async (tx) => {
    const entitlement = await tx.get(entitlementRecord)
    tx.set(entitlementRecord, { ...entitlement, adsRemoved: true })
  })
}

export async function purchase(): Promise<
  'purchased' | 'cancelled' | 'offline'
> {
  const outcome = await billing.purchaseRemoveAds()
  if (outcome !== 'success') return outcome
  await removeAds()
  return 'purchased'
}

export async function restore(): Promise<'restored' | 'none' | 'offline'> {
  const outcome = await billing.restore()
  if (outcome !== 'success') return outcome
  await removeAds()
  return 'restored'
}
