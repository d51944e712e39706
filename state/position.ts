import { atom } from 'jotai/vanilla'
import type { Playthrough } from '@modules/saves'
import { keepLiveAtom, liveAtom } from './live'
import { pageKeyAtom, playthroughAtom } from './page'

/** `playthroughAtom` with the reading position, kept apart so that scrolling redraws nothing. */
export const bookmarkedAtom = atom((get): Playthrough | null => {
  const shown = get(playthroughAtom)
  return shown?.status === 'active' ? get(liveAtom) : shown
})

/** Remembers the paragraph at the top of the screen. Each change is a write: set it at rest. */
export const markParagraphAtom = atom(
  null,
  (get, set, pageKey: number, paragraph: number): void => {
    const playthrough = get(bookmarkedAtom)
    if (pageKey !== get(pageKeyAtom) || playthrough?.status !== 'active') return
    if (paragraph !== (playthrough.paragraph ?? 0)) set(keepLiveAtom, { ...playthrough, paragraph })
  }
)
