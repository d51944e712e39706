import { test as base, expect, type Locator, type Page } from '@playwright/test'
import { storageKey } from '../../dev/browserFiles'
import { diskOf, READER, textOf, type Device, type Stop } from './book'

/** Simulated time between taps. It must exceed the app's double-tap window. */
export const TAP_INTERVAL_MS = 5000

export function createAppDriver(page: Page, advanceClock: () => Promise<void>) {
  async function tapControl(control: Locator) {
    await control.waitFor()
    await advanceClock()
    await control.click()
  }

  const app = {
    page,
    paragraphs: page.getByTestId('paragraph').filter({ visible: true }),
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    file: (name: string) => page.evaluate((key) => localStorage.getItem(key), storageKey(name)),

    /** Replaces the contents of localStorage with the files of `device`, without launching the app. */
    async seedStorage(device: Device) {
      const entries = [...(await diskOf(device))].map(([name, text]) => [storageKey(name), text])
      // The same storage with no app running, which could write over the new files.
      await page.goto('/metadata.json')
      await page.evaluate((files) => {
        localStorage.clear()
        for (const [key, text] of files) localStorage[key] = text
      }, entries)
    },

    failStorageWrites: () =>
      page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('The disk is full.')
        }
      }),

    async open(device: Device = {}) {
      await app.seedStorage(device)
      await page.goto('/')
      await expect(app.button('New Game')).toBeVisible()
    },

    /** Moves the clock on, so that the next tap is not taken for half of a double tap. */
    pause: advanceClock,

    /** Presses buttons in turn. Of two with one name, the later is in a dialog and so in front. */
    async tap(...names: (string | RegExp)[]) {
      for (const name of names) {
        await tapControl(app.button(name).last())
      }
    },

    async selectOption(name: string) {
      await tapControl(page.getByRole('radio', { name }))
    },

    async begin() {
      await app.tap('New Game')
      await page.getByRole('textbox', { name: 'Name' }).fill(READER.name)
      await app.tap('Begin')
    },

    async resume(device: Device) {
      await app.open(device)
      await app.tap(/^Continue/)
    },

    expectPage: (stop: Stop) => expect(app.paragraphs).toHaveText(textOf(stop)),

    async selectChoice({ taken }: Stop) {
      await tapControl(page.getByRole('radio').nth(taken))
    },

    /** Checks each page's text and takes the route's choice, stopping on the last page. */
    async play(route: Stop[]) {
      for (const stop of route.slice(0, -1)) {
        await app.expectPage(stop)
        await app.selectChoice(stop)
        await app.button('Next').click()
      }
      await app.expectPage(route.at(-1)!)
    },
  }
  return app
}

export type App = ReturnType<typeof createAppDriver>

export const test = base.extend<{ app: App }>({
  async app({ page }, provide) {
    const errors: Error[] = []
    page.on('pageerror', (error) => errors.push(error))
    await page.clock.install()
    let clockOffsetMs = 0
    function advanceClock() {
      clockOffsetMs += TAP_INTERVAL_MS
      return page.clock.setSystemTime(Date.now() + clockOffsetMs)
    }
    await provide(createAppDriver(page, advanceClock))
    expect(errors).toEqual([])
  },
})
