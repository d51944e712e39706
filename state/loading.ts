import { atom } from 'jotai/vanilla'
import type { Slot } from '@modules/saves'
import { exclusiveAction } from './exclusive'
import { NOT_DONE, type Outcome } from './outcome'
import { playAtom, showAtom } from './page'
import { currentEntryAtom, recordSavedEndingsAtom } from './saveList'
import { mayReplaceAutosaveAtom } from './unsaved'

/** Opens a save. An unfinished one becomes the autosave; an ended one is only shown. */
export const loadAtom = exclusiveAction(async (_get, set, slot: Slot): Promise<Outcome> => {
  const entry = await set(currentEntryAtom, slot)
  if (entry.state === 'empty') return NOT_DONE
  if (entry.state !== 'ready') return { done: false, notice: entry.state }
  if (entry.playthrough.status === 'ended') {
    // The slot may have been unreadable when the saves were listed.
    set(recordSavedEndingsAtom)
    set(showAtom, entry.playthrough)
    return { done: true }
  }

  const consent = slot === 'auto' ? { done: true } : await set(mayReplaceAutosaveAtom, 'load', slot)
  if (!consent.done) return consent
  set(playAtom, entry.playthrough)
  return entry.restarted ? { done: true, notice: 'storyUpdated' } : consent
})

export const continueAtom = atom(null, (_get, set): Promise<Outcome> => set(loadAtom, 'auto'))
