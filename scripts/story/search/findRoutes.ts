import type { Identity } from '@modules/story'
import type { Book, Fault } from '../book'
import { describeReaders, findRouteToScene } from '../checks/endings'
import { not, printCondition } from '../logic'
import { seededRandom } from '../play/random'
import { HINTS_FILE, replay, routeOf, type ByEnding } from '../play/routes'
import { READERS } from '../play/walk'
import { succeeded, type Attempt, type Search } from './attempt'
import { chartBook } from './chart'
import { endingStops, readPreference, type Goal } from './goal'
import { pursue, pursueHard } from './pursue'

export function describeObstacle({ obstacle, walk }: Attempt): string {
  if (!obstacle) return `The closest playthrough went round in circles at "${walk.last.id}".`
  const needs = obstacle.lacks.map(({ atom, wanted, gap }) => {
    const off =
      'value' in atom && typeof atom.value === 'number' ? ` (off by ${Math.abs(gap)})` : ''
    return printCondition(wanted ? atom : not(atom)) + off
  })
  return `The closest playthrough got to "${obstacle.stop.scene.id}" and needed ${needs.join(' and ')}.`
}

/** Adds to `routes` one route, for any reader, to each scene of `goal` that they do not reach. */
function addSceneRoutes(search: Search, goal: Goal, known: string[], routes: Set<string>): Fault[] {
  const { book } = search.chart
  const faults: Fault[] = []
  for (const stop of goal.stops) {
    const { id, endingTitle } = stop.scene
    const existingRoute =
      findRouteToScene(book, [...routes], id) ?? findRouteToScene(book, known, id)
    if (existingRoute !== undefined) {
      routes.add(existingRoute)
      continue
    }
    const closest = pursueHard(search, { ...goal, stops: [stop] })
    if (succeeded(closest)) {
      routes.add(routeOf(closest.walk))
      continue
    }
    faults.push({
      ...book.scenes.get(id)!.place,
      message: `Found no way to "${id}", a scene of the ending "${endingTitle}". ${describeObstacle(closest)} Ease that, or point the way in ${HINTS_FILE}.`,
    })
  }
  return faults
}

function routesTo(
  search: Search,
  title: string,
  known: string[],
  hints: string[]
): { routes: string[]; faults: Fault[] } {
  const { chart } = search
  const goal = {
    stops: endingStops(chart, title),
    hints: hints.map((hint) => readPreference(chart, hint)),
  }
  const routes = new Set<string>()
  const misses: { reader: Identity; closest: Attempt }[] = []

  for (const reader of READERS) {
    const candidates = [...routes, ...known]
    const replays = candidates.map((route) => replay(chart.book, reader, route))
    const working = replays.findIndex(({ last }) => last.endingTitle === title)
    if (working >= 0) {
      routes.add(candidates[working])
      continue
    }
    // An ending that two long searches have missed is not worth seven more.
    const closest =
      misses.length < 2
        ? pursueHard(search, { ...goal, reader }, replays[0])
        : pursue(search, { ...goal, reader }, 100, replays[0])
    if (succeeded(closest)) routes.add(routeOf(closest.walk))
    else misses.push({ reader, closest })
  }

  const sceneFaults = routes.size > 0 ? addSceneRoutes(search, goal, known, routes) : []
  const stranded = misses.filter(({ reader }) =>
    [...routes].every((route) => replay(chart.book, reader, route).last.endingTitle !== title)
  )
  const faults = stranded.slice(0, 1).map(({ closest }) => ({
    ...chart.book.scenes.get(goal.stops[0].scene.id)!.place,
    message: `Found no way to "${title}" for ${describeReaders(stranded.map(({ reader }) => reader))}. ${describeObstacle(closest)} Ease that, or point the way in ${HINTS_FILE}.`,
  }))
  return { routes: [...routes], faults: [...faults, ...sceneFaults] }
}

/** Keeps the known routes that still arrive, and searches only for what they miss. */
export function findRoutes(
  book: Book,
  { known, hints, seed = 1 }: { known?: ByEnding; hints?: ByEnding; seed?: number } = {}
): { routes: ByEnding; faults: Fault[] } {
  const search = { chart: chartBook(book), random: seededRandom(seed) }
  const found = book.story.endingTitles.map((title) => ({
    title,
    ...routesTo(search, title, known?.get(title) ?? [], hints?.get(title) ?? []),
  }))
  return {
    routes: new Map(found.map(({ title, routes }) => [title, routes])),
    faults: found.flatMap(({ faults }) => faults),
  }
}
