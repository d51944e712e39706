import { useDeferredValue } from 'react'

/**
 * Returns false in a component's initial render, and true from a low-priority render that follows.
 * Gate off-screen content on it, so that the visible content is laid out and displayed first.
 */
export function useDeferredMount(): boolean {
  return useDeferredValue(true, false)
}
