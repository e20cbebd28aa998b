import type { Announcement } from '@/content/schema'
import { startItems } from '@/features/drills/startDrill'
import { announcementItemIds } from '@/features/drills/utils/sceneItems'

/** Opens an announcement as a run with one step a slot. */
export function startAnnouncement(announcement: Announcement): Promise<void> {
  return startItems(
    announcementItemIds(announcement).map((itemId) => ({
      itemId,
      format: 'choose',
    })),
    { mode: 'station' },
    { screen: 'Announcement' }
  )
}
