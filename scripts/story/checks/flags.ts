import { posix } from 'node:path'
import { findEffectKeys, type Book, type Fault, type Reading } from '../book'
import { atomsOf } from '../logic'

export function flagsRead({ condition }: Reading): string[] {
  return atomsOf(condition).flatMap(({ op, key }) => (op === 'flag' ? key : []))
}

export function checkFlags(book: Book): Fault[] {
  const set = findEffectKeys(book, 'flagOn')
  // The cast is declared once for the whole book, so it may name people whom only drafts introduce.
  const meetings = new Set(book.story.statDefs.map((def) => def.met))
  return book.scope.readings
    .filter(({ condition }) => !meetings.has(condition))
    .flatMap((reading) =>
      flagsRead(reading)
        .filter((key) => book.flagPlaces.has(key) && !set.has(key))
        .map((key) => ({
          ...reading.place,
          message: `The flag "${key}" is read here and never set. Add "set ${key}" to a choice.`,
          looseEnd:
            posix.dirname(book.flagPlaces.get(key)!.file) !== posix.dirname(reading.place.file),
        }))
    )
}
