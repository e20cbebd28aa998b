export const GRADLE_FILE = 'android/app/build.gradle'
export const XCODE_FILE = 'ios/Miminare.xcodeproj/project.pbxproj'

type PhoneProjects = { gradle: string; xcode: string }

/** Gives both projects the version, and one build number higher than either had. */
export function withVersion(
  { gradle, xcode }: PhoneProjects,
  version: string
): PhoneProjects {
  const builds = `${gradle}${xcode}`.matchAll(
    /(?:versionCode |CURRENT_PROJECT_VERSION = )(\d+)/g
  )
  const build = Math.max(...Array.from(builds, (match) => Number(match[1]))) + 1
  return {
    gradle: gradle
      .replace(/versionCode \d+/, `versionCode ${build}`)
      .replace(/versionName ".*"/, `versionName "${version}"`),
    xcode: xcode
      .replace(/(?<=CURRENT_PROJECT_VERSION = )\d+/g, String(build))
      .replace(/(?<=MARKETING_VERSION = )[^;]+/g, version),
  }
}
