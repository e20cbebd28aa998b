import type { Item, ItemKind, Reply, Verdict } from '../types'
import { isTooLong, tidy } from './cleanTyped'
import { findDrillItem } from './findDrillItem'
import { idOf, isValueKind } from './itemIds'
import { optionFor } from './optionFor'
import { isAmbiguousDate, readValue } from './readValue'
import { readWord } from './readWord'
import { valueItem } from './valueItems'

export { MAX_ANSWER_LENGTH } from './cleanTyped'
export { romajiOf } from './romajiOf'
export { previewKana, typedKana } from './typedKana'

export type TypedProblem = 'empty' | 'tooLong' | 'ambiguousDate'

/** Why text can't be submitted yet. It depends on the item's kind alone. */
export function checkTyped(
  item: Item,
  typed: string
): TypedProblem | undefined {
  if (isTooLong(typed)) return 'tooLong'
  if (tidy(typed) === '') return 'empty'
  if (item.kind === 'monthday' && isAmbiguousDate(typed)) return 'ambiguousDate'
  return undefined
}

const wrong = (named?: Item): Verdict =>
  named ? { correct: false, named, yours: named } : { correct: false }

/** The verdict on typed text. Text that `checkTyped` turns back is wrong. */
export function gradeAnswer(item: Item, typed: string): Verdict {
  if (checkTyped(item, typed)) return wrong()
  if (!isValueKind(item.kind)) {
    const { correct, named } = readWord(item, typed)
    return correct ? { correct } : wrong(named)
  }
  const read = readValue(item.kind, typed)
  if (!read || read.misread) return wrong()
  return idOf(read.value) === item.id
    ? { correct: true }
    : wrong(valueItem(read.value))
}

/**
 * The number, time or date that a misreading was aiming at: 3,000 for さんせん,
 * 4時 for よんじ. Undefined for any other answer.
 */
export function aimedItem(item: Item, typed: string): Item | undefined {
  if (!isValueKind(item.kind) || isTooLong(typed)) return undefined
  const read = readValue(item.kind, typed)
  return read?.misread ? valueItem(read.value) : undefined
}

/** The verdict on a reply in any format. */
export function judgeReply(item: Item, { format, given }: Reply): Verdict {
  if (format === 'type') return gradeAnswer(item, given)
  const correct = given === item.id
  if (item.scene) {
    const { options, pool = options } = item.scene
    return { correct, yours: pool.find((option) => option.id === given) }
  }
  if (correct) return { correct, yours: optionFor(item, format) }
  const named = findDrillItem(given)
  return named ? { correct, named, yours: optionFor(named, format) } : wrong()
}

export type InputKind = 'digits' | 'kana' | 'text'

const digitKinds: ItemKind[] = ['number', 'clock', 'day', 'monthday']

/** The pad that an item's field opens with. */
export function inputKindOf(item: Item): InputKind {
  if (digitKinds.includes(item.kind)) return 'digits'
  return item.category === 'kana' ? 'kana' : 'text'
}
