import type { KeyboardEvent } from 'react'
import { Platform } from 'react-native'

const ARROW_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
}

function controlFor(key: string, focused: HTMLElement): HTMLElement | undefined {
  if (key === ' ') return focused
  const group = focused.closest('[role=radiogroup]')
  if (!group || !(key in ARROW_STEPS)) return undefined
  const radios = Array.from(
    group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])')
  )
  return radios.at((radios.indexOf(focused) + ARROW_STEPS[key]) % radios.length)
}

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const control = controlFor(event.key, event.currentTarget)
  if (!control) return
  event.preventDefault()
  control.focus()
  control.click()
}

/** Space and the arrow keys, which a browser gives only to its own radios and switches. */
export const checkableKeys: object = Platform.OS === 'web' ? { onKeyDown } : {}
