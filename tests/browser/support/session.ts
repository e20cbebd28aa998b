import type { Page } from 'playwright-core'
import { button } from './page'

/** Goes through the quiz on screen with the first option or no answer, up to Results. */
export async function playToEnd(page: Page): Promise<void> {
  const goOn = button(page, /^(Next|Got it)$/)
  const dontKnow = button(page, 'I don’t know')
  const home = button(page, 'Home')
  for (;;) {
    await goOn.or(dontKnow).or(home).waitFor()
    if (await home.isVisible()) return
    const option = page.getByTestId('option').first()
    if (await goOn.isVisible()) await goOn.click()
    else await ((await option.isVisible()) ? option : dontKnow).click()
  }
}
