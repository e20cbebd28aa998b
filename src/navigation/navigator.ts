import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native'
import type { Routes } from './types'

/** Navigation for code outside a screen, such as the quiz engine. */
export const navigator = createNavigationContainerRef<Routes>()

/** Shows a screen in place of the current one, so that Back skips it. */
export function replaceScreen<Name extends keyof Routes>(
  name: Name,
  params?: Routes[Name]
): void {
  navigator.dispatch(StackActions.replace(name, params))
}

export function goHome(): void {
  navigator.dispatch(StackActions.popToTop())
}
