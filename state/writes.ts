import { atom } from 'jotai/vanilla'
import { atomWithLazy } from 'jotai/vanilla/utils'
import { createQueue } from '@modules/saves'

/** What is written in the background while the reader carries on. */
export type WriteKind = 'autosave' | 'settings' | 'endings' | 'crashes'
type Write = () => Promise<unknown>

/** Work on the stores takes its turn here, so that an old read never hides a newer write. */
export const storageAtom = atomWithLazy(() => ({ inTurn: createQueue() }))

const owedAtom = atomWithLazy(() => new Map<WriteKind, Write>())

/** Each kind is listed from a failed write until one of that kind succeeds. */
export const failedWritesAtom = atom<WriteKind[]>([])

const markFailedAtom = atom(null, (get, set, kind: WriteKind, failed: boolean): void => {
  const kinds = get(failedWritesAtom)
  if (kinds.includes(kind) === failed) return
  set(failedWritesAtom, failed ? [...kinds, kind] : kinds.filter((other) => other !== kind))
})

/** Tries every write that is still owed. Never rejects. */
export const catchUpAtom = atom(null, (get, set): Promise<void> => {
  const owed = get(owedAtom)
  return get(storageAtom).inTurn(async () => {
    for (const [kind, write] of owed) {
      try {
        await write()
        if (owed.get(kind) === write) owed.delete(kind)
        set(markFailedAtom, kind, false)
      } catch {
        set(markFailedAtom, kind, true)
      }
    }
  })
})

/** Takes the place of a write of the same kind that has not started, so slow storage keeps up. */
export const writeSoonAtom = atom(null, (get, set, kind: WriteKind, write: Write): void => {
  get(owedAtom).set(kind, write)
  void set(catchUpAtom)
})

/** Gives up an owed write, which would otherwise bring back a file that was deleted. */
export const dropWriteAtom = atom(null, (get, set, kind: WriteKind): void => {
  get(owedAtom).delete(kind)
  set(markFailedAtom, kind, false)
})
