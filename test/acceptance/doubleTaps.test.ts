import { screen } from '@testing-library/react-native'
import { launchAndPlay, saveTo, take, tap } from './app'

test.each([
  [['Menu'], 'Restart Chapter', 'Restart'],
  [['Menu', 'Home', 'Saves', 'Options for Slot 1'], 'Delete', 'Delete'],
  [['Menu', 'Home', 'Saves'], /^Slot 1/, 'Load Without Saving'],
  [['Menu'], 'Close', 'Next'],
  [['Menu', 'Look Back'], 'Read On', 'Next'],
])('after %j, a double tap on %s that lands on %s changes nothing', async (path, first, second) => {
  const app = await launchAndPlay()
  await saveTo(1)
  await take('Eat.')
  await tap(...path)
  const before = new Map(app.disk)
  app.clock.time += app.clock.step
  app.clock.step = 0
  await tap(first, second)
  expect(app.disk).toEqual(before)
  expect(screen.getByRole('button', { name: second })).toBeEnabled()
})
