import type { Getter } from 'jotai/vanilla'
import { servicesAtom } from './services'

/** How long something new under the reader's finger ignores the second half of a double tap. */
export const SETTLE_MS = 350

export function isSettling(get: Getter, shownAt: number): boolean {
  // The phone's clock can be set back, which must not freeze the page.
  return Math.abs(get(servicesAtom).clock.now() - shownAt) < SETTLE_MS
}
