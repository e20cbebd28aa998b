import type { RefObject } from 'react'
import type { View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { sharePng } from './sharePng'

/** Offers a picture of the view for sharing. Cancelling resolves; a failure rejects. */
export async function shareView(
  view: RefObject<View | null>,
  fileName: string
): Promise<void> {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' })
  await sharePng(base64, fileName)
}
