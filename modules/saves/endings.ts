import * as v from 'valibot'
import type { Files } from './files'
import { storedValue, type Stored } from './storedValue'

/** The titles of the endings reached, kept apart from the saves so that they outlive them. */
export interface EndingsStore {
  read(): Promise<Stored<string[]>>
  /** Resolves to every title stored. */
  add(titles: string[]): Promise<string[]>
}

export function createEndingsStore(files: Files): EndingsStore {
  const endings = storedValue(files, 'endings', v.array(v.string()))
  return {
    read: endings.read,
    add: (titles) => endings.update((stored = []) => [...new Set([...stored, ...titles])]),
  }
}
