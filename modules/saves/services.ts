import type { StoryRepository } from '@modules/story'
import { createCrashQueue, type CrashQueue } from './crashQueue'
import { createEndingsStore, type EndingsStore } from './endings'
import type { Files } from './files'
import { createSaveStore, type SaveStore } from './saveStore'
import { createSettingsStore, type SettingsStore } from './settings'

export interface Stores {
  saves: SaveStore
  settings: SettingsStore
  endings: EndingsStore
  crashes: CrashQueue
}

export interface Ids {
  next(): string
}

export interface Haptics {
  /** A light tap. Never throws. */
  tap(): void
}

/** `Date` is one. */
export interface Clock {
  now(): number
}

/** All that the app needs from outside itself. An entry point hands it to the root. */
export interface Services extends Stores {
  story: StoryRepository
  ids: Ids
  haptics: Haptics
  clock: Clock
}

export function createStores(files: Files): Stores {
  return {
    saves: createSaveStore(files),
    settings: createSettingsStore(files),
    endings: createEndingsStore(files),
    crashes: createCrashQueue(files),
  }
}
