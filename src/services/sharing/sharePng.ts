import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'

/**
 * The file is left for the next share to overwrite, since on Android the
 * receiving app may read it after the sheet has closed.
 */
export async function sharePng(
  base64: string,
  fileName: string
): Promise<void> {
  const path = `${CachesDirectoryPath}/${fileName}`
  await writeFile(path, base64, 'base64')
  await Share.open({
    url: encodeURI(`file://${path}`),
    type: 'image/png',
    failOnCancel: false,
  })
}
