import type { Random } from '@/utils/random'
import { range } from '@/utils/range'
import type { Item } from '../types'
import { itemIds, parseItemId } from './itemIds'
import { digitAt, peersOf, swapPlaces, withDigit } from './soundAlikes'
import { soundDistance } from './soundDistance'
import { distances, type Distance } from './valueDistances'
import { hourTier } from './valueItems'

// Wrong options that are simply the item's nearest neighbours leave it in their
// middle, where it can be picked without listening. Here the seed splits a whole
// pool into groups of like sounds, with no regard to the item, and the item's
// group becomes its options. Any member would have drawn the same group.

/** How much further away a partner may be than the nearest, for variety. */
const SPREAD = 0.5

/** Pairs off an even number of things, the nearest first. */
function pairOff<T>(
  pool: T[],
  distance: Distance<T>,
  random: Random
): [T, T][] {
  const links = pool
    .flatMap((a, index) =>
      pool.slice(index + 1).map((b) => ({
        a,
        b,
        length: distance(a, b) + (SPREAD * random.int(0, 1000)) / 1000,
      }))
    )
    .sort((first, second) => first.length - second.length)
  const free = new Set(pool)
  const pairs: [T, T][] = []
  for (const { a, b } of links) {
    if (!free.has(a) || !free.has(b)) continue
    free.delete(a)
    free.delete(b)
    pairs.push([a, b])
  }
  return pairs
}

/** The pool, less the few others that would be left over from groups of a size. */
function trimmed<T>(member: T, pool: T[], size: number, random: Random): T[] {
  const others = random.shuffle(pool.filter((other) => other !== member))
  return [member, ...others.slice((others.length + 1) % size)]
}

function twoWith<T>(
  member: T,
  pool: T[],
  distance: Distance<T>,
  random: Random
): T[] {
  const pairs = pairOff(trimmed(member, pool, 2, random), distance, random)
  return pairs.find((pair) => pair.includes(member)) ?? []
}

function fourWith<T>(
  member: T,
  pool: T[],
  distance: Distance<T>,
  random: Random
): T[] {
  const pairs = pairOff(trimmed(member, pool, 4, random), distance, random)
  const between: Distance<T[]> = (first, second) =>
    Math.min(...first.flatMap((a) => second.map((b) => distance(a, b))))
  const groups = pairOff(pairs, between, random).map((group) => group.flat())
  return groups.find((group) => group.includes(member)) ?? []
}

/** Two choices for each of two parts, so that both parts have to be heard. */
function crossed<T>(
  firsts: number[],
  seconds: number[],
  join: (first: number, second: number) => T
): T[] {
  return firsts.flatMap((first) => seconds.map((second) => join(first, second)))
}

/** Each tier's numbers of one spoken part, and the teens, which mirror the tens. */
const plainNumbers = [
  range(1, 10),
  [...range(11, 19), ...range(2, 10).map((digit) => digit * 10)],
  range(2, 10).map((digit) => digit * 100),
  range(2, 10).map((digit) => digit * 1000),
]

function numberGroup(value: number, random: Random): number[] {
  const plain = plainNumbers.find((pool) => pool.includes(value))
  if (plain) return fourWith(value, plain, distances.count, random)

  const places = [1000, 100, 10, 1].filter((place) => digitAt(value, place) > 0)
  const [highest] = places
  const digitsFor = (place: number): number[] =>
    twoWith(
      digitAt(value, place),
      // The teens are grouped above.
      range(place === highest && place === 10 ? 2 : 1, 9),
      distances.digit(place),
      random
    )

  // A quarter of the time, the second choice is which place a digit is in.
  const lower = random.pick([1, 10])
  const swapped = swapPlaces(value, lower)
  if (lower * 10 < highest && swapped !== value && random.int(1, 4) === 1) {
    return crossed([value, swapped], digitsFor(highest), (other, digit) =>
      withDigit(other, highest, digit)
    )
  }
  const [first, second] = random.shuffle(places)
  return crossed(digitsFor(first), digitsFor(second), (a, b) =>
    withDigit(withDigit(value, first, a), second, b)
  )
}

function clockGroup(hour: number, minute: number, random: Random): string[] {
  const hours = range(0, 23).filter(
    (other) => hourTier(other) === hourTier(hour)
  )
  if (minute === 0) {
    return fourWith(hour, hours, distances.hour, random).map((other) =>
      itemIds.clock(other, 0)
    )
  }
  // The fives are asked more often, so one among odd minutes would stand out.
  const minutes = range(1, 59).filter(
    (other) => (other % 5 === 0) === (minute % 5 === 0)
  )
  return crossed(
    twoWith(hour, hours, distances.hour, random),
    twoWith(minute, minutes, distances.minute, random),
    itemIds.clock
  )
}

function peerGroup(item: Item, random: Random): string[] {
  const peers = peersOf(item, item.tier).filter((peer) => peer.id !== item.id)
  // The same sound (じ and ぢ) is no option, so it counts as far away.
  const distance: Distance<Item> = (a, b) =>
    soundDistance(a.reading, b.reading) || 99
  return fourWith(item, peers, distance, random).map((peer) => peer.id)
}

/**
 * The ids of four items of one tier that sound alike, this one among them. One
 * may name nothing (31 April) or sound the same as another.
 */
export function optionGroupOf(item: Item, random: Random): string[] {
  const key = parseItemId(item.id)
  switch (key?.kind) {
    case 'number':
      return numberGroup(key.value, random).map(itemIds.number)
    case 'clock':
      return clockGroup(key.hour, key.minute, random)
    case 'day':
      return fourWith(key.day, range(1, 31), distances.day, random).map(
        itemIds.day
      )
    case 'monthday':
      return crossed(
        twoWith(key.month, range(1, 12), distances.month, random),
        twoWith(key.day, range(1, 31), distances.day, random),
        itemIds.monthday
      )
    default:
      return peerGroup(item, random)
  }
}
