import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import type { StoreApi } from 'zustand'

/**
 * Selects from a store, but stands still while the screen is covered, so that
 * the screens under a quiz do no work for each answer.
 */
export function useWhileFocused<State, Slice>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select: (state: State) => Slice
): Slice {
  const navigation = useNavigation()
  const [slice, setSlice] = useState(() => select(store.getState()))
  const refresh = useEffectEvent(() => {
    if (navigation.isFocused()) setSlice(select(store.getState()))
  })
  useEffect(() => {
    const onChange = (): void => refresh()
    const stops = [
      store.subscribe(onChange),
      navigation.addListener('focus', onChange),
    ]
    onChange()
    return () => stops.forEach((stop) => stop())
  }, [store, navigation])
  return slice
}
