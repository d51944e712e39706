import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Speaks a message on a phone. In a browser, the role of the view that shows it does that. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
