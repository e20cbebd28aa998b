import { expect, test } from 'vitest'
import { buildHistory } from '../support/history'
import { openApp } from './support/app'
import {
  axeFindings,
  doubleTextSize,
  layoutFindings,
  lightSurfaces,
} from './support/inspect'
import { relaunch, choose, openFromMenu } from './support/page'
import { storedSettings } from './support/stored'
import { tour } from './support/tour'

const now = Date.parse('2027-03-10T09:00:00Z')
const small = { width: 320, height: 568 }
const history = buildHistory({ attempts: 300, now, seed: 3 })

/** With SCREENSHOTS=1, each screen is also saved in screenshots/. */
async function findingsOf(page, language, folder, checks) {
  const findings = []
  await tour(page, language, async (screen) => {
    // Lets the screen load, and its entrance end.
    await page.waitForTimeout(screen.endsWith('result') ? 1500 : 500)
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `screenshots/${folder}/${screen}.png` })
    for (const check of checks) {
      findings.push(
        ...(await check(page)).map((finding) => `${screen}: ${finding}`)
      )
    }
  })
  return findings
}

const open = (uiLanguage, options) =>
  openApp({
    now,
    stored: { ...history, ...storedSettings({ uiLanguage }) },
    ...options,
  })

test('acceptance 12: with the theme set to dark, every screen is dark, and accessible', async () => {
  const page = await open('en')
  expect(await lightSurfaces(page)).not.toEqual([])
  await openFromMenu(page, 'Settings')
  await choose(page, 'Dark')
  await page
    .getByRole('radiogroup', { name: 'Interface language' })
    .getByText('한국어')
    .click()
  await page.getByRole('button', { name: '뒤로' }).click()
  expect(
    await findingsOf(page, 'ko', 'ko-dark', [
      lightSurfaces,
      axeFindings,
      layoutFindings,
    ])
  ).toEqual([])
})

test('every screen is accessible in the light theme', async () => {
  expect(
    await findingsOf(await open('en'), 'en', 'en', [
      axeFindings,
      layoutFindings,
    ])
  ).toEqual([])
})

test.each([
  ['zh_Hant', 'light'],
  ['ja', 'dark'],
])('every screen fits 320 × 568 in %s', async (language, colorScheme) => {
  const page = await open(language, { viewport: small, colorScheme })
  expect(
    await findingsOf(page, language, `${language}-320`, [layoutFindings])
  ).toEqual([])
})

test('every screen can be used at 200% text', async () => {
  const page = await open('en', { viewport: { width: 360, height: 640 } })
  await page.addInitScript(doubleTextSize)
  await relaunch(page)
  expect(await findingsOf(page, 'en', 'en-200', [layoutFindings])).toEqual([])
})
