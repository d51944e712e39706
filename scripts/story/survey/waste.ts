import type { Choice } from '@modules/story'
import { findEffectKeys, type Book, type Fault } from '../book'
import { flagsRead } from '../checks/flags'
import { atomsOf } from '../logic'
import { isDecision } from '../measure'

export function unreadFlags(book: Book): Fault[] {
  const set = findEffectKeys(book, 'flagOn')
  const read = new Set(book.scope.readings.flatMap(flagsRead))
  return [...book.flagPlaces]
    .filter(([key]) => !read.has(key))
    .map(([key, place]) => ({
      ...place,
      message: set.has(key) ? key : `${key} (never set either)`,
    }))
}

/** Decisions with one target and one set of effects, where no `chose` tells the options apart. */
export function emptyDecisions(book: Book): Fault[] {
  const answered = new Set(
    book.scope.readings.flatMap(({ condition, sceneId }) =>
      atomsOf(condition).flatMap(({ op, key }) => (op === 'chose' ? `${sceneId}/${key}` : []))
    )
  )
  const outcomeOf = ({ id, targetSceneId, effects }: Choice): string =>
    [
      targetSceneId,
      answered.has(`${targetSceneId}/${id}`) ? id : '',
      ...effects.map((effect) => JSON.stringify(effect)).sort(),
    ].join()
  return [...book.scenes.values()]
    .filter(
      (entry) => new Set(entry.scene.choices.map(outcomeOf)).size === 1 && isDecision(book, entry)
    )
    .map(({ place, scene }) => ({ ...place, message: scene.id }))
}
