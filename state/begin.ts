import { checkName, type NameProblem } from '@modules/saves'
import { beginJourney, type Identity } from '@modules/story'
import { exclusiveAction } from './exclusive'
import { NOT_DONE, type Outcome } from './outcome'
import { playAtom } from './page'
import { servicesAtom, timestamp } from './services'
import { isSettling } from './settling'
import { mayReplaceAutosaveAtom } from './unsaved'

/** Begin. It takes the name as typed. */
export const beginAtom = exclusiveAction(
  async (get, set, identity: Identity): Promise<Outcome<NameProblem>> => {
    const name = checkName(identity.name)
    if (!name.ok) return { done: false, problem: name.problem }
    if (isSettling(get)) return NOT_DONE

    const consent = await set(mayReplaceAutosaveAtom, 'newGame')
    if (!consent.done) return consent

    const { story, ids } = get(servicesAtom)
    const now = timestamp(get)
    set(playAtom, {
      ...beginJourney(story, { ...identity, name: name.value }),
      id: ids.next(),
      slot: 'auto',
      slotLabel: '',
      createdAt: now,
      savedAt: now,
    })
    return consent
  }
)
