import { holds, numberOf, type Condition, type Facts } from '@modules/story'
import { highest, sum } from '../collections'
import type { Atom } from '../logic'
import type { Random } from '../play/random'

/** One part of a condition that a playthrough fell short of. */
export interface Lack {
  atom: Atom
  wanted: boolean
  /** How far a number has to move, and which way. 1 for anything else. */
  gap: number
}

function gapOf(atom: Atom, wanted: boolean, facts: Facts): number {
  if (!('value' in atom) || typeof atom.value === 'string') return 1
  const past = atom.op === 'gte' ? -1 : 1
  return atom.value + (wanted ? 0 : past) - numberOf(facts, atom.key)
}

export function distanceOf(lacks: Lack[]): number {
  const sizeOf = ({ atom, gap }: Lack): number =>
    'value' in atom && typeof atom.value === 'number'
      ? Math.abs(gap) / (Math.abs(atom.value) + 10)
      : 1
  return sum(lacks.map(sizeOf))
}

/** What would have to change for the condition to hold. Of alternatives it favours the nearest. */
export function findLacks(
  condition: Condition | undefined,
  facts: Facts,
  random: Random,
  wanted = true
): Lack[] {
  if (!condition || holds(condition, facts) === wanted) return []
  if (!('children' in condition)) {
    return [{ atom: condition, wanted, gap: gapOf(condition, wanted, facts) }]
  }
  if (condition.op === 'not') return findLacks(condition.children[0], facts, random, !wanted)
  const parts = condition.children.map((child) => findLacks(child, facts, random, wanted))
  const needsAll = (condition.op === 'and') === wanted
  return needsAll
    ? parts.flat()
    : (highest(parts, (part) => random() / (1 + distanceOf(part))) ?? [])
}
