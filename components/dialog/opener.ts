import type { RefObject } from 'react'
import type { View } from 'react-native'
import { getScreenStart, moveFocus } from '@hooks/focus'

let lastPressed: RefObject<View | null> = { current: null }

/** A phone cannot say where its screen reader is, so controls report being pressed. */
export function rememberOpener(control: RefObject<View | null>): void {
  lastPressed = control
}

/**
 * Call as a dialog opens. The function returned gives focus back to the control that opened it, or
 * to the screen's start if that control has unmounted or a new page has opened since.
 */
export function borrowFocus(): () => void {
  const opener = lastPressed
  const initialScreenStart = getScreenStart()
  return () => {
    const isSamePage = getScreenStart() === initialScreenStart
    moveFocus(isSamePage && opener.current ? opener : getScreenStart())
  }
}
