import { fireEvent, screen } from '@testing-library/react-native'
import { Modal } from 'react-native'
import { button, launch, launchAndPlay, pick, press, saveTo, slot, take, tap, toggle } from './app'

afterEach(() => jest.restoreAllMocks())

test('1. Fresh install, no data', async () => {
  await launch()
  expect(button('Continue')).toBeNull()
  await tap('Saves')
  expect(screen.getAllByText('Empty slot')).toHaveLength(5)
  expect(screen.queryByText('Autosave')).toBeNull()
})

test('2. Character Setup', async () => {
  await launch()
  await tap('New Game', 'Begin')
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name to begin.')

  fireEvent.changeText(screen.getByLabelText('Name'), 'Rook')
  await pick('Female')
  expect(screen.getByText('Pronouns: she/her/her')).toBeVisible()
  await pick('Nonbinary')
  await tap('Begin')
  expect(screen.getByText('Rook is up. They eat first, so feed them.')).toBeVisible()
})

test('3. Choice effects', async () => {
  await launchAndPlay()
  await tap('Stats')
  expect(screen.getByTestId('stat-food')).toHaveTextContent('Food95')
  await tap('Close')
  await take('Eat.')
  await tap('Stats')
  expect(screen.getByTestId('stat-food')).toHaveTextContent('Food100')
})

test('4. Hidden locked choice', async () => {
  async function toggleShowLocked() {
    await tap('Menu', 'Settings')
    await toggle('Show locked choices')
    await tap('Back')
  }
  await launchAndPlay()
  await toggleShowLocked()
  expect(screen.getAllByRole('radio')).toHaveLength(2)
  expect(screen.queryByText('Call the Yard.')).toBeNull()
  await toggleShowLocked()
  const locked = screen.getByRole('radio', { name: 'Call the Yard.' })
  expect(locked).toBeDisabled()
  expect(locked).toHaveTextContent(/They owe you nothing\./)
})

test('5. Resume after restart', async () => {
  const app = await launchAndPlay('Eat.', 'Walk.', 'Cross.')
  await app.relaunch()
  await tap('Continue')
  expect(screen.getByText('This is corner.')).toBeVisible()
  expect((await app.stored('auto'))?.history).toEqual(['eat', 'walk', 'cross'])
})

test('6. Overwrite prompt', async () => {
  const app = await launchAndPlay()
  await saveTo(1)
  expect(screen.getByRole('alert')).toHaveTextContent('Saved')
  const first = (await app.stored('m1'))!

  await saveTo(1)
  expect(screen.getByText('Overwrite this save?')).toBeVisible()
  expect(await app.stored('m1')).toEqual(first)
  await tap('Overwrite')
  expect(Date.parse((await app.stored('m1'))!.savedAt)).toBeGreaterThan(Date.parse(first.savedAt))
  expect(screen.getByRole('alert')).toHaveTextContent('Save replaced')
})

test('7. Delete a save', async () => {
  const app = await launchAndPlay()
  await saveTo(1)
  await tap('Menu', 'Home', 'Saves')
  await press(slot('m1').getByText('Rook · Notice'), 'longPress')
  await tap('Delete')
  expect(screen.getByText('Delete this save?')).toBeVisible()
  expect(await app.stored('m1')).toBeDefined()
  await tap('Delete')
  expect(slot('m1').getByText('Empty slot')).toBeVisible()
  expect(await app.stored('m1')).toBeUndefined()
})

test('8. Font change', async () => {
  const app = await launchAndPlay()
  expect(screen.getByText(/^Rook is up/)).toHaveStyle({ fontFamily: 'Georgia' })
  await tap('Menu', 'Settings')
  await pick('Dyslexia-friendly')
  await tap('Back')
  expect(screen.getByText(/^Rook is up/)).toHaveStyle({ fontFamily: 'OpenDyslexic' })
  await app.relaunch()
  await tap('Continue')
  expect(screen.getByText(/^Rook is up/)).toHaveStyle({ fontFamily: 'OpenDyslexic' })
  expect(screen.getByText('cold')).toHaveStyle({ fontFamily: 'OpenDyslexic-Italic' })
})

test('9. Ending', async () => {
  await launchAndPlay('Eat.', 'Walk.', 'Cross.', 'Board.')
  expect(screen.getByText('End')).toBeVisible()
  expect(screen.getByRole('heading', { name: 'Quitclaim' })).toBeVisible()
  await tap('Home')
  expect(button('Continue')).toBeNull()
  await tap('Saves')
  expect(slot('auto').getByText(/^Ended: Quitclaim/)).toBeVisible()
})

test('10. Corrupt save', async () => {
  await launch(new Map([['m2.json', '{ not json']]))
  await tap('Saves')
  expect(screen.getAllByText('Empty slot')).toHaveLength(4)
  await press(slot('m2').getByText('Damaged'))
  expect(button('Delete')).toBeVisible()
  expect(button('Rename')).toBeNull()
})

test('11. Offline use', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode'))
  const errors = jest.spyOn(console, 'error')
  const app = await launchAndPlay()
  for (const text of ['Eat.', 'Walk.', 'Cross.', ...Array(4).fill(['Wait.', 'Return.']).flat()]) {
    await take(text)
    expect(screen.queryByRole('alert')).toBeNull()
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull()
  }
  expect((await app.stored('auto'))?.history).toHaveLength(11)
  expect(fetch).not.toHaveBeenCalled()
  expect(errors).not.toHaveBeenCalled()
})

test('12. Restart Chapter', async () => {
  const app = await launchAndPlay('Eat.', 'Walk.')
  const atStart = (await app.stored('auto'))!.stats
  await take('Cross.', 'Wait.')
  expect((await app.stored('auto'))!.stats).toMatchObject({ food: 70, nerve: 35 })

  await tap('Menu', 'Restart Chapter', 'Restart')
  expect(screen.getByText('This is bridge.')).toBeVisible()
  expect((await app.stored('auto'))!.stats).toEqual(atStart)
  await tap('Stats')
  expect(screen.getByTestId('stat-food')).toHaveTextContent('Food100')
  expect(screen.getByTestId('stat-nerve')).toHaveAccessibilityValue({ now: 30 })
  expect(screen.getByText('Railroad flare')).toBeVisible()
})
