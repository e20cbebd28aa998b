import { expect, test } from 'vitest'
import { palettes } from './palette'

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4))
  return 0.2126 * r + 0.7152 * g + 0.0722 * b
}

const inks = ['ink', 'inkSoft', 'accentInk', 'right', 'wrong', 'caution']
const grounds = [
  'ground',
  'panel',
  'accentWash',
  'rightWash',
  'wrongWash',
  'cautionWash',
]
const pairs = [
  ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
  ['onAccent', 'accent'],
  ['onAccent', 'accentPressed'],
]

test.each(Object.entries(palettes))(
  '%s text has a contrast of 4.5',
  (_, palette) => {
    const weak = pairs.filter((pair) => {
      const [a, b] = pair.map((role) => luminance(palette[role]) + 0.05)
      return Math.max(a / b, b / a) < 4.5
    })
    expect(weak).toEqual([])
  }
)
