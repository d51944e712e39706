import { atom, type Getter, type Setter, type WritableAtom } from 'jotai/vanilla'
import { NOT_DONE, type Outcome } from './outcome'

/** True while an action on the saves waits for storage or for an answer. */
export const busyAtom = atom(false)

/** An action that does nothing while another is under way, so a double tap runs it once. */
export function exclusiveAction<Args extends unknown[], Problem = never>(
  run: (get: Getter, set: Setter, ...args: Args) => Promise<Outcome<Problem>>
): WritableAtom<null, Args, Promise<Outcome<Problem>>> {
  return atom(null, async (get, set, ...args: Args) => {
    if (get(busyAtom)) return NOT_DONE
    set(busyAtom, true)
    try {
      return await run(get, set, ...args)
    } finally {
      set(busyAtom, false)
    }
  })
}
