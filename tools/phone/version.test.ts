import { expect, it } from 'vitest'
import { withVersion } from './version'

const xcodeSettings = (build, version) =>
  `CURRENT_PROJECT_VERSION = ${build};\nMARKETING_VERSION = ${version};\n`.repeat(
    2
  )

it('sets the version everywhere, and a build number above both projects’', () => {
  const before = {
    gradle: 'versionCode 7\nversionName "1.0.0"',
    xcode: xcodeSettings(9, '1.0.0'),
  }
  expect(withVersion(before, '1.1.0')).toEqual({
    gradle: 'versionCode 10\nversionName "1.1.0"',
    xcode: xcodeSettings(10, '1.1.0'),
  })
})
