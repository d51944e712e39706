import { atom, type Getter } from 'jotai/vanilla'
import { changeLine, changesBetween, choose } from '@modules/story'
import { busyAtom } from './exclusive'
import { pageAtom, pageKeyAtom, playAtom, playthroughAtom } from './page'
import { servicesAtom } from './services'
import { settingsAtom } from './settings'
import { isSettling } from './settling'

const selectionAtom = atom<{ pageKey: number; choiceId: string } | null>(null)

const enabledIdsAtom = atom((get) =>
  (get(pageAtom)?.choices ?? []).filter(({ enabled }) => enabled).map(({ id }) => id)
)

/** A page's only open choice starts selected. With confirming off, nothing is ever selected. */
export const selectedChoiceAtom = atom((get): string | null => {
  if (!get(settingsAtom).confirmChoice) return null
  const selection = get(selectionAtom)
  if (selection?.pageKey === get(pageKeyAtom)) return selection.choiceId
  const enabled = get(enabledIdsAtom)
  return enabled.length === 1 ? enabled[0] : null
})

function takesTaps(get: Getter, pageKey: number): boolean {
  return pageKey === get(pageKeyAtom) && !get(busyAtom) && !isSettling(get)
}

const turnPageAtom = atom(null, (get, set, choiceId: string): void => {
  const { story } = get(servicesAtom)
  const before = get(playthroughAtom)
  if (!before) return
  const after = choose(story, before, choiceId)
  const changes = changesBetween(story, before, after)
  set(playAtom, { ...after, paragraph: undefined, changeLine: changeLine(changes) || undefined })
})

/** A tap on a choice: it selects the choice or, with confirming off, takes it. */
export const selectChoiceAtom = atom(null, (get, set, pageKey: number, choiceId: string): void => {
  if (!takesTaps(get, pageKey) || !get(enabledIdsAtom).includes(choiceId)) return
  get(servicesAtom).haptics.tap()
  if (get(settingsAtom).confirmChoice) set(selectionAtom, { pageKey, choiceId })
  else set(turnPageAtom, choiceId)
})

/** A tap on Next. */
export const confirmChoiceAtom = atom(null, (get, set, pageKey: number): void => {
  const choiceId = get(selectedChoiceAtom)
  if (choiceId === null || !takesTaps(get, pageKey)) return
  get(servicesAtom).haptics.tap()
  set(turnPageAtom, choiceId)
})
