import { posix } from 'node:path'
import type { Book, Fault, Reading } from '../book'
import { atomsOf } from '../logic'

export function flagsSet({ scenes }: Book): Set<string> {
  const choices = [...scenes.values()].flatMap(({ scene }) => scene.choices)
  const effects = choices.flatMap((choice) => choice.effects)
  return new Set(effects.filter(({ op }) => op === 'flagOn').map(({ key }) => key))
}

export function flagsRead({ condition }: Reading): string[] {
  return atomsOf(condition).flatMap(({ op, key }) => (op === 'flag' ? key : []))
}

export function checkFlags(book: Book): Fault[] {
  const set = flagsSet(book)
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
