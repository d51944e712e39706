import { checkLabel, type LabelProblem, type ManualSlot } from '@modules/saves'
import { exclusiveAction } from './exclusive'
import type { Outcome } from './outcome'
import { writeSlotAtom } from './saving'
import { servicesAtom } from './services'

/** Sets a slot's label, taken as typed. The rest of the save, its time included, stays as stored. */
export const renameSaveAtom = exclusiveAction(
  async (get, set, slot: ManualSlot, typed: string): Promise<Outcome<LabelProblem>> => {
    const label = checkLabel(typed)
    if (!label.ok) return { done: false, problem: label.problem }

    const stored = await get(servicesAtom).saves.read(slot)
    const done =
      stored.state === 'ok' &&
      (await set(writeSlotAtom, { ...stored.value, slot, slotLabel: label.value }))
    return { done, notice: done ? 'renamed' : 'renameFailed' }
  }
)
