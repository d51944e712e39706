import { closest, distance } from 'fastest-levenshtein'
import type { Condition, Gender, ItemDef, StatDef } from '@modules/story'
import type { Fault, Passage, Place, Reading } from '../book'
import type { Field } from '../source/parse'

export interface Written {
  place: Place
  text: string
}

export interface NamedCondition extends Written {
  compiled?: Condition | 'compiling'
}

/** What the book declares, and what compiling it has turned up so far. */
export interface Scope {
  stats: Map<string, StatDef>
  items: Map<string, ItemDef>
  romances: Map<string, Gender>
  /** The numbers that a choice must require before it takes any. */
  spent: Set<string>
  conditions: Map<string, NamedCondition>
  /** The `[if]` arms of every stat's `reminder:`. */
  reminderPassages: Passage[]
  readings: Reading[]
  faults: Fault[]
}

export function emptyScope(): Scope {
  return {
    stats: new Map(),
    items: new Map(),
    romances: new Map(),
    spent: new Set(),
    conditions: new Map(),
    reminderPassages: [],
    readings: [],
    faults: [],
  }
}

export function report(scope: Scope, place: Place, message: string): void {
  scope.faults.push({ ...place, message })
}

export function didYouMean(word: string, known: Iterable<string>): string {
  const nearest: string | undefined = closest(word, [...known])
  return nearest && distance(word, nearest) <= 2 ? ` Did you mean "${nearest}"?` : ''
}

export function readFields<Name extends string>(
  scope: Scope,
  file: string,
  fields: Field[],
  allowed: readonly Name[]
): Partial<Record<Name, Written>> {
  const found: Partial<Record<Name, Written>> = {}
  for (const { name, line, text } of fields) {
    const place = { file, line }
    const known = allowed.find((candidate) => candidate === name)
    if (!known) {
      const advice = allowed.length > 0 ? `Use one of: ${allowed.join(', ')}.` : 'Remove it.'
      report(scope, place, `"${name}:" means nothing here. ${advice}`)
    } else if (found[known]) report(scope, place, `"${name}:" is given twice. Join the two lines.`)
    else if (!text) report(scope, place, `"${name}:" is empty. Finish the line or remove it.`)
    else found[known] = { place, text }
  }
  return found
}
