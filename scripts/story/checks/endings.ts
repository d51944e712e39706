import type { Identity } from '@modules/story'
import { scenesWhere, type Book, type Fault } from '../book'
import { replay, type ByEnding } from '../play/routes'
import { READERS } from '../play/walk'

export function describeReaders(readers: Identity[]): string {
  if (readers.length === READERS.length) return 'any reader'
  return `these readers: ${readers.map((one) => `${one.orientation} ${one.gender}`).join(', ')}`
}

/** An ending is reachable only if a playthrough arrives there, for every gender and orientation. */
export function checkEndings(book: Book, routes: ByEnding): Fault[] {
  return book.story.endingTitles.flatMap((title) => {
    const stranded = READERS.filter(
      (reader) =>
        !routes.get(title)?.some((route) => replay(book, reader, route).last.endingTitle === title)
    )
    if (stranded.length === 0) return []
    const [ending] = scenesWhere(book, (scene) => scene.endingTitle === title)
    return {
      ...ending.place,
      message: `No recorded playthrough reaches the ending "${title}" for ${describeReaders(stranded)}. Run "npm run story:routes".`,
    }
  })
}
