import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Appearance, BackHandler, Dimensions, Modal } from 'react-native'
import { PanGestureHandler } from 'react-native-gesture-handler'
import { button, launch, launchAndPlay, pick, press, saveTo, settle, take, tap } from './app'

type BackListener = Parameters<typeof BackHandler.addEventListener>[1]
const backListeners = new Set<BackListener>()
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  backListeners.add(listener)
  return { remove: () => backListeners.delete(listener) }
})

/** Android gives Back to an open Modal, and otherwise to the latest listener that takes it. */
async function pressBack() {
  const modal = screen.UNSAFE_queryByType(Modal)
  if (modal) return press(modal, 'requestClose')
  act(() => void [...backListeners].reverse().some((listener) => listener()))
  await settle()
}

/** The props of the view that the screen reader was last sent to. */
const focused = () => jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall![0].props

test('Back closes a question unanswered, then each screen in turn', async () => {
  await launchAndPlay('Eat.')
  for (const path of [
    ['Menu'],
    ['Menu', 'Restart Chapter'],
    ['Menu', 'Look Back'],
    ['Menu', 'Settings'],
    ['Stats'],
  ]) {
    await tap(...path)
    await pressBack()
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull()
    expect(screen.getByText('This is street.')).toBeVisible()
  }
  await pressBack()
  expect(button('Continue')).toBeVisible()
})

test('the screen reader starts each page at its top, and a dialog gives it back', async () => {
  await launchAndPlay()
  expect(focused().children).toBe('Chapter 1')
  await take('Leave.')
  expect(focused().children).toEqual(['This is street.'])
  await tap('Menu', 'Home', 'Saves', 'Options for Autosave')
  expect(focused()).toMatchObject({ role: 'heading', children: 'Autosave' })
  await tap('Close')
  expect(focused().accessibilityLabel).toBe('Options for Autosave')
  await press(screen.getByText('Autosave'), 'longPress')
  await tap('Close')
  expect(focused()).toMatchObject({ role: 'button', accessibilityLabel: undefined })
})

test('Restart Chapter moves the screen reader to the new page', async () => {
  await launchAndPlay('Eat.')
  await tap('Menu', 'Restart Chapter', 'Restart')
  expect(focused().children).toBe('Chapter 1')
})

test('deleting a save moves the screen reader to the heading', async () => {
  await launchAndPlay()
  await tap('Menu', 'Home', 'Saves', 'Options for Autosave', 'Delete', 'Delete')
  expect(focused()).toMatchObject({ role: 'heading', children: 'Saves' })
})

test('a successful Retry moves the screen reader to the page', async () => {
  const app = await launchAndPlay()
  app.faults.diskFull = true
  await take('Leave.')
  app.faults.diskFull = false
  await tap('Menu', 'Close', 'Retry')
  expect(focused().children).toEqual(['This is street.'])
})

test('notices are spoken', async () => {
  await launchAndPlay()
  await saveTo(1)
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved')
})

test('text is mounted afresh when the system’s text scale changes', async () => {
  await launchAndPlay('Eat.')
  const before = screen.getByText('This is street.')
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } }))
  expect(screen.getByText('This is street.') === before).toBe(false)
})

test('the back swipe stays enabled with Reduce Motion', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true)
  await launch()
  await tap('About')
  expect(screen.UNSAFE_getAllByType(PanGestureHandler).at(-1)!.props.enabled).toBe(true)
})

test('the native colour scheme follows the theme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')
  await launch()
  expect(setColorScheme).toHaveBeenLastCalledWith('dark')
  await tap('Settings')
  await pick('Sepia')
  expect(setColorScheme).toHaveBeenLastCalledWith('light')
})

describe('when Android recreates the activity', () => {
  test('the stack of screens is restored', async () => {
    const app = await launchAndPlay('Eat.')
    await tap('Stats')
    await app.recreateActivity()
    await tap('Close')
    expect(screen.getByText('This is street.')).toBeVisible()
  })

  test('an open question is cancelled', async () => {
    const app = await launchAndPlay('Eat.')
    await tap('Menu', 'Restart Chapter')
    await app.recreateActivity()
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull()
    await tap('Next')
    expect(screen.getByText('This is bridge.')).toBeVisible()
  })
})
