import { holds, type Facts, type Scene } from '@modules/story'
import { passagesOf, type Fault, type Passage } from '../book'
import { groupBy } from '../collections'
import type { Search } from '../search/attempt'
import type { Chart, Stop } from '../search/chart'
import type { Goal } from '../search/goal'
import { pursue } from '../search/pursue'

/** Something written, and the goal of showing it to a reader. */
export interface Piece extends Goal, Fault {
  kind: 'scene' | 'choice' | 'passage'
  shown?: boolean
}

/** Each round gives every piece still unshown up to this many playthroughs. */
const ROUNDS = [4, 12, 30, 30, 100, 400]
const TRIES_PER_ROUND = 5000

export function listPieces({ book, stops }: Chart): Piece[] {
  const passageAt = (at: Stop[], { place, shownWhen, excerpt }: Passage): Piece => ({
    ...place,
    kind: 'passage',
    message: excerpt,
    stops: at,
    condition: shownWhen,
  })
  const inScenes = [...book.scenes].flatMap(([id, entry]): Piece[] => {
    const at = [stops.get(id)!]
    return [
      { ...entry.place, kind: 'scene', message: `scene ${id}`, stops: at },
      ...entry.choices.map(({ place, choice }): Piece => {
        const message = `choice ${id}/${choice.id}`
        return { ...place, kind: 'choice', message, stops: at, condition: choice.condition }
      }),
      ...passagesOf(entry).map((passage) => passageAt(at, passage)),
    ]
  })
  const allStops = [...stops.values()]
  const inRecaps = book.chapters.flatMap(({ chapter, recap }) => {
    const at = allStops.filter(({ scene }) => scene.chapterId === chapter.id)
    return recap?.passages.map((passage) => passageAt(at, passage)) ?? []
  })
  const inReminders = book.scope.reminderPassages.map((passage) => passageAt(allStops, passage))
  return [...inScenes, ...inRecaps, ...inReminders]
}

/** Returns an observer that marks each piece as a playthrough shows it. */
export function watchPieces(pieces: Piece[]): (scene: Scene, facts: Facts) => void {
  const waiting = groupBy(
    pieces.flatMap((piece) => piece.stops.map(({ scene }) => ({ scene, piece }))),
    ({ scene }) => scene
  )
  return (scene, facts) => {
    const here = waiting.get(scene)
    if (!here) return
    let anyShown = false
    for (const { piece } of here) {
      if (piece.shown || holds(piece.condition, facts)) anyShown = piece.shown = true
    }
    if (!anyShown) return
    const left = here.filter(({ piece }) => !piece.shown)
    if (left.length > 0) waiting.set(scene, left)
    else waiting.delete(scene)
  }
}

/** Leaves out what lies inside a scene that is itself unshown. */
export function unshown(pieces: Piece[]): Piece[] {
  const left = pieces.filter((piece) => !piece.shown)
  const unreached = new Set(left.flatMap(({ kind, stops }) => (kind === 'scene' ? stops : [])))
  return left.filter(
    ({ kind, stops }) => kind === 'scene' || !stops.every((stop) => unreached.has(stop))
  )
}

/** `search` must be observed by `watchPieces`. */
export function huntUnshown(search: Search, pieces: Piece[]): void {
  for (const most of ROUNDS) {
    const left = unshown(pieces)
    const tries = Math.min(most, Math.max(ROUNDS[0], TRIES_PER_ROUND / left.length))
    for (const piece of left) if (!piece.shown) pursue(search, piece, tries)
  }
}
