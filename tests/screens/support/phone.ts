import { createMemoryStorage } from '../../support/memoryStorage'

function freshPhone() {
  return {
    storage: createMemoryStorage(),
    languageCode: 'en',
    isConnected: true,
  }
}

/** The device behind the stand-ins. */
export const phone = freshPhone()

export function resetPhone(): void {
  Object.assign(phone, freshPhone())
}
