const name = 'miminare-storage'
const channel = new BroadcastChannel(name)

export async function withLock<T>(work: () => Promise<T>): Promise<T> {
  // Browsers withhold Web Locks from pages served over plain HTTP.
  return navigator.locks ? navigator.locks.request(name, work) : work()
}

export function announceWrite(): void {
  channel.postMessage(null)
}

export function onWriteElsewhere(listener: () => void): void {
  channel.addEventListener('message', listener)
}
