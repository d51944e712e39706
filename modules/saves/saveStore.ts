import type { Files } from './files'
import { playthroughSchema, SLOTS, type Playthrough, type Slot } from './playthrough'
import { storedValue, type Stored, type StoredValue } from './storedValue'

export type StoredSaves = Record<Slot, Stored<Playthrough>>

/** Reads never reject. Writes and deletes reject when they fail. */
export interface SaveStore {
  list(): Promise<StoredSaves>
  read(slot: Slot): Promise<Stored<Playthrough>>
  write(slot: Slot, playthrough: Playthrough): Promise<void>
  delete(slot: Slot): Promise<void>
}

export function createSaveStore(files: Files): SaveStore {
  const saves = Object.fromEntries(
    SLOTS.map((slot) => [slot, storedValue(files, slot, playthroughSchema)])
  ) as Record<Slot, StoredValue<Playthrough>>

  return {
    list: async () =>
      Object.fromEntries(
        await Promise.all(SLOTS.map(async (slot) => [slot, await saves[slot].read()]))
      ),
    read: (slot) => saves[slot].read(),
    write: (slot, playthrough) => saves[slot].write({ ...playthrough, slot }),
    delete: (slot) => saves[slot].delete(),
  }
}
