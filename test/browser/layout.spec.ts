import { expect, type Locator } from '@playwright/test'
import { test } from './app'
import { routeTo } from './book'

// Otherwise a notice could be measured while it slides in.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

/** A browser has no on-screen keyboard, so the viewport shrinks to the estimated area above one. */
const PHONES = [
  { width: 320, height: 568, heightAboveKeyboard: 295 },
  { width: 750, height: 369, heightAboveKeyboard: 169 },
]

for (const { width, height, heightAboveKeyboard } of PHONES) {
  test.describe(`at ${width} by ${heightAboveKeyboard}`, () => {
    test.use({ viewport: { width, height } })

    test('Character Setup shows the field, its error and Begin', async ({ app, page }) => {
      await app.open()
      await app.tap('New Game', 'Begin')
      await page.setViewportSize({ width, height: heightAboveKeyboard })
      await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 })
      await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 })
      await expect(app.button('Begin')).toBeInViewport({ ratio: 1 })
    })

    test('Rename shows the field and its error', async ({ app, page }) => {
      await app.open({ saves: { m1: routeTo()[1].save } })
      await app.tap('Saves', 'Options for Slot 1', 'Rename')
      await page.setViewportSize({ width, height: heightAboveKeyboard })
      await page.getByRole('textbox').press('Enter')
      await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 })
      await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 })
    })
  })
}

async function getVerticalGap(upper: Locator, lower: Locator) {
  const lowerBox = (await lower.boundingBox())!
  const upperBox = (await upper.boundingBox())!
  return lowerBox.y - (upperBox.y + upperBox.height)
}

test('a notice appears below the header', async ({ app, page }) => {
  const outdatedSave = { ...routeTo()[1].save, storyVersion: 'earlier', sceneId: 'removed' }
  await app.resume({ saves: { auto: outdatedSave } })
  const notice = page.getByRole('alert')
  await expect.poll(() => getVerticalGap(page.getByRole('banner'), notice)).toBeGreaterThan(0)
})

test('a notice appears below the storage warning', async ({ app, page }) => {
  await app.open({ saves: { auto: routeTo()[1].save } })
  await app.failStorageWrites()
  await app.tap(/^Continue/, 'Menu', 'Save to Slot', /^Slot 1/)
  const warning = page.getByText('Your place isn’t being saved')
  const notice = page.getByRole('alert').filter({ hasText: 'Couldn’t save to that slot' })
  await expect.poll(() => getVerticalGap(warning, notice)).toBeGreaterThan(0)
})
