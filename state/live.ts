import { atom } from 'jotai/vanilla'
import type { Playthrough } from '@modules/saves'
import { recordEndingAtom } from './endings'
import { servicesAtom } from './services'
import { writeSoonAtom } from './writes'

/** The playthrough played since launch: what the autosave holds, or will once its write lands. */
export const liveAtom = atom<Playthrough | null>(null)

export const keepLiveAtom = atom(null, (get, set, playthrough: Playthrough): void => {
  set(liveAtom, playthrough)
  set(writeSoonAtom, 'autosave', () => get(servicesAtom).saves.write('auto', playthrough))
  set(recordEndingAtom, playthrough.endingTitle)
})
