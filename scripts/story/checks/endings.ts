import type { Identity } from '@modules/story'
import { scenesWhere, type Book, type Fault } from '../book'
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

/**
 * An ending is reachable only if a playthrough arrives there, for every gender and orientation.
 * A book with other faults is played as far as it goes, unless it has no first scene.
 */
export function checkEndings(book: Book, routes: ByEnding): Fault[] {
  if (!book.scenes.has(book.story.firstSceneId)) return []
  return book.story.endingTitles.flatMap((title) => {
    const recorded = routes.get(title) ?? []
    const stranded = READERS.filter(
      (reader) => !recorded.some((route) => replay(book, reader, route).last.endingTitle === title)
    )
    if (stranded.length === 0) return []
    const [ending] = scenesWhere(book, (scene) => scene.endingTitle === title)
    // A later scene with the same id has replaced it, and that is already a fault.
    if (!ending) return []
    const advice = adviceFor(book, stranded[0], recorded[0])
    return {
      ...ending.place,
      message: `No recorded playthrough reaches the ending "${title}" for ${describeReaders(stranded)}. ${advice}`,
    }
  })
}
