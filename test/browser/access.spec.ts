import { AxeBuilder } from '@axe-core/playwright'
import { expect } from '@playwright/test'
import { THEMES } from '@modules/saves'
import { test } from './app'
import { tour } from './tour'

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

// Otherwise a notice could be measured half faded in.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

for (const theme of THEMES) {
  test(`every screen and dialog meets WCAG 2.2 AA in the ${theme} theme`, async ({ app, page }) => {
    await tour(app, { theme }, async (view) => {
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).analyze()
      const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
      expect.soft(found, view).toEqual([])
    })
  })
}

function layoutFaults() {
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter((one) =>
      one.checkVisibility({ visibilityProperty: true })
    )
  const small = shown('button, input, [role=radio], [role=switch]').filter(
    (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44
  )
  const clipped = shown('[dir=auto]').filter((text) => {
    const box = text.getBoundingClientRect()
    const around = text.parentElement!.getBoundingClientRect()
    const overhang = [
      text.scrollWidth - text.clientWidth,
      -box.left,
      box.right - Math.min(around.right, innerWidth),
      box.bottom - around.bottom,
    ]
    return Math.max(...overhang) > 1
  })
  return [
    ...small.map((one) => `Too small: ${one.textContent}`),
    ...clipped.map((one) => `Clipped: ${one.textContent}`),
  ]
}

for (const settings of [
  { font: 'dyslexic', textSize: 28, lineSpacing: 1.2 },
  { font: 'sans', textSize: 14, lineSpacing: 1.2 },
] as const) {
  test(`nothing clips and targets are 44 points at 320 wide in ${settings.font} ${settings.textSize}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await tour(app, settings, async (view) => {
      expect.soft(await page.evaluate(layoutFaults), view).toEqual([])
    })
  })
}

test('a wide window gets a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 })
  await app.open()
  await app.begin()
  expect(await app.paragraphs.first().boundingBox()).toMatchObject({ x: 212, width: 600 })
})

test('the page is dark before any script has run', async ({ page }) => {
  await page.route('**/*.js', (request) => request.abort())
  await page.goto('/')
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(11, 10, 10)')
})
