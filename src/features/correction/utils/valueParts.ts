import type { Value } from '@/features/drills/utils/itemIds'
import {
  dayReading,
  hourReading,
  minuteReading,
  monthReading,
  numberParts,
  weekdayReading,
} from '@/features/drills/utils/readings'
import { valueItem } from '@/features/drills/utils/valueItems'

const counterReadings = {
  時: hourReading,
  分: minuteReading,
  月: monthReading,
  日: dayReading,
}

export type Counter = keyof typeof counterReadings

/** A piece of a value that is heard as a word: 600, 4時, 20日. */
export interface Part {
  /** A number's place (100 for 600), or a counter. Parts are paired by it. */
  slot: number | Counter | '曜日'
  amount: number
  label: string
  reading: string
}

const slots: Part['slot'][] = [
  ...[10000, 1000, 100, 10, 1],
  ...(['時', '分', '月', '日', '曜日'] as const),
]

export function countedPart(amount: number, slot: Counter): Part {
  const reading = counterReadings[slot](amount)
  return { slot, amount, label: `${amount}${slot}`, reading }
}

export function partsOf(value: Value): Part[] {
  switch (value.kind) {
    case 'number':
      return numberParts(value.value).map(({ value: amount, reading }) => ({
        slot: 10 ** (String(amount).length - 1),
        amount,
        label: valueItem({ kind: 'number', value: amount }).written,
        reading,
      }))
    case 'clock':
      return [
        countedPart(value.hour, '時'),
        ...(value.minute ? [countedPart(value.minute, '分')] : []),
      ]
    case 'weekday': {
      const label = valueItem(value).written
      const reading = weekdayReading(value.weekday)
      return [{ slot: '曜日', amount: 0, label, reading }]
    }
    case 'day':
      return [countedPart(value.day, '日')]
    case 'monthday':
      return [countedPart(value.month, '月'), countedPart(value.day, '日')]
  }
}

export interface PartPair {
  right?: Part
  yours?: Part
}

/** The parts of two values, side by side in spoken order. */
export function pairedParts(right: Value, yours: Value): PartPair[] {
  const [ours, theirs] = [partsOf(right), partsOf(yours)]
  return slots
    .map((slot) => ({
      right: ours.find((part) => part.slot === slot),
      yours: theirs.find((part) => part.slot === slot),
    }))
    .filter((pair) => pair.right ?? pair.yours)
}
