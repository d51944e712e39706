import type { RefObject } from 'react'
import type { View } from 'react-native'
import { moveFocus } from '@hooks/focus'

let lastPressed: RefObject<View | null> = { current: null }

/** A phone cannot say where its screen reader is, so controls report being pressed. */
export function rememberOpener(control: RefObject<View | null>): void {
  lastPressed = control
}

/** Call as a dialog opens. The function returned gives focus back to the control that opened it. */
export function borrowFocus(): () => void {
  const opener = lastPressed
  return () => {
    if (opener.current) moveFocus(opener)
  }
}
