import { z } from 'zod'

// Tests check the content against these schemas. The app imports only the types.

const text = z.string().trim().min(1)
const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/)
const lineIndex = z.int().nonnegative()

const meaningsSchema = z.strictObject({
  en: text,
  ja: text,
  ko: text,
  zh_Hant: text,
})

export const phraseSchema = z.strictObject({
  /** As it is normally written. */
  written: text,
  /** Its kana spelling: loanwords in katakana, particles as は, へ and を. */
  reading: z.string().regex(/^[ぁ-んァ-ヴー、。？！ ]+$/),
  /**
   * What the voice is handed: hiragana as pronounced (ー for a long vowel; わ,
   * え and お for the particles), a space between accent phrases, and ' after
   * the mora where the pitch falls. 学校 is がっこー; 先生 is せんせ'ー.
   */
  speech: z.string().regex(/^[ぁ-んゔー'、。？！ ]+$/),
  meanings: meaningsSchema,
})

export const wordSchema = phraseSchema.extend({ slug })

export const vocabularySetSchema = z.strictObject({
  slug,
  title: meaningsSchema,
  words: z
    .array(
      wordSchema.extend({
        /** Other real spellings and readings that count as right when typed. */
        also: z.array(text).optional(),
        /** A reply that shows that the word was understood. */
        reply: phraseSchema,
        /** Words whose replies do not fit this one: its wrong Respond options. */
        unfit: z.array(slug).min(2),
      })
    )
    .min(12),
})

export const dialogueSchema = z.strictObject({
  slug,
  scenario: z.enum(['ramen', 'izakaya', 'sushi', 'setMeal', 'taxi', 'icCard']),
  pace: z.enum(['easy', 'natural']),
  title: meaningsSchema,
  lines: z
    .array(phraseSchema.extend({ speaker: z.enum(['staff', 'customer']) }))
    .min(6)
    .max(12),
  questions: z.array(
    z.strictObject({
      slug,
      mode: z.enum(['comprehension', 'paraphrase', 'quickResponse']),
      /** The line that holds the answer, or that is paraphrased or replied to. */
      line: lineIndex,
      /** Comprehension only; the other modes always ask the same thing. */
      prompt: meaningsSchema.optional(),
      options: z.array(phraseSchema).min(3).max(4),
      correctIndex: z.int().nonnegative(),
    })
  ),
})

export const announcementSchema = z.strictObject({
  slug,
  place: z.enum(['station', 'hotel']),
  title: meaningsSchema,
  lines: z.array(phraseSchema).min(2),
  slots: z
    .array(
      z.strictObject({
        key: slug,
        label: meaningsSchema,
        /** The line that holds the answer. */
        line: lineIndex,
        answer: phraseSchema,
        distractors: z.array(phraseSchema).min(2).max(3),
      })
    )
    .min(3)
    .max(4),
})

export type Phrase = z.infer<typeof phraseSchema>
export type Word = z.infer<typeof wordSchema>
export type VocabularySet = z.infer<typeof vocabularySetSchema>
export type Dialogue = z.infer<typeof dialogueSchema>
export type Announcement = z.infer<typeof announcementSchema>
