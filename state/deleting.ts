import { atom } from 'jotai/vanilla'
import type { Slot } from '@modules/saves'
import { exclusiveAction } from './exclusive'
import { liveAtom } from './live'
import { NOT_DONE, type Outcome } from './outcome'
import { showAtom } from './page'
import { currentEntryAtom, noteStoredAtom } from './saveList'
import { servicesAtom } from './services'
import { consentAtom, findUnsavedAtom } from './unsaved'
import { catchUpAtom, dropWriteAtom, storageAtom } from './writes'

const removeAtom = atom(null, async (get, set, slot: Slot): Promise<Outcome> => {
  try {
    await get(servicesAtom).saves.delete(slot)
  } catch {
    return { done: false, notice: 'deleteFailed' }
  }
  set(noteStoredAtom, { [slot]: { state: 'empty' } })
  if (slot === 'auto') {
    set(dropWriteAtom, 'autosave')
    set(liveAtom, null)
    set(showAtom, null)
  }
  // The space this frees may be all that a failed write needed.
  void set(catchUpAtom)
  return { done: true, notice: 'deleted' }
})

/** Delete. It always asks first. */
export const deleteSaveAtom = exclusiveAction(async (get, set, slot: Slot): Promise<Outcome> => {
  const entry = await set(currentEntryAtom, slot)
  if (entry.state === 'empty') return NOT_DONE

  const unsaved = slot === 'auto' ? await set(findUnsavedAtom) : null
  const consent = await set(consentAtom, { kind: 'delete', entry, unsaved })
  return consent.done ? get(storageAtom).inTurn(() => set(removeAtom, slot)) : consent
})
