import { findEffectKeys, type Book, type Fault } from '../book'
import { atomsOf } from '../logic'

/** Reports each `has` condition on an item for which no choice has a `gain` effect. */
export function checkItems(book: Book): Fault[] {
  const gainedItemKeys = findEffectKeys(book, 'addItem')
  return book.scope.readings.flatMap((reading) =>
    atomsOf(reading.condition)
      .filter(({ op, key }) => op === 'has' && !gainedItemKeys.has(key))
      .map(({ key }) => ({
        ...reading.place,
        message: `The item "${key}" is read here and never gained. Add "gain ${key}" to a choice.`,
        // An unwritten file can supply the effect, so story:check reports this as a note.
        looseEnd: true,
      }))
  )
}
