import { ramenDialogues } from '@/content/dialogues/ramen'
import type { Dialogue } from '@/content/schema'

/** In list order. Slugs are stored with the learner's history: never rename one. */
export const dialogues: Dialogue[] = [...ramenDialogues]
