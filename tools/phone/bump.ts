// Sets the version in package.json and both phone projects: `npm run bump -- minor`.
import { execSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import { GRADLE_FILE, XCODE_FILE, withVersion } from './version'

const change = process.argv[2] ?? ''
// The App Store takes three numbers and no pre-release tag.
if (!/^(major|minor|patch|\d+\.\d+\.\d+)$/.test(change)) {
  console.error('Usage: npm run bump -- major | minor | patch | 1.2.3')
  process.exit(1)
}

execSync(`npm version ${change} --no-git-tag-version --allow-same-version`)
const { version } = JSON.parse(readFileSync('package.json', 'utf8'))
const { gradle, xcode } = withVersion(
  {
    gradle: readFileSync(GRADLE_FILE, 'utf8'),
    xcode: readFileSync(XCODE_FILE, 'utf8'),
  },
  version
)
writeFileSync(GRADLE_FILE, gradle)
writeFileSync(XCODE_FILE, xcode)
console.log(`Version ${version}`)
