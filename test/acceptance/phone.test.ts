import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo, BackHandler, Dimensions, Modal } from 'react-native'
import { button, launchAndPlay, press, saveTo, settle, take, tap } from './app'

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
