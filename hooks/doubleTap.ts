import { useSetAtom, useStore } from 'jotai'
import { useEffect, useLayoutEffect, useState } from 'react'
import { isSettling, markViewShownAtom, SETTLE_MS } from '@state/index'

/**
 * Starts the double-tap interval when the caller mounts or `viewKey` changes. It runs
 * after the commit, so a slow render does not consume the interval.
 */
export function useMarkViewShown(viewKey?: string | boolean): void {
  const markViewShown = useSetAtom(markViewShownAtom)
  useLayoutEffect(() => markViewShown(), [markViewShown, viewKey])
}

/** Returns a function that calls its `handler` only outside the double-tap interval. */
export function useTapGuard(): (handler: () => void) => void {
  const store = useStore()
  return (handler) => {
    if (!isSettling(store.get)) handler()
  }
}

/** False for `SETTLE_MS` after mount. For native controls, which handle a tap without JavaScript. */
export function useHasSettled(): boolean {
  const [hasSettled, setHasSettled] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setHasSettled(true), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [])
  return hasSettled
}
