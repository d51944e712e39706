import { GENDERS, ORIENTATIONS, type Condition, type StatDef } from '@modules/story'
import { atomsOf, type Atom } from '../logic'

type Value = number | string | boolean

/** Past this many tries a condition gets the benefit of the doubt. */
const MOST_TRIES = 20_000

function variableOf({ op, key }: Atom): string {
  if (op === 'chose') return op
  return op === 'has' || op === 'flag' ? `${op} ${key}` : key
}

/** True or false if the values so far decide it, and otherwise an atom that it waits for. */
function decide(condition: Condition, values: Map<string, Value>): boolean | Atom {
  if ('children' in condition) {
    const decisive = condition.op !== 'and'
    let waiting: Atom | undefined
    for (const child of condition.children) {
      const result = decide(child, values)
      if (result === decisive) return condition.op === 'or'
      if (typeof result === 'object') waiting ??= result
    }
    return waiting ?? condition.op !== 'or'
  }
  const value = values.get(variableOf(condition))
  if (value === undefined) return condition
  if (condition.op === 'gte') return Number(value) >= condition.value
  if (condition.op === 'lte') return Number(value) <= condition.value
  if (condition.op === 'eq') return value === condition.value
  return value === (condition.op === 'chose' ? condition.key : true)
}

/** Whether any reader at all, with each number in its range, could meet the condition. */
export function canHold(condition: Condition, stats: Map<string, StatDef>): boolean {
  const values = new Map<string, Value>()
  let tries = 0

  function valuesWorthTrying(atom: Atom): readonly Value[] {
    if (atom.op === 'flag' || atom.op === 'has') return [true, false]
    const peers = atomsOf(condition).filter((peer) => variableOf(peer) === variableOf(atom))
    if (atom.op === 'chose') return [...new Set(peers.map(({ key }) => key)), '']
    if (atom.key === 'gender') return GENDERS
    if (atom.key === 'orientation') return ORIENTATIONS
    const { min, max } = stats.get(atom.key)!
    const edges = peers.flatMap((peer) => ('value' in peer ? Number(peer.value) : []))
    const near = new Set([min, ...edges.flatMap((edge) => [edge, edge - 1, edge + 1])])
    return [...near].filter((value) => value >= min && value <= max)
  }

  function search(): boolean {
    const result = ++tries > MOST_TRIES || decide(condition, values)
    if (typeof result === 'boolean') return result
    const variable = variableOf(result)
    const found = valuesWorthTrying(result).some((value) => values.set(variable, value) && search())
    values.delete(variable)
    return found
  }

  return search()
}
