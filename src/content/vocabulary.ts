import type { VocabularySet } from '@/content/schema'
import { colors } from '@/content/vocabulary/colors'
import { convenienceStore } from '@/content/vocabulary/convenienceStore'
import { directions } from '@/content/vocabulary/directions'
import { izakaya } from '@/content/vocabulary/izakaya'
import { ramen } from '@/content/vocabulary/ramen'
import { seasons } from '@/content/vocabulary/seasons'
import { setMeals } from '@/content/vocabulary/setMeals'
import { sushi } from '@/content/vocabulary/sushi'
import { taxi } from '@/content/vocabulary/taxi'

/** A word's slug is stored with the learner's history, so it never changes. */
export const vocabularySets: VocabularySet[] = [
  colors,
  seasons,
  directions,
  ramen,
  izakaya,
  sushi,
  setMeals,
  convenienceStore,
  taxi,
]
