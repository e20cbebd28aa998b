// A phone runs one copy of the app, so there is no one to wait for or to tell.

export function withLock<T>(work: () => Promise<T>): Promise<T> {
  return work()
}

export function announceWrite(): void {}

export const onWriteElsewhere: (listener: () => void) => void = () => {}
