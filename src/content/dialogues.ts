import { icCardDialogues } from '@/content/dialogues/icCard'
import { izakayaDialogues } from '@/content/dialogues/izakaya'
import { ramenDialogues } from '@/content/dialogues/ramen'
import { setMealDialogues } from '@/content/dialogues/setMeal'
import { sushiDialogues } from '@/content/dialogues/sushi'
import { taxiDialogues } from '@/content/dialogues/taxi'
import type { Dialogue } from '@/content/schema'

/** In list order. Slugs are stored with the learner's history: never rename one. */
export const dialogues: Dialogue[] = [
  ...ramenDialogues,
  ...izakayaDialogues,
  ...sushiDialogues,
  ...setMealDialogues,
  ...taxiDialogues,
  ...icCardDialogues,
]
