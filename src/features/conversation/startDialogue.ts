import type { Dialogue } from '@/content/schema'
import { startItems } from '@/features/drills/startDrill'
import {
  dialogueItemIds,
  type DialogueMode,
} from '@/features/drills/utils/sceneItems'

/** Asks a dialogue's questions of one mode, in the order that they were written. */
export function startDialogue(
  dialogue: Dialogue,
  mode: DialogueMode
): Promise<void> {
  return startItems(
    dialogueItemIds(dialogue, mode).map((itemId) => ({
      itemId,
      format: 'choose',
    })),
    { mode: 'drill' }
  )
}
