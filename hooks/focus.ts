import { AccessibilityInfo, Platform, type Text, type View } from 'react-native'

/** A phone's screen reader ignores a view that is not laid out yet, or is still sliding in. */
const SETTLE_MS = 350

export interface FocusTarget {
  current: View | Text | null
}

let screenStart: FocusTarget = { current: null }
let pending: ReturnType<typeof setTimeout> | undefined

/** Moves the screen reader, or a browser's keyboard, to a view. Returns a way to call it off. */
export function moveFocus(target: FocusTarget): () => void {
  if (Platform.OS === 'web') {
    const element = target.current as unknown as HTMLElement | null
    element?.focus({ preventScroll: true })
    return () => {}
  }
  clearTimeout(pending)
  const timer = setTimeout(() => {
    if (target.current) AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus')
  }, SETTLE_MS)
  pending = timer
  return () => clearTimeout(timer)
}

/** Like `moveFocus`, and records `target` as the start of the focused screen or page. */
export function focusScreenStart(target: FocusTarget): () => void {
  screenStart = target
  return moveFocus(target)
}

/** The fallback focus target for when the focused control unmounts. */
export function getScreenStart(): FocusTarget {
  return screenStart
}
