import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react'
import { LoadFailure } from '@/components/LoadFailure'
import { Screen } from '@/components/Screen'

export type LazyScreen<Props> = ComponentType<Props> & {
  preload: () => Promise<void>
}

/**
 * A screen whose code is loaded when first needed. React.lazy would do, but
 * Suspense holds a fallback on screen for 300 ms however quick the load is.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>
): LazyScreen<Props> {
  let Loaded: ComponentType<Props> | undefined

  async function preload(): Promise<void> {
    Loaded ??= (await load()).default
  }

  function Lazy(props: Props): ReactElement | null {
    const [state, setState] = useState(Loaded ? 'ready' : 'loading')
    useEffect(() => {
      if (state !== 'loading') return
      preload().then(
        () => setState('ready'),
        () => setState('failed')
      )
    }, [state])

    if (state === 'ready' && Loaded) return <Loaded {...props} />
    if (state === 'loading') return null
    return (
      <Screen title="">
        <LoadFailure onRetry={() => setState('loading')} />
      </Screen>
    )
  }

  return Object.assign(Lazy, { preload })
}
