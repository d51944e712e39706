import { expect } from '@playwright/test'
import { test, type App } from './app'
import { best, routeTo, textOf } from './book'

/** The first paragraph with any text below the header. */
const topParagraph = (app: App) =>
  app.paragraphs.evaluateAll((paragraphs) =>
    paragraphs.findIndex((paragraph) => {
      const { top } = paragraph.closest('[data-testid=page]')!.getBoundingClientRect()
      return paragraph.getBoundingClientRect().bottom > top + 1
    })
  )

async function readPartWay(app: App) {
  const route = routeTo()
  const longest = best(
    route.slice(1, -1).filter(({ page }) => !page.opensChapter),
    (stop) => textOf(stop).join().length
  )
  const paragraph = Math.ceil(longest.page.paragraphs.length / 3)
  await app.resume({ saves: { auto: longest.save } })
  await app.paragraphs.nth(paragraph).evaluate((element) => element.scrollIntoView())
  await expect.poll(() => app.file('auto.json')).toContain(`"paragraph":${paragraph}`)
  return {
    onward: route.slice(route.indexOf(longest)),
    expectSamePlace: () => expect.poll(() => topParagraph(app)).toBe(paragraph),
  }
}

test('Continue reopens at the paragraph where the reader stopped', async ({ app, page }) => {
  const { expectSamePlace } = await readPartWay(app)
  await app.tap('Menu', 'Home', /^Continue/)
  await expectSamePlace()
  await page.reload()
  await app.tap(/^Continue/)
  await expectSamePlace()
})

test('the paragraph stays in view through other screens and any reflow', async ({ app, page }) => {
  const { expectSamePlace } = await readPartWay(app)
  await app.tap('Stats', 'Close')
  await expectSamePlace()
  await app.tap('Menu', 'Look Back', 'Close')
  await expectSamePlace()
  for (const change of ['Increase text size', 'Increase line spacing', 'Decrease text size']) {
    await app.tap('Menu', 'Settings', change, change, change, 'Back')
    await expectSamePlace()
  }
  await app.tap('Menu', 'Settings')
  await app.selectOption('Dyslexia-friendly')
  await app.tap('Back')
  await expectSamePlace()
  await page.setViewportSize({ width: 800, height: 390 })
  await expectSamePlace()
})

test('the next page opens at its top', async ({ app, page }) => {
  const { onward } = await readPartWay(app)
  await app.play(onward.slice(0, 2))
  await expect(page.getByTestId('page')).toHaveJSProperty('scrollTop', 0)
})
