import { atom } from 'jotai/vanilla'
import { MANUAL_SLOTS, type ManualSlot, type Slot, type StoredSaves } from '@modules/saves'
import { recordEndingAtom } from './endings'
import { liveAtom } from './live'
import { toEntry, type SaveEntry } from './saveEntry'
import { servicesAtom, storyAtom } from './services'
import { storageAtom } from './writes'

/** Each slot's file as it was last read or written. Launch reads only the autosave. */
const storedSavesAtom = atom<Partial<StoredSaves>>({})

export const noteStoredAtom = atom(null, (_get, set, saves: Partial<StoredSaves>): void => {
  set(storedSavesAtom, (known) => ({ ...known, ...saves }))
})

export const autosaveAtom = atom((get): SaveEntry<'auto'> => {
  const live = get(liveAtom)
  if (live) return toEntry(get(storyAtom), 'auto', { state: 'ok', value: live })
  return toEntry(get(storyAtom), 'auto', get(storedSavesAtom).auto ?? { state: 'empty' })
})

export const canContinueAtom = atom((get) => {
  const autosave = get(autosaveAtom)
  return autosave.state === 'ready' && autosave.playthrough.status === 'active'
})

/** Lists none until `refreshSavesAtom` has read them, so a full slot never shows as empty. */
export const manualSavesAtom = atom((get): SaveEntry<ManualSlot>[] =>
  MANUAL_SLOTS.flatMap((slot) => {
    const stored = get(storedSavesAtom)[slot]
    return stored ? [toEntry(get(storyAtom), slot, stored)] : []
  })
)

/** The rows of the Saves screen. With no autosave there is no row for it. */
export const saveListAtom = atom((get): SaveEntry[] => {
  const autosave = get(autosaveAtom)
  return autosave.state === 'empty' ? get(manualSavesAtom) : [autosave, ...get(manualSavesAtom)]
})

/** Adds the ending of each save read so far to the endings found, if it is missing there. */
export const recordSavedEndingsAtom = atom(null, (get, set): void => {
  for (const entry of get(saveListAtom)) {
    if (entry.state === 'ready') set(recordEndingAtom, entry.playthrough.endingTitle)
  }
})

export const refreshSavesAtom = atom(null, (get, set): Promise<void> => {
  const { saves } = get(servicesAtom)
  return get(storageAtom).inTurn(async () => {
    set(noteStoredAtom, await saves.list())
    set(recordSavedEndingsAtom)
  })
})

const readEntryAtom = atom(null, (get, set, slot: Slot): Promise<SaveEntry> => {
  const { saves, story } = get(servicesAtom)
  return get(storageAtom).inTurn(async () => {
    const stored = await saves.read(slot)
    set(noteStoredAtom, { [slot]: stored })
    return toEntry(story, slot, stored)
  })
})

/** A slot as it stands. An autosave that is already in hand needs no wait for storage. */
export const currentEntryAtom = atom(null, async (get, set, slot: Slot): Promise<SaveEntry> => {
  const autosave = get(autosaveAtom)
  return slot === 'auto' && autosave.state === 'ready' ? autosave : set(readEntryAtom, slot)
})
