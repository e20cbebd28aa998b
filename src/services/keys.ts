/** Actions by `KeyboardEvent.key`. */
export type Shortcuts = Partial<Record<string, () => void>>

/** Listens until the returned function is called. Phones have no shortcuts. */
export const listenForKeys: (shortcuts: () => Shortcuts) => () => void =
  () => () => {}

/** A soft keyboard would cover the kana pad; a real one does not. */
export const hasHardwareKeyboard = (): boolean => false
