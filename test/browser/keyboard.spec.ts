import { expect, type Locator } from '@playwright/test'
import { test, type App } from './app'
import { best, READER, routeTo } from './book'

const hasFocus = (target: Locator) =>
  target.evaluate((element) => element.contains(document.activeElement))

async function tabTo(app: App, target: Locator, key?: string) {
  for (let presses = 0; presses < 40 && !(await hasFocus(target)); presses++)
    await app.page.keyboard.press('Tab')
  await expect(target).toBeFocused()
  await app.pause()
  if (key) await app.page.keyboard.press(key)
}

test('the keyboard alone plays from Home to an ending', async ({ app, page }) => {
  await app.open()
  await tabTo(app, app.button('New Game'), 'Enter')
  await tabTo(app, page.getByRole('textbox'))
  await page.keyboard.type(READER.name)
  await tabTo(app, app.button('Begin'), 'Enter')

  for (const stop of routeTo('Quitclaim')) {
    await app.expectPage(stop)
    await expect(page.getByTestId('page').locator('[dir=auto]').first()).toBeFocused()
    if (stop.taken < 0) break
    await tabTo(app, page.getByRole('radio').nth(stop.taken), 'Space')
    await tabTo(app, app.button('Next'), 'Enter')
  }
  await tabTo(app, app.button('Home'), 'Enter')
  await expect(page.getByRole('heading', { name: 'Ground Rent' })).toBeFocused()
})

test('arrow keys move among the open choices', async ({ app, page }) => {
  const { save } = best(
    routeTo(),
    (stop) => stop.page.choices.filter(({ enabled }) => enabled).length
  )
  const open = page.getByRole('radio', { disabled: false })
  await app.resume({ saves: { auto: save } })
  await tabTo(app, open.first(), 'ArrowDown')
  await expect(open.nth(1)).toBeChecked()
  await page.keyboard.press('ArrowUp')
  await page.keyboard.press('ArrowUp')
  await expect(open.last()).toBeChecked()
  await expect(open.last()).toBeFocused()
})

test('a dialog holds focus, and Escape gives it back', async ({ app, page }) => {
  await app.resume({ saves: { auto: routeTo()[1].save } })
  await tabTo(app, app.button('Menu'), 'Enter')
  await tabTo(app, app.button('Save to Slot'), 'Enter')
  const dialog = page.getByRole('dialog', { name: 'Save to Slot' })
  await expect(dialog.getByRole('heading')).toBeFocused()
  for (const key of [...Array(10).fill('Tab'), ...Array(10).fill('Shift+Tab')]) {
    await page.keyboard.press(key)
    expect(await hasFocus(dialog)).toBe(true)
  }
  await page.keyboard.press('Escape')
  await expect(app.button('Menu')).toBeFocused()

  await app.pause()
  await page.keyboard.press('Enter')
  await tabTo(app, app.button('Settings'), 'Enter')
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeFocused()
})

test('Restart Chapter focuses the start of the new page', async ({ app, page }) => {
  await app.resume({ saves: { auto: routeTo()[1].save } })
  await app.tap('Menu', 'Restart Chapter', 'Restart')
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(page.getByText('Chapter 1')).toBeFocused()
})

test('deleting a save focuses the heading of Saves', async ({ app, page }) => {
  await app.open({ saves: { m1: routeTo()[1].save } })
  await app.tap('Saves', 'Options for Slot 1', 'Delete', 'Delete')
  await expect(page.getByRole('heading', { name: 'Saves' })).toBeFocused()
})

test('Enter on an invalid label keeps focus in the field', async ({ app, page }) => {
  await app.open({ saves: { m1: routeTo()[1].save } })
  await app.tap('Saves', 'Options for Slot 1', 'Rename')
  await page.getByRole('textbox').press('Enter')
  await expect(page.getByText('Enter a label.')).toBeVisible()
  await expect(page.getByRole('textbox')).toBeFocused()
})

test('Enter on an invalid name keeps focus in the field', async ({ app, page }) => {
  await app.open()
  await app.tap('New Game')
  await page.getByRole('textbox').press('Enter')
  await expect(page.getByText('Enter a name to begin.')).toBeVisible()
  await expect(page.getByRole('textbox')).toBeFocused()
})

test('Enter on a valid name moves focus to Gender', async ({ app, page }) => {
  await app.open()
  await app.tap('New Game')
  await page.getByRole('textbox').fill(READER.name)
  await page.keyboard.press('Enter')
  await expect(page.getByRole('heading', { name: 'Gender' })).toBeFocused()
})
