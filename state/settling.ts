import { atom, type Getter } from 'jotai/vanilla'
import { servicesAtom } from './services'

/** How long something new under the reader's finger ignores the second half of a double tap. */
export const SETTLE_MS = 350

const viewShownAtAtom = atom(-Infinity)

/** Starts the `SETTLE_MS` interval. Set it when a page, screen or dialog appears or is uncovered. */
export const markViewShownAtom = atom(null, (get, set): void => {
  set(viewShownAtAtom, get(servicesAtom).clock.now())
})

export function isSettling(get: Getter): boolean {
  // The phone's clock can be set back, which must not freeze the page.
  return Math.abs(get(servicesAtom).clock.now() - get(viewShownAtAtom)) < SETTLE_MS
}
