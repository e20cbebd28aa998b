import { createContext, use } from 'react'
import { type Palette, palettes, type Scheme } from './palette'

export const SchemeContext = createContext<Scheme>('light')

export function usePalette(): Palette {
  return palettes[use(SchemeContext)]
}

/** Makes a hook for a style sheet that is built once for each palette. */
export function themed<Styles>(
  build: (palette: Palette) => Styles
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {}
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= build(palettes[scheme]))
  return function useStyles() {
    return sheetFor(use(SchemeContext))
  }
}
