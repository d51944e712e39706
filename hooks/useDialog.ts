import { atom, useSetAtom } from 'jotai'
import type { ReactElement } from 'react'

/** The dialog that a screen has opened. A question from an action goes in front of it. */
export const screenDialogAtom = atom<ReactElement | null>(null)

export function useDialog(): { open: (dialog: ReactElement) => void; close: () => void } {
  const set = useSetAtom(screenDialogAtom)
  return { open: set, close: () => set(null) }
}
