import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'
import type { Haptics } from '@modules/saves'

export const deviceHaptics: Haptics = {
  tap() {
    // On Android an impact needs the vibration permission, and the system's own feedback does not.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : impactAsync(ImpactFeedbackStyle.Light)
    // A device that cannot tap is no reason to interrupt the reader.
    feedback.catch(() => undefined)
  },
}
