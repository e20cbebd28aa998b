import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

export interface Random {
  /** A whole number from `min` to `max`, both included. */
  int: (min: number, max: number) => number
  /** One entry of a list that is not empty. */
  pick: <T>(list: readonly T[]) => T
  /** A shuffled copy. */
  shuffle: <T>(list: readonly T[]) => T[]
  /** A fresh 31-bit seed for another generator. */
  seed: () => number
}

const MAX_SEED = 2 ** 31 - 1

function hash(text: string): number {
  return [...text].reduce(
    (sum, character) => (sum * 48271 + character.charCodeAt(0)) % MAX_SEED,
    1
  )
}

/** The Daily Challenge rests on these draws, so a seed's draws never change. */
export function createRandom(seed: number | string): Random {
  // The xorshift generators give related draws for neighbouring seeds.
  const generator = mersenne(hash(String(seed)))

  const int = (min: number, max: number): number =>
    uniformInt(generator, min, max)

  return {
    int,
    pick: (list) => list[int(0, list.length - 1)],
    shuffle: (list) => {
      const rest = [...list]
      return list.map(() => rest.splice(int(0, rest.length - 1), 1)[0])
    },
    seed: () => int(0, MAX_SEED),
  }
}
