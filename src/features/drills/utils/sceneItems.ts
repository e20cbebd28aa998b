import { announcements } from '@/content/announcements'
import { clipIds } from '@/content/clipIds'
import { dialogues } from '@/content/dialogues'
import type { Announcement, Dialogue, Phrase } from '@/content/schema'
import type { Meanings } from '@/types/language'
import type { Item, Option } from '../types'
import { itemIds, parseItemId } from './itemIds'
import { answersOf, utteranceOf } from './phrases'

export type DialogueMode = Dialogue['questions'][number]['mode']

const fixedPrompts: Record<'paraphrase' | 'quickResponse', Meanings> = {
  paraphrase: {
    en: 'Which one means the same?',
    ja: '同じ意味のものはどれですか。',
    ko: '같은 뜻인 것은 무엇인가요?',
    zh_Hant: '哪一句的意思相同？',
  },
  quickResponse: {
    en: 'Which reply fits best?',
    ja: 'いちばん合う返事はどれですか。',
    ko: '가장 알맞은 대답은 무엇인가요?',
    zh_Hant: '哪一句回答最合適？',
  },
}

const paceTiers = { easy: 1, natural: 2 } as const

function optionsOf(
  id: string,
  phrases: Phrase[],
  rightIndex: number,
  clipOf: (index: number) => string
): Option[] {
  return phrases.map((phrase, index) => ({
    ...utteranceOf(phrase, clipOf(index)),
    id: index === rightIndex ? id : `${id}#${index}`,
  }))
}

function dialogueItem(slug: string, part: string): Item | undefined {
  const dialogue = dialogues.find((entry) => entry.slug === slug)
  const question = dialogue?.questions.find((entry) => entry.slug === part)
  if (!dialogue || !question) return undefined
  const { mode, line, correctIndex } = question
  const prompt = mode === 'comprehension' ? question.prompt : fixedPrompts[mode]
  if (!prompt) return undefined

  const clips = dialogue.lines.map((_, index) =>
    clipIds.dialogueLine(slug, index)
  )
  const options = optionsOf(
    itemIds.dialogue(slug, part),
    question.options,
    correctIndex,
    (index) => clipIds.dialogueOption(slug, part, index)
  )
  return {
    ...options[correctIndex],
    kind: 'dialogue',
    category: 'dialogue',
    tier: paceTiers[dialogue.pace],
    tags: [dialogue.scenario, mode],
    formats: [mode === 'quickResponse' ? 'respond' : 'choose'],
    acceptedAnswers: answersOf(question.options[correctIndex]),
    scene: {
      clips: mode === 'comprehension' ? clips : [clips[line]],
      prompt,
      line: utteranceOf(dialogue.lines[line], clips[line]),
      options,
    },
  }
}

function stationItem(slug: string, part: string): Item | undefined {
  const announcement = announcements.find((entry) => entry.slug === slug)
  const slot = announcement?.slots.find((entry) => entry.key === part)
  if (!announcement || !slot) return undefined

  const clips = announcement.lines.map((_, index) =>
    clipIds.announcementLine(slug, index)
  )
  const chipsOf = ({ key, answer, distractors }: typeof slot): Option[] =>
    optionsOf(
      itemIds.station(slug, key),
      [answer, ...distractors],
      0,
      (index) => clipIds.chip(slug, key, index)
    )
  const options = chipsOf(slot)
  return {
    ...options[0],
    kind: 'station',
    category: 'station',
    tier: paceTiers.natural,
    tags: [announcement.place],
    formats: ['choose'],
    acceptedAnswers: answersOf(slot.answer),
    scene: {
      clips,
      prompt: slot.label,
      line: utteranceOf(announcement.lines[slot.line], clips[slot.line]),
      options,
      pool: announcement.slots.flatMap(chipsOf),
    },
  }
}

export function findSceneItem(id: string): Item | undefined {
  const key = parseItemId(id)
  if (key?.kind === 'dialogue') return dialogueItem(key.slug, key.part)
  if (key?.kind === 'station') return stationItem(key.slug, key.part)
  return undefined
}

export function dialogueItemIds(
  dialogue: Dialogue,
  mode: DialogueMode
): string[] {
  return dialogue.questions
    .filter((question) => question.mode === mode)
    .map((question) => itemIds.dialogue(dialogue.slug, question.slug))
}

export function announcementItemIds(announcement: Announcement): string[] {
  return announcement.slots.map((slot) =>
    itemIds.station(announcement.slug, slot.key)
  )
}
