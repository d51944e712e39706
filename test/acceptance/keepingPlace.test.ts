import { fireEvent, screen } from '@testing-library/react-native'
import { begin, button, launchAndPlay, press, saveTo, slot, take, tap, toggle } from './app'
import { SCENES, smallStory } from './story'

afterEach(() => jest.restoreAllMocks())

test('New Game offers to keep unsaved progress in a slot', async () => {
  const app = await launchAndPlay('Eat.')
  await tap('Menu', 'Home')
  await begin('José')
  await tap('Cancel')
  expect(await app.stored('auto')).toMatchObject({ name: 'Rook' })
  await tap('Begin', 'Save to Slot First', /^Slot 3/)
  expect(await app.stored('m3')).toMatchObject({ name: 'Rook', sceneId: 'street' })
  expect(screen.getByText(/^José is up/)).toBeVisible()
})

test('loading a slot asks before it replaces unsaved progress', async () => {
  await launchAndPlay('Eat.')
  await saveTo(1)
  await take('Walk.')
  await tap('Menu', 'Home', 'Saves', /^Slot 1/, 'Load Without Saving')
  expect(screen.getByText('This is street.')).toBeVisible()
})

test('Rename explains a bad label or a failed write, and keeps what was typed', async () => {
  const app = await launchAndPlay()
  await saveTo(1)
  await tap('Menu', 'Home', 'Saves', 'Options for Slot 1', 'Rename', 'Rename')
  expect(screen.getByText('Enter a label.')).toBeVisible()
  fireEvent.changeText(screen.getByLabelText('Label'), ' First time ')
  app.faults.diskFull = true
  await tap('Rename')
  expect(screen.getAllByRole('alert')[0]).toHaveTextContent(/^Couldn’t rename/)
  app.faults.diskFull = false
  await tap('Rename')
  expect(slot('m1').getByText('First time')).toBeVisible()
})

test('a full disk is reported until a write succeeds, and reading goes on', async () => {
  const app = await launchAndPlay()
  app.faults.diskFull = true
  await take('Eat.', 'Walk.')
  expect(screen.getByRole('alert')).toHaveTextContent(/^Your place isn’t being saved/)
  await saveTo(1)
  expect(screen.getByText(/^Couldn’t save to that slot/)).toBeOnTheScreen()
  app.faults.diskFull = false
  await tap('Retry')
  expect(screen.queryByText(/^Your place isn’t being saved/)).toBeNull()
  expect(await app.stored('auto')).toMatchObject({ sceneId: 'bridge' })
})

test('an update that removes the scene resumes at the chapter’s start, with a notice', async () => {
  const app = await launchAndPlay('Eat.', 'Walk.', 'Cross.', 'Wait.')
  await app.relaunch(
    smallStory(
      SCENES.filter(({ id }) => id !== 'doorway'),
      { version: '2' }
    )
  )
  await tap('Continue')
  expect(screen.getByText('This is bridge.')).toBeVisible()
  expect(screen.getByRole('alert')).toHaveTextContent(/^The story was updated/)
})

test('an update that removes the chapter leaves only Delete', async () => {
  const app = await launchAndPlay('Eat.', 'Walk.')
  await saveTo(1)
  await app.relaunch(smallStory(SCENES.slice(0, 2), { version: '2' }))
  expect(button('Continue')).toBeNull()
  await tap('Saves')
  await press(slot('m1').getByText("This save can't continue after the update"))
  expect(button('Delete')).toBeVisible()
  expect(button('Rename')).toBeNull()
})

test.each([
  ['taking a choice', SCENES.filter(({ id }) => id !== 'bridge'), 'street'],
  [
    'drawing a page',
    SCENES.map((one) => (one.id === 'bridge' ? { ...one, paragraphs: ['[/if]'] } : one)),
    'bridge',
  ],
])('a crash while %s keeps the save and a report, and offers Home', async (_, scenes, sceneId) => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const app = await (await launchAndPlay('Eat.')).relaunch(smallStory(scenes))
  await tap('About')
  await toggle('Keep crash reports')
  await tap('Back', 'Continue', 'Next')
  expect(screen.getByText('Something went wrong')).toBeVisible()
  await tap('Home')
  expect(button('Continue')).toBeVisible()
  expect(await app.stored('auto')).toMatchObject({ sceneId })
  expect(await app.crashes.read()).toMatchObject({ value: [{ storyVersion: '1' }] })
})
