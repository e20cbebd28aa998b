import { expect, test } from 'vitest'
import { createRandom } from './random'

const drawsOf = (seed) => {
  const random = createRandom(seed)
  return [
    random.int(1, 10000),
    random.pick(['a', 'b', 'c', 'd']),
    random.shuffle([1, 2, 3, 4, 5]),
    random.seed(),
  ]
}

test('the draws of a seed are frozen, since past Daily Challenges rest on them', () => {
  expect(drawsOf(7)).toEqual([7242, 'a', [5, 3, 1, 4, 2], 1468784564])
  expect(drawsOf('2027-03-01')).toEqual([
    9876,
    'b',
    [2, 4, 1, 5, 3],
    1857948409,
  ])
})

test('neighbouring seeds give unrelated first draws', () => {
  const pairs = Array(16).fill(0)
  for (let seed = 0; seed < 3200; seed++) {
    pairs[createRandom(seed).int(0, 3) * 4 + createRandom(seed + 1).int(0, 3)]++
  }
  expect(Math.min(...pairs)).toBeGreaterThan(150)
  expect(Math.max(...pairs)).toBeLessThan(250)
})

test('a shuffle reaches every order evenly and leaves its list alone', () => {
  const random = createRandom(1)
  const list = ['a', 'b', 'c']
  const counts = {}
  for (let round = 0; round < 6000; round++) {
    const order = random.shuffle(list).join('')
    counts[order] = (counts[order] ?? 0) + 1
  }
  expect(Object.keys(counts)).toHaveLength(6)
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(900)
  expect(list).toEqual(['a', 'b', 'c'])
})
