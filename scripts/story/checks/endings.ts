import type { Identity } from '@modules/story'
import { scenesWhere, type Book, type BookScene, type Fault } from '../book'
import { groupBy } from '../collections'
import { replay, type ByEnding } from '../play/routes'
import { READERS } from '../play/walk'

export function describeReaders(readers: Identity[]): string {
  if (readers.length === READERS.length) return 'any reader'
  return `these readers: ${readers.map((one) => `${one.orientation} ${one.gender}`).join(', ')}`
}

function adviceFor(book: Book, reader: Identity, route?: string): string {
  if (route === undefined) return 'Run "npm run story:routes".'
  const { last } = replay(book, reader, route)
  return `Its route now stops at "${last.id}". Mend any other faults, then run "npm run story:routes".`
}

/** The first of `routes` that ends at `sceneId` for at least one reader. */
export function findRouteToScene(
  book: Book,
  routes: string[],
  sceneId: string
): string | undefined {
  for (const reader of READERS) {
    const match = routes.find((route) => replay(book, reader, route).last.id === sceneId)
    if (match !== undefined) return match
  }
  return undefined
}

/** `endings` are the scenes that share `title`, and `routes` are those recorded for it. */
function checkTitle(book: Book, title: string, endings: BookScene[], routes: string[]): Fault[] {
  const faults: Fault[] = []
  const failedReaders = READERS.filter(
    (reader) => !routes.some((route) => replay(book, reader, route).last.endingTitle === title)
  )
  if (failedReaders.length > 0) {
    const advice = adviceFor(book, failedReaders[0], routes[0])
    faults.push({
      ...endings[0].place,
      message: `No recorded playthrough reaches the ending "${title}" for ${describeReaders(failedReaders)}. ${advice}`,
    })
  }
  // In both cases the result for the title is also the result for each of its scenes.
  if (endings.length === 1 || failedReaders.length === READERS.length) return faults

  for (const ending of endings) {
    if (findRouteToScene(book, routes, ending.scene.id) !== undefined) continue
    faults.push({
      ...ending.place,
      message: `No recorded playthrough reaches "${ending.scene.id}", a scene of the ending "${title}". Run "npm run story:routes".`,
    })
  }
  return faults
}

/**
 * Each ending title needs a playthrough for every reader, and each ending scene for at least one.
 * A book with other faults is played as far as it goes, unless it has no first scene.
 */
export function checkEndings(book: Book, routes: ByEnding): Fault[] {
  if (!book.scenes.has(book.story.firstSceneId)) return []
  const endingsByTitle = groupBy(
    scenesWhere(book, (scene) => scene.isEnding),
    ({ scene }) => scene.endingTitle!
  )
  return [...endingsByTitle].flatMap(([title, endings]) =>
    checkTitle(book, title, endings, routes.get(title) ?? [])
  )
}
