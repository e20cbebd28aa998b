import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { TapGuard } from '@/components/TapGuard'
import { navigator } from './navigator'

type RouteGuardProps = { children: ReactNode }

/** A double tap that changes the screen does not also press something on the new one. */
export function RouteGuard({ children }: RouteGuardProps): ReactElement {
  const [route, setRoute] = useState<string>()
  useEffect(
    () =>
      navigator.addListener('state', () => {
        // Home is not guarded at launch, when no tap has led to it.
        const key = navigator.getCurrentRoute()?.key
        const isHome = !navigator.canGoBack()
        setRoute((last) => (last === undefined && isHome ? undefined : key))
      }),
    []
  )
  return (
    <TapGuard phase={route} style={styles.fill}>
      {children}
    </TapGuard>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
