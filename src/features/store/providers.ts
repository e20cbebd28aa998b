import { localBilling } from './standIns/localBilling'
import { localPromoValidator } from './standIns/localPromoValidator'
import type { Billing, PromoValidator } from './types'

export const billing: Billing = localBilling

export const promoValidator: PromoValidator = localPromoValidator
