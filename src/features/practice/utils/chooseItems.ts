import { millisecondsInDay } from 'date-fns/constants'

import type { Category } from '@/features/drills/types'
import { categoryOf, parseItemId } from '@/features/drills/utils/itemIds'
import type { Random } from '@/utils/random'

import type { Card } from './card'
import { isLong, type Tier, tiers, type Unit, unitsById } from './curriculum'
import { type Choice, createDraft } from './draft'
import type { Placement } from './placement'
import type { SessionInput } from './sessionInput'
import { unitIdsOf } from './units'

export interface Selection {
  /** At most the session's length; the rest is filled by asking some again. */
  choices: Choice[]
  /** The one most likely to be answered rightly, if any is likely. */
  closer?: Choice
}

const MISS_SHARE = 0.4
/** For what was missed in tiers that the learner has not reached. */
const STRETCH_SHARE = 0.2
const LONG_PLAY_SHARE = 0.2
/** The most new things that a beginner meets at a sitting. */
const BEGINNER_LIMIT = 10
const FIRST_ROW = 5
/** How many turns kana get for each one of another category, by level. */
const KANA_TURNS = [4, 2, 1]

/** The fewest and the most new things, which steer towards 80–90% right. */
function freshQuota(input: SessionInput, level: number): [number, number] {
  const { recentOutcomes, length } = input
  const right = recentOutcomes.filter((outcome) => outcome.correct).length
  // Five imagined answers, so that one early miss does not set the pace.
  const accuracy = (right + 4.25) / (recentOutcomes.length + 5)
  const most = level > 0 ? 0.7 * length : Math.min(length / 2, BEGINNER_LIMIT)
  if (accuracy < 0.7) return [0, 0.3 * length]
  return [(accuracy < 0.8 ? 0.1 : accuracy < 0.9 ? 0.2 : 0.3) * length, most]
}

/** The tiers' unmet units: each category in teaching order, taking turns. */
function unmetUnits(
  from: Tier[],
  { cards }: SessionInput,
  level: number,
  random: Random
): Unit[] {
  const queues = new Map<Category, Unit[]>()
  for (const { category, units } of from) {
    const unmet = units.filter((unit) => !(unit.id in cards))
    queues.set(category, [...(queues.get(category) ?? []), ...unmet])
  }
  const turns = random.shuffle(
    [...queues].flatMap(([category, queue]) =>
      Array<Unit[]>(category === 'kana' ? KANA_TURNS[level] : 1).fill(queue)
    )
  )
  const opensWithKana = level === 0 && !(tiers[0].units[0].id in cards)
  const order =
    (opensWithKana && queues.get('kana')?.splice(0, FIRST_ROW)) || []
  while (turns.some((queue) => queue.length > 0)) {
    order.push(...turns.flatMap((queue) => queue.splice(0, 1)))
  }
  return order
}

export function chooseItems(
  input: SessionInput,
  placement: Placement,
  random: Random
): Selection {
  const { cards, categories, length, now } = input
  const { level, open, assumed } = placement
  const included = tiers.filter((tier) => categories.includes(tier.category))
  // Someone who asks only for dialogues and announcements gets them.
  const hasShort = categories.some((category) =>
    included.every(
      (tier) => tier.category !== category || !tier.units.some(isLong)
    )
  )
  const longPlays = hasShort ? LONG_PLAY_SHARE * length : Infinity
  const draft = createDraft(cards, placement, longPlays, random)
  const { choices } = draft

  /** 1 when recall has fallen to 90%. A date in the future means a wrong clock. */
  const fading = ({ last, stability }: Card): number =>
    last > now + millisecondsInDay
      ? 1
      : (now - last) / millisecondsInDay / stability
  const isDue = ({ id }: Unit): boolean =>
    cards[id].due <= now || cards[id].last > now + millisecondsInDay
  const isRested = ({ id }: Unit): boolean =>
    now - cards[id].last > millisecondsInDay / 2

  function isStretch(unitId: string): boolean {
    const tier = unitsById.get(unitId)?.tier
    const reached = tier && (open.has(tier) || assumed.has(tier))
    return !reached && !cards[unitId]?.streak
  }
  let stretchLeft = STRETCH_SHARE * length

  function review(units: Unit[], until: number): void {
    for (const unit of units) {
      if (choices.length >= until) return
      const stretch = isStretch(unit.id)
      if (draft.covers(unit) || (stretch && stretchLeft < 1)) continue
      if (draft.add(unit, 'review') && stretch) stretchLeft--
    }
  }

  const misses = [...input.recentMisses].sort(
    (a, b) => b.lastMissed - a.lastMissed
  )
  function retry(until: number): void {
    for (const { itemId } of misses) {
      if (choices.length >= until) return
      if (!parseItemId(itemId) || !categories.includes(categoryOf(itemId))) {
        continue
      }
      const unitIds = unitIdsOf(itemId)
      const unit = unitsById.get(unitIds[0])
      const stretch = unitIds.some(isStretch)
      if (!unit || (stretch && stretchLeft < 1)) continue
      if (draft.add(unit, 'miss', itemId) && stretch) stretchLeft--
    }
  }

  const reached = included.filter((tier) => open.has(tier))
  const ahead = reached.filter((tier) => !assumed.has(tier))
  const skipped = reached.filter((tier) => assumed.has(tier))
  const unmet = unmetUnits(ahead, input, level, random)
  const leftOver = unmetUnits(skipped, input, level, random)
  const fresh = (): Choice[] => choices.filter((c) => c.reason === 'fresh')
  function introduce(units: Unit[], most: number, until: number): void {
    for (const unit of units) {
      if (choices.length >= until || fresh().length >= most) return
      if (!draft.covers(unit)) draft.add(unit, 'fresh')
    }
  }

  // Shuffled first, so that cards answered together do not keep their order.
  const met = random
    .shuffle(
      included.flatMap(({ units }) => units.filter((u) => u.id in cards))
    )
    .sort((a, b) => fading(cards[b.id]) - fading(cards[a.id]))
  const due = met.filter(isDue)
  const [fewest, most] = freshQuota(input, level)
  // The last place is kept for a question that is likely to go well.
  const room = length - 1

  retry(MISS_SHARE * length)
  review(due, room - Math.min(fewest, unmet.length))
  introduce(unmet, most, room)
  retry(room)
  review(due, room)
  if (unmet.length === 0) introduce(leftOver, most, room)
  review(met.filter(isRested), room)

  const isLikely = (unit: Unit): boolean =>
    !isLong(unit) && cards[unit.id].streak >= 2 && fading(cards[unit.id]) < 1.5
  const likelyChoice = (): Choice | undefined =>
    choices
      .filter(({ reason, unit }) => reason === 'review' && isLikely(unit))
      .sort((a, b) => cards[b.unit.id].streak - cards[a.unit.id].streak)[0]

  if (!likelyChoice()) review(met.filter(isLikely), choices.length + 1)
  const closer = likelyChoice()
  const repeatable = fresh().filter(({ unit }) => !isLong(unit)).length
  const secondAsks = (level === 0 ? 2 : 1) * repeatable
  if (closer || repeatable === 0)
    review([...due, ...met.filter(isRested)], length)

  // A short history: what was met earlier today, then more that is new.
  review(met, length - Math.min(secondAsks, repeatable))
  introduce([...unmet, ...leftOver], length, length - secondAsks)
  const rules = met.filter((unit) => unit.pattern && !isStretch(unit.id))
  for (const unit of [...rules, ...rules, ...rules]) {
    if (choices.length < length - secondAsks) draft.add(unit, 'review')
  }
  return { choices, closer }
}
