import type { Choice, Effect, Scene } from '@modules/story'
import type { Book } from '../book'
import { flood, groupBy } from '../collections'

export interface Stop {
  scene: Scene
  roads: Road[]
  roadsIn: Road[]
  /** Never falls along a road. The scenes of one loop share it. */
  rank: number
  /** The most reward to be had between here and the goal. -Infinity if no road leads there. */
  prospect: number
}

export interface Road {
  choice: Choice
  from: Stop
  to: Stop
  reward: number
}

/** The book as a graph, which the search marks up afresh for each attempt. */
export interface Chart {
  book: Book
  stops: Map<string, Stop>
  /** Each loop, or scene in no loop, from the end of the book to its start. */
  stretches: Stop[][]
  /** The effects on each stat, flag and item. */
  movers: Map<string, { road: Road; effect: Effect }[]>
  /** The roads whose reward may not be 0. */
  rewarded: Road[]
}

/** Kosaraju's strongly connected components. */
function findStretches(start: Stop): Stop[][] {
  const finished: Stop[] = []
  const entered = new Set([start])
  for (const path = [start]; path.length > 0;) {
    const next = path.at(-1)!.roads.find(({ to }) => !entered.has(to))?.to
    if (next) path.push(next)
    else finished.push(path.pop()!)
    entered.add(next ?? start)
  }
  finished.toReversed().forEach((head, rank) => {
    if (head.rank >= 0) return
    const unrankedBefore = (stop: Stop): Stop[] =>
      stop.roadsIn.map(({ from }) => from).filter((from) => from.rank < 0)
    for (const stop of flood([head], unrankedBefore)) stop.rank = rank
  })
  return [...groupBy(finished, ({ rank }) => rank).values()].sort(([a], [b]) => b.rank - a.rank)
}

/** The book must have no faults. */
export function chartBook(book: Book): Chart {
  const stops = new Map<string, Stop>()
  for (const [id, { scene }] of book.scenes) {
    stops.set(id, { scene, roads: [], roadsIn: [], rank: -1, prospect: -Infinity })
  }
  const effects = [...stops.values()].flatMap((from) =>
    from.scene.choices.flatMap((choice) => {
      const road = { choice, from, to: stops.get(choice.targetSceneId)!, reward: 0 }
      from.roads.push(road)
      road.to.roadsIn.push(road)
      return choice.effects.map((effect) => ({ road, effect }))
    })
  )
  return {
    book,
    stops,
    stretches: findStretches(stops.get(book.story.firstSceneId)!),
    movers: groupBy(effects, ({ effect }) => effect.key),
    rewarded: [],
  }
}

export function promiseOf(road: Road): number {
  return road.reward + road.to.prospect
}

/** Works back from the goal, ignoring conditions: a playthrough finds out which of those matter. */
export function markProspects({ stretches }: Chart, goals: Stop[]): void {
  for (const stretch of stretches) for (const stop of stretch) stop.prospect = -Infinity
  for (const stop of goals) stop.prospect = 0
  for (const stretch of stretches) {
    // Each scene of a loop is valued once, or its rewards would count without end.
    for (let again = true; again;) {
      again = false
      for (const stop of stretch) {
        if (stretch.length > 1 && stop.prospect > -Infinity) continue
        for (const road of stop.roads) stop.prospect = Math.max(stop.prospect, promiseOf(road))
        again ||= stretch.length > 1 && stop.prospect > -Infinity
      }
    }
    if (stretch.length === 1) continue
    for (const stop of stretch)
      stop.prospect = Math.max(stop.prospect, ...stop.roads.map(promiseOf))
  }
}
