import { screen } from '@testing-library/react-native'
import { button, launch, launchAndPlay, pick, take, tap, toggle } from './app'

test('Next waits for a choice, unless there is only one', async () => {
  const app = await launchAndPlay()
  expect(button('Next')).toBeDisabled()
  await pick('Leave.')
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Leave.')
  await tap('Next')
  expect(app.haptics.taps).toBe(2)
  await tap('Next')
  expect(screen.getByText('Chapter 2')).toBeVisible()
})

test('with confirming off, choices are buttons that turn the page', async () => {
  await launchAndPlay()
  await tap('Menu', 'Settings')
  await toggle('Confirm before choosing')
  await tap('Back', 'Leave.')
  expect(screen.getByText('This is street.')).toBeVisible()
  expect(button('Next')).toBeNull()
})

test('one line says what a choice really changed', async () => {
  await launchAndPlay('Eat.')
  expect(screen.getByText('Food +5 · Gained: railroad flare')).toBeVisible()
})

test('Stats follows the playthrough, and shows any kind of stat only once it is met', async () => {
  await launchAndPlay()
  await tap('Stats')
  expect(screen.getByText('You are hungry.')).toBeVisible()
  expect(screen.queryByText(/Verna|Jar/)).toBeNull()
  await tap('Close')
  await take('Eat.')
  await tap('Stats')
  expect(screen.getByText('You have eaten.')).toBeVisible()
  expect(screen.getByTestId('stat-jar')).toHaveTextContent('Jar$1,200')
  expect(screen.getByTestId('stat-verna')).toHaveTextContent('Verna−15Keeps the pot.')
  expect(screen.getByTestId('stat-yard')).toHaveTextContent('Yard+5')
})

test('looking back shows this chapter’s pages and choices, after a relaunch too', async () => {
  const app = await launchAndPlay('Eat.', 'Walk.', 'Cross.', 'Wait.')
  await app.relaunch()
  await tap('Continue', 'Menu', 'Look Back')
  expect(screen.getByTestId('page')).toHaveTextContent(/Food −30.*This is corner\.You choseWait\.$/)
  await tap('Earlier')
  expect(screen.getByTestId('page')).toHaveTextContent(/This is bridge\.You choseCross\.$/)
  expect(button('Earlier')).toBeDisabled()
  await tap('Later', 'Read On')
  expect(screen.getByText('This is doorway.')).toBeVisible()
})

test('the count of endings survives deleting the save', async () => {
  const app = await launchAndPlay('Eat.', 'Walk.', 'Cross.', 'Board.')
  expect(screen.getByText('1 of 2 endings found')).toBeVisible()
  await tap('Home', 'Saves', 'Options for Autosave', 'Delete', 'Delete')
  expect(await app.stored('auto')).toBeUndefined()
  await app.relaunch()
  expect(screen.getByText('1 of 2 endings found')).toBeVisible()
})

test('the sample in Settings changes at once, and each range has an end', async () => {
  await launch()
  await tap('Settings', 'Decrease text size', 'Decrease text size')
  await tap(...Array(5).fill('Increase line spacing'))
  await pick('Sepia')
  expect(screen.getByText(/^Three raps/)).toHaveStyle({
    fontSize: 14,
    lineHeight: 28,
    color: '#33281c',
  })
  expect(button('Decrease text size')).toBeDisabled()
  expect(button('Increase line spacing')).toBeDisabled()
})

test('Character Setup leads to the content warnings and the crisis line', async () => {
  await launch()
  await tap('New Game', 'Read the content warnings')
  expect(screen.getByText(/violence, addiction and references to self-harm/)).toBeVisible()
  expect(screen.getByText(/call or text 988/)).toBeVisible()
})
