import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import * as state from '..'
import { launch } from '../../test/saves/launch'

// The app wrote these files, and readers hold others like them. If a test here fails, change the
// code and never the files.
const FOLDER = join(__dirname, '../../test/fixtures/format-1')

const launchOnFixtures = () =>
  launch(
    new Map(readdirSync(FOLDER).map((name) => [name, readFileSync(join(FOLDER, name), 'utf8')]))
  )

it('continues the autosave at its paragraph, looks back, and restarts its chapter', async () => {
  const { answering, get, page, shown } = await launchOnFixtures()
  await answering([], state.continueAtom)
  expect(shown()).toMatchObject({
    name: 'Rook',
    gender: 'nonbinary',
    orientation: 'bi',
    stats: { food: 40, left_camp: true },
    inventory: ['flare'],
    history: ['leave', 'descend', 'wait', 'climb'],
  })
  expect(page()).toMatchObject({ sceneId: 'stairs', startParagraph: 2 })
  expect(get(state.earlierPagesAtom)).toHaveLength(2)
  await answering(['confirm'], state.restartChapterAtom)
  expect(shown()).toMatchObject({ sceneId: 'cellar', stats: { food: 55 } })
})

it('shows a renamed, ended save', async () => {
  const { answering, shown } = await launchOnFixtures()
  await answering([], state.loadAtom, 'm1')
  expect(shown()).toMatchObject({
    name: 'Zoë O’Brien',
    slotLabel: 'First ending',
    endingTitle: 'Dawn',
  })
})

it('plays on from a save that has been through a story update and has no position', async () => {
  const { answering, play, shown } = await launchOnFixtures()
  await answering(['confirm'], state.loadAtom, 'm5')
  await play('descend')
  expect(shown()).toMatchObject({ name: '小明', sceneId: 'cellar', stats: { food: 65 } })
})

it('reads the settings, the endings found and the crash reports', async () => {
  const { get, services } = await launchOnFixtures()
  expect(get(state.settingsAtom)).toEqual({
    font: 'dyslexic',
    textSize: 22,
    theme: 'sepia',
    lineSpacing: 1.7,
    showLocked: false,
    confirmChoice: false,
    crashReports: true,
  })
  expect(get(state.endingsFoundAtom)).toEqual({ found: 1, total: 2 })
  expect(await services.crashes.read()).toMatchObject({ value: [{ message: 'A test crash' }] })
})
