import { screen } from '@testing-library/react-native'
import { button, launch, launchAndPlay, saveTo, take, tap, toggle } from './app'

/** The next tap is accepted, and every later one falls in its double-tap interval. */
function freezeClock({ clock }: Awaited<ReturnType<typeof launch>>) {
  clock.time += clock.step
  clock.step = 0
}

test.each([
  [['Menu'], 'Restart Chapter', 'Restart'],
  [['Menu', 'Home', 'Saves', 'Options for Slot 1'], 'Delete', 'Delete'],
  [['Menu', 'Home', 'Saves'], /^Slot 1/, 'Load Without Saving'],
  [['Menu'], 'Save to Slot', /^Slot 2/],
  [['Menu'], 'Restart Chapter', 'Save to Slot First'],
  [['Menu'], 'Restart Chapter', 'Cancel'],
  [[], 'Menu', 'Home'],
  [[], 'Stats', 'Close'],
  [['Menu'], 'Settings', 'Increase text size'],
  [['Menu'], 'Home', 'About'],
  [['Menu'], 'Close', 'Next'],
  [['Menu', 'Look Back'], 'Read On', 'Next'],
])('after %j, a double tap on %s that lands on %s changes nothing', async (path, first, second) => {
  const app = await launchAndPlay()
  await saveTo(1)
  await take('Eat.')
  await tap(...path)
  const before = new Map(app.disk)
  freezeClock(app)
  await tap(first, second)
  expect(app.disk).toEqual(before)
  expect(screen.getByRole('button', { name: second })).toBeEnabled()
})

test('a double tap on About does not opt in to crash reports', async () => {
  freezeClock(await launch())
  await tap('About')
  await toggle('Keep crash reports')
  expect(screen.getByRole('switch')).not.toBeChecked()
})

test('a double tap on Saves does not load a slot', async () => {
  const app = await launchAndPlay()
  await saveTo(1)
  await tap('Menu', 'Home')
  freezeClock(app)
  await tap('Saves', /^Slot 1/)
  expect(button('Options for Slot 1')).toBeVisible()
})

test('a double tap on Rename does not submit the form that it opens', async () => {
  const app = await launchAndPlay()
  await saveTo(1)
  await tap('Menu', 'Home', 'Saves', 'Options for Slot 1')
  freezeClock(app)
  await tap('Rename', 'Rename')
  expect(screen.getByText('Up to 32 characters.')).toBeVisible()
})
