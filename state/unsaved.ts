import { atom } from 'jotai/vanilla'
import { isSameProgress, type Playthrough, type Slot } from '@modules/saves'
import type { Outcome } from './outcome'
import { askAtom, type Question } from './questions'
import { autosaveAtom, manualSavesAtom, refreshSavesAtom } from './saveList'
import { keepInSlotAtom } from './saving'

/** The autosave's playthrough, ended or not, if no slot's file holds it right now. */
export const findUnsavedAtom = atom(null, async (get, set): Promise<Playthrough | null> => {
  await set(refreshSavesAtom)
  const autosave = get(autosaveAtom)
  if (autosave.state !== 'ready') return null
  const isKept = get(manualSavesAtom).some(
    (entry) => entry.state === 'ready' && isSameProgress(entry.playthrough, autosave.playthrough)
  )
  return isKept ? null : autosave.playthrough
})

/** `done` once the reader has confirmed, or the unsaved progress is safely in a slot. */
export const consentAtom = atom(
  null,
  async (_get, set, question: Question, spared?: Slot): Promise<Outcome> => {
    const answer = await set(askAtom, question)
    if (answer === 'keep' && 'unsaved' in question && question.unsaved) {
      return set(keepInSlotAtom, question.unsaved, spared)
    }
    return { done: answer === 'confirm' }
  }
)

/** `done` if the autosave may be replaced. It asks only when something could be lost. */
export const mayReplaceAutosaveAtom = atom(
  null,
  async (get, set, kind: 'newGame' | 'load', spared?: Slot): Promise<Outcome> => {
    const unsaved = await set(findUnsavedAtom)
    if (unsaved) return set(consentAtom, { kind, unsaved }, spared)
    const { state } = get(autosaveAtom)
    if (state !== 'unreadable' && state !== 'newer') return { done: true }
    return set(consentAtom, { kind: 'replaceAutosave', state })
  }
)
