import { atom } from 'jotai/vanilla'
import type { ManualSlot, Playthrough, Slot } from '@modules/saves'
import { exclusiveAction } from './exclusive'
import { NOT_DONE, type Outcome } from './outcome'
import { bookmarkedAtom } from './position'
import { askAtom } from './questions'
import type { SaveEntry } from './saveEntry'
import { manualSavesAtom, noteStoredAtom, refreshSavesAtom } from './saveList'
import { servicesAtom, timestamp } from './services'
import { catchUpAtom, storageAtom } from './writes'

/** Resolves to whether the write landed. */
export const writeSlotAtom = atom(null, (get, set, value: Playthrough): Promise<boolean> =>
  get(storageAtom).inTurn(async () => {
    try {
      await get(servicesAtom).saves.write(value.slot, value)
    } catch {
      return false
    }
    set(noteStoredAtom, { [value.slot]: { state: 'ok', value } })
    void set(catchUpAtom)
    return true
  })
)

/** Declining to overwrite a slot goes back to the list. */
const pickSlotAtom = atom(
  null,
  async (get, set, spared?: Slot): Promise<SaveEntry<ManualSlot> | undefined> => {
    await set(refreshSavesAtom)
    const entries = get(manualSavesAtom).filter(({ slot }) => slot !== spared)
    for (;;) {
      const answer = await set(askAtom, { kind: 'pickSlot', entries })
      const entry = entries.find(({ slot }) => slot === answer)
      if (!entry || entry.state === 'empty') return entry
      if ((await set(askAtom, { kind: 'overwrite', entry })) === 'confirm') return entry
    }
  }
)

/** Copies a playthrough to a slot of the reader's choosing, other than `spared`. */
export const keepInSlotAtom = atom(
  null,
  async (get, set, playthrough: Playthrough, spared?: Slot): Promise<Outcome> => {
    const entry = await set(pickSlotAtom, spared)
    if (!entry) return NOT_DONE
    const keepsLabel = entry.state === 'ready' && entry.playthrough.id === playthrough.id
    const written = await set(writeSlotAtom, {
      ...playthrough,
      slot: entry.slot,
      slotLabel: keepsLabel ? entry.playthrough.slotLabel : '',
      savedAt: timestamp(get),
    })
    if (!written) return { done: false, notice: 'saveFailed' }
    return { done: true, notice: entry.state === 'empty' ? 'saved' : 'overwritten' }
  }
)

/** Save to Slot. It asks which slot, and asks again before replacing a save. */
export const saveToSlotAtom = exclusiveAction(async (get, set) => {
  const playthrough = get(bookmarkedAtom)
  return playthrough ? set(keepInSlotAtom, playthrough) : NOT_DONE
})
