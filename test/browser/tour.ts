import type { Settings } from '@modules/saves'
import type { App } from './app'
import { best, lockedCount, routeTo, type Stop } from './book'

const LONGEST_NAME = 'Wolfeschlegelsteinhausen'

/** Visits every screen and dialog, empty, full and in error, and calls `check` on each. */
export async function tour(
  app: App,
  settings: Partial<Settings>,
  check: (view: string) => Promise<void>
) {
  const { page, tap } = app
  const route = routeTo()
  const saveAt = ({ save }: Stop) => ({ ...save, name: LONGEST_NAME })
  const late = saveAt(
    route.findLast(({ save, taken }) => taken >= 0 && save.chapterChoices?.length)!
  )
  const updated = { ...late, storyVersion: 'earlier', sceneId: 'gone' }
  const gone = { sceneId: 'gone', chapterId: 'gone' }

  async function see(view: string, proof: string | RegExp) {
    const shown = page.getByText(proof).filter({ visible: true }).last()
    await shown.evaluate((text) => text.scrollIntoView({ block: 'nearest' }))
    await check(view)
  }

  await app.open({ settings })
  await see('home-empty', /^0 of \d+ endings/)
  await tap('Saves')
  await see('saves-empty', 'Slot 1')
  await tap('Back', 'Settings')
  await see('settings', /^Font$/)
  await tap('Back', 'About')
  await see('about', 'An interactive horror novel')
  await tap('Back', 'New Game')
  await see('setup', 'Who are you?')
  await tap('Begin')
  await see('setup-error', 'Enter a name')
  await page.getByRole('textbox').fill(LONGEST_NAME)
  await tap('Begin')
  await see('reader-opening', 'Chapter 1')
  await tap('Stats')
  await see('stats-empty', /^Factions$/)

  await app.resume({ settings, saves: { auto: saveAt(best(route, lockedCount)) } })
  await app.paragraphs.first().waitFor()
  await app.pause()
  await page.getByRole('radio', { disabled: false }).first().click()
  await see('reader-choices', /^Next$/)

  await app.open({
    settings,
    saves: {
      auto: late,
      m1: { ...saveAt(route.at(-1)!), slotLabel: 'The first time all the way down' },
      m2: saveAt(route[1]),
      m4: { ...updated, ...gone, chapterStart: { ...late.chapterStart, ...gone } },
    },
    files: { 'm3.json': '{' },
  })
  await see('home', 'Continue')
  await tap('Saves')
  await see('saves', 'Damaged')
  await tap('Options for Slot 2')
  await see('dialog-options', 'Rename')
  await tap('Rename', 'Rename')
  await see('dialog-rename', 'Enter a label')
  await tap('Cancel', 'Options for Autosave', 'Delete')
  await see('dialog-delete', 'Delete this save?')
  await tap('Cancel', /^Slot 2/)
  await see('dialog-load', 'Load this save?')
  await tap('Cancel', /^The first time/)
  await see('reader-ending', /^Home$/)
  await app.begin()
  await see('dialog-new-game', 'Start a new game?')
  await tap('Cancel', 'Back', 'Home', /^Continue/, 'Stats')
  await see('stats', LONGEST_NAME)
  await see('stats-people', /^Factions$/)
  await tap('Close', 'Menu')
  await see('dialog-menu', 'Restart Chapter')
  await tap('Look Back')
  await see('look-back', /^You chose$/)
  await tap('Close', 'Menu', 'Restart Chapter')
  await see('dialog-restart', 'Restart this chapter?')
  await tap('Cancel', 'Menu', 'Save to Slot')
  await see('dialog-slots', 'Slot 2')
  await tap(/^Slot 2/)
  await see('dialog-overwrite', 'Overwrite this save?')
  await tap('Overwrite')
  await see('notice-saved', 'Save replaced')

  await app.open({ settings, files: { 'auto.json': '{"format":999}' } })
  await see('home-error', 'Your autosave can’t be opened')
  await app.begin()
  await see('dialog-replace', 'Replace the autosave?')
  await app.failStorageWrites()
  await tap('Replace')
  await see('reader-disk-full', 'Your place isn’t being saved')

  await app.resume({ settings: { ...settings, confirmChoice: false }, saves: { auto: updated } })
  await see('notice-updated', 'The story was updated')

  await app.open({ settings })
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('No ids today.')
    }
  })
  await app.begin()
  await see('crash', 'Something went wrong')
}
