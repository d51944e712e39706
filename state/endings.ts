import { atom } from 'jotai/vanilla'
import { servicesAtom, storyAtom } from './services'
import { writeSoonAtom } from './writes'

const reachedEndingsAtom = atom<string[]>([])

/** Counts only the endings that the installed story has. */
export const endingsFoundAtom = atom((get): { found: number; total: number } => {
  const titles = get(storyAtom).getEndingTitles()
  const reached = get(reachedEndingsAtom)
  return { found: titles.filter((title) => reached.includes(title)).length, total: titles.length }
})

export const mergeStoredEndingsAtom = atom(null, (_get, set, stored: string[]): void => {
  set(reachedEndingsAtom, (reached) => [...new Set([...stored, ...reached])])
})

export const recordEndingAtom = atom(null, (get, set, title: string | undefined): void => {
  if (title === undefined || get(reachedEndingsAtom).includes(title)) return
  set(reachedEndingsAtom, (reached) => [...reached, title])
  set(writeSoonAtom, 'endings', async () => {
    const stored = await get(servicesAtom).endings.add(get(reachedEndingsAtom))
    set(mergeStoredEndingsAtom, stored)
  })
})
