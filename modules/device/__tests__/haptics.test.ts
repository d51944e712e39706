import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics'
import { Platform } from 'react-native'
import { deviceHaptics } from '../haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}))

beforeEach(() => jest.clearAllMocks())

it('gives a light impact on iOS', () => {
  deviceHaptics.tap()
  expect(impactAsync).toHaveBeenCalledWith('light')
})

it('uses the feedback that needs no permission on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  deviceHaptics.tap()
  platform.restore()
  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key')
  expect(impactAsync).not.toHaveBeenCalled()
})
