import { expect, test } from 'vitest'
import { buildHistory } from '../support/history'
import { openApp } from './support/app'
import { pickOption, pressAndHear } from './support/drills'
import { itemHeard } from './support/listener'
import {
  relaunch,
  button,
  choose,
  hear,
  openFromMenu,
  text,
} from './support/page'
import { playToEnd } from './support/session'

const evening = '2027-03-01T23:28:00Z'

test('a first session starts with one tap, teaches before it asks, and ends on a summary', async () => {
  const page = await openApp({ now: evening })
  await text(page, '10 questions · about 3 min').waitFor()
  let item = await pressAndHear(page, 'Start')

  const taught = new Set()
  const asked = []
  let repeats = 0
  for (;;) {
    let next = 'Next'
    if (await page.getByTestId('lesson').isVisible()) {
      taught.add(item.id)
      next = 'Got it'
    } else if (await text(page, 'Once more, not scored').isVisible()) {
      expect(item.id).toBe(asked[0])
      repeats += 1
      await pickOption(page, item)
    } else {
      expect(taught).toContain(item.id)
      await pickOption(page, item, asked.push(item.id) > 1)
    }
    if (asked.length === 10) break
    item = await pressAndHear(page, next)
  }
  expect(repeats).toBe(1)
  await button(page, 'Next').click()

  for (const shown of ['9 / 10', '0 → 1', 'Misses', 'New today', 'Tomorrow'])
    await text(page, shown).waitFor()
  await button(page, 'Home').click()
  await text(page, 'Done for today').waitFor()
  await button(page, 'One more round').click()
  await playToEnd(page)
  await text(page, '1-day streak').waitFor()
})

test('a killed app resumes at the same question, and counts nothing twice', async () => {
  const page = await openApp({ now: evening })
  let item = await pressAndHear(page, 'Start')
  while (await page.getByTestId('lesson').isVisible())
    item = await pressAndHear(page, 'Got it')
  await pickOption(page, item)
  item = await pressAndHear(page, 'Next')
  const before = await page.getByTestId('option').allInnerTexts()

  await relaunch(page)
  await text(page, '1 of 10 answered').waitFor()
  expect((await pressAndHear(page, 'Continue')).id).toBe(item.id)
  expect(await page.getByTestId('option').allInnerTexts()).toEqual(before)
  await playToEnd(page)
  await text(page, /^\d+ \/ 10$/).waitFor()
})

test('a session works by keyboard alone', async () => {
  const page = await openApp()
  const [first] = await hear(page, () => page.keyboard.press('Enter'))
  await page.getByTestId('lesson').waitFor()
  const [again] = await hear(page, () => page.keyboard.press('Space'))
  expect(itemHeard(again).id).toBe(itemHeard(first).id)

  await expect
    .poll(
      async () => {
        for (const key of ['1', 'Enter']) {
          if (await text(page, 'Tomorrow').isVisible()) return true
          await page.keyboard.press(key)
        }
      },
      { timeout: 120_000, interval: 100 }
    )
    .toBe(true)
})

test('Home moves on at midnight, and a lapsed streak shows 0', async () => {
  const page = await openApp({ now: evening })
  await button(page, 'Start').click()
  await playToEnd(page)
  await button(page, 'Home').click()
  await text(page, 'Done for today').waitFor()
  const word = await page.getByTestId('word-of-the-day').innerText()

  await page.clock.setSystemTime('2027-03-02T00:00:01Z')
  await text(page, 'Today’s practice').waitFor()
  await text(page, '1-day streak').waitFor()
  await expect
    .poll(() => page.getByTestId('word-of-the-day').innerText())
    .not.toBe(word)

  await page.clock.setSystemTime('2027-03-03T08:00:00Z')
  await text(page, '0-day streak').waitFor()
})

test('a month away gives a session of the usual length', async () => {
  const stored = buildHistory({
    attempts: 1000,
    now: Date.parse('2027-02-01'),
    seed: 1,
  })
  const page = await openApp({ now: evening, stored })
  await text(page, /^10 questions/).waitFor()
  await button(page, 'Start').click()
  expect(await page.getByTestId('position').innerText()).toBe('1 / 10')
})

test('the starting point, the length and the categories shape the session', async () => {
  const page = await openApp()
  await button(page, 'Start').click()
  await button(page, 'Leave the quiz').click()
  await button(page, 'Continue').waitFor()
  await choose(page, 'Experienced')
  await button(page, 'Start').waitFor()

  await openFromMenu(page, 'Settings')
  await choose(page, '20')
  for (const name of [
    'Kana',
    'Time',
    'Vocabulary',
    'Conversation',
    'Station Info',
    'Numbers',
  ]) {
    await page.getByRole('checkbox', { name }).click()
  }
  await button(page, 'Back').click()
  await text(page, /^20 questions/).waitFor()
  expect((await pressAndHear(page, 'Start')).category).toBe('number')
})
