export const languages = ['en', 'ja', 'ko', 'zh_Hant'] as const

export type Language = (typeof languages)[number]

/** One text in each of the four languages. */
export type Meanings = Record<Language, string>

/** The BCP 47 tag of each language, for screen readers and font selection. */
export const languageTags: Record<Language, string> = {
  en: 'en',
  ja: 'ja',
  ko: 'ko',
  zh_Hant: 'zh-Hant',
}
