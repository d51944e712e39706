import { atom } from 'jotai/vanilla'
import type { Playthrough } from '@modules/saves'
import { canLookBack, earlierPages, viewPage } from '@modules/story'
import type { EarlierPage, Page } from '@modules/story'
import { keepLiveAtom } from './live'
import { storyAtom, timestamp } from './services'
import { settingsAtom } from './settings'
import { markViewShownAtom } from './settling'

export interface ReaderPage extends Page {
  /** New each time a page opens, even on the same scene. Actions on a page take it. */
  key: number
  /** What the choice that led here changed, or an empty string. */
  changeLine: string
  /** The paragraph to open at. */
  startParagraph: number
  canLookBack: boolean
}

/** The playthrough that Reader and Stats show: the live one, or an ended save being viewed. */
export const playthroughAtom = atom<Playthrough | null>(null)
export const pageKeyAtom = atom(0)

const showLockedAtom = atom((get) => get(settingsAtom).showLocked)

export const pageAtom = atom((get): ReaderPage | null => {
  const playthrough = get(playthroughAtom)
  if (!playthrough) return null
  const page = viewPage(get(storyAtom), playthrough, get(showLockedAtom))
  const { paragraph = 0 } = playthrough
  return {
    ...page,
    key: get(pageKeyAtom),
    changeLine: playthrough.changeLine ?? '',
    // An update can shorten the scene.
    startParagraph: Math.max(0, Math.min(paragraph, page.paragraphs.length - 1)),
    canLookBack: canLookBack(playthrough),
  }
})

/** Replays the chapter, so read it only while the reader is looking back. */
export const earlierPagesAtom = atom((get): EarlierPage[] => {
  const playthrough = get(playthroughAtom)
  return playthrough ? earlierPages(get(storyAtom), playthrough) : []
})

export const showAtom = atom(null, (_get, set, playthrough: Playthrough | null): void => {
  set(playthroughAtom, playthrough)
  set(pageKeyAtom, (key) => key + 1)
  set(markViewShownAtom)
})

/** Shows a playthrough at once, and makes it the autosave in the background. */
export const playAtom = atom(null, (get, set, from: Playthrough): void => {
  const playthrough: Playthrough = { ...from, slot: 'auto', slotLabel: '', savedAt: timestamp(get) }
  set(keepLiveAtom, playthrough)
  set(showAtom, playthrough)
})
