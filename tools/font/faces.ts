import { join } from 'node:path'

const PACKAGE = 'node_modules/@expo-google-fonts/noto-sans-jp'

export const LICENCE = join(PACKAGE, 'LICENSE_FONT')

/** Android finds a font by file name and iOS by PostScript name: `name` is both. */
export const FACES = [
  {
    name: 'NotoSansJP-Regular',
    source: join(PACKAGE, '400Regular/NotoSansJP_400Regular.ttf'),
  },
  {
    name: 'NotoSansJP-Bold',
    source: join(PACKAGE, '700Bold/NotoSansJP_700Bold.ttf'),
  },
]
