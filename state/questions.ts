import { atom } from 'jotai/vanilla'
import type { ManualSlot, Playthrough } from '@modules/saves'
import type { SaveEntry } from './saveEntry'
import { isSettling, markViewShownAtom } from './settling'

/**
 * What an action must know before it goes on. Every question takes `cancel`, and all but
 * `pickSlot` take `confirm`. `unsaved` is progress that is in no slot and would be lost: where
 * there is some, `keep` puts it in a slot first.
 */
export type Question =
  | { kind: 'newGame' | 'load'; unsaved: Playthrough }
  | { kind: 'restartChapter'; unsaved: Playthrough | null }
  | { kind: 'delete'; entry: SaveEntry; unsaved: Playthrough | null }
  /** New Game or loading would replace an autosave that may be good but cannot be opened. */
  | { kind: 'replaceAutosave'; state: 'unreadable' | 'newer' }
  /** Takes the slot of one of `entries`. */
  | { kind: 'pickSlot'; entries: SaveEntry<ManualSlot>[] }
  | { kind: 'overwrite'; entry: SaveEntry<ManualSlot> }

export type Answer = 'confirm' | 'keep' | 'cancel' | ManualSlot

interface Asked {
  question: Question
  resolve(answer: Answer): void
}

const askedAtom = atom<Asked | null>(null)

/** The one question on show. The action that asked it waits for `answerAtom`. */
export const questionAtom = atom((get) => get(askedAtom)?.question ?? null)

export const askAtom = atom(null, (_get, set, question: Question): Promise<Answer> => {
  set(markViewShownAtom)
  return new Promise((resolve) => set(askedAtom, { question, resolve }))
})

/** An answer to a question that has already gone does nothing. */
export const answerAtom = atom(null, (get, set, question: Question, answer: Answer): void => {
  const asked = get(askedAtom)
  if (asked?.question !== question) return
  // A question opens under the finger that raised it, so a double tap could answer it unread.
  if (answer !== 'cancel' && isSettling(get)) return
  set(askedAtom, null)
  asked.resolve(answer)
})
