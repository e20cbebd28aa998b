import type { Random } from '@/utils/random'
import { range } from '@/utils/range'
import type { Category, Item, Topic } from '../types'
import { categoryOf, itemIds, monthLengths } from './itemIds'
import { exampleIdsOf, glyphsOf } from './kanaItems'
import { weekdays } from './readings'
import { dateTiers } from './valueItems'
import { vocabIdsOf } from './vocabItems'

/** The longest quiz: no drawn item comes back within this many questions. */
const REPEAT_GAP = 30

export function topicCategory(topic: Topic): Category {
  return topic.kind === 'kana' ? 'kana' : categoryOf(topic.kind)
}

export function topicTier(topic: Topic): Item['tier'] {
  switch (topic.kind) {
    case 'kana':
      return topic.level
    case 'number':
      return topic.tier
    case 'clock':
      return topic.hours === 12 ? 1 : 2
    case 'vocab':
      return 1
    default:
      return dateTiers[topic.kind]
  }
}

/**
 * Deals a pool in shuffled rounds. No item comes twice running, unless it is
 * the only one.
 */
export function dealRounds(
  ids: readonly string[],
  count: number,
  random: Random
): string[] {
  const pool = [...new Set(ids)]
  const dealt: string[] = []
  while (pool.length > 0 && dealt.length < count) {
    const round = random.shuffle(pool)
    if (round[0] === dealt[dealt.length - 1]) round.reverse()
    dealt.push(...round)
  }
  return dealt.slice(0, count)
}

function dealDraws(draw: () => string, count: number): string[] {
  const dealt: string[] = []
  while (dealt.length < count) {
    const id = draw()
    if (!dealt.slice(-REPEAT_GAP).includes(id)) dealt.push(id)
  }
  return dealt
}

/** Prices are mostly round, and an even draw would almost never meet 3,000. */
function drawNumber(max: number, random: Random): number {
  const step = random.pick([max / 10, max / 100, 1, 1, 1])
  return step * random.int(1, max / step)
}

/** Any minute, with the hour itself and the fives as often as one hears them. */
function drawMinute(random: Random): number {
  const step = random.pick([60, 5, 5, 1, 1, 1, 1, 1])
  return step * random.int(0, 60 / step - 1)
}

export function dealItemIds(
  topic: Topic,
  count: number,
  random: Random
): string[] {
  const inRounds = (ids: string[]): string[] => dealRounds(ids, count, random)
  switch (topic.kind) {
    case 'kana':
      return inRounds(
        topic.words
          ? exampleIdsOf(topic.script, topic.level)
          : glyphsOf(topic.script, topic.level).map(itemIds.kana)
      )
    case 'number': {
      const max = 10 ** topic.tier
      return topic.tier <= 2
        ? inRounds(range(1, max).map(itemIds.number))
        : dealDraws(() => itemIds.number(drawNumber(max, random)), count)
    }
    case 'clock': {
      const hours = topic.hours === 12 ? range(1, 12) : range(0, 23)
      return dealDraws(
        () => itemIds.clock(random.pick(hours), drawMinute(random)),
        count
      )
    }
    case 'weekday':
      return inRounds(weekdays.map(itemIds.weekday))
    case 'day':
      return inRounds(range(1, 31).map(itemIds.day))
    case 'monthday':
      return inRounds(
        monthLengths.flatMap((days, index) =>
          range(1, days).map((day) => itemIds.monthday(index + 1, day))
        )
      )
    case 'vocab':
      return inRounds(vocabIdsOf(topic.set))
  }
}
