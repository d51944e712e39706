import { GENDERS, isDrawnTo, ORIENTATIONS, type Condition } from '@modules/story'
import { parseCondition } from '@modules/story/parseCondition'
import { misuse } from '../checks/names'
import { allOf, atomsOf, not, printCondition, type Atom } from '../logic'
import { report, type NamedCondition, type Scope, type Written } from './scope'

/** No declared name can start so. */
const FAULTY = '_faulty'

/** Stands in for a faulty condition. It may be true or false, so it sets off no other check. */
function faulty(scope: Scope, { place }: Written, message: string): Condition {
  report(scope, place, message)
  return { op: 'flag', key: FAULTY + scope.faults.length }
}

export function isFaulty(condition: Condition): boolean {
  return atomsOf(condition).some(({ key }) => key.startsWith(FAULTY))
}

function drawnTo(scope: Scope, key: string): Condition {
  const companion = scope.romances.get(key)
  if (!companion) throw new SyntaxError(`"drawn_to ${key}" needs a relationship with "romance:".`)
  const is = (fact: string, value: string): Condition => ({ op: 'eq', key: fact, value })
  const closed = GENDERS.flatMap((gender) =>
    ORIENTATIONS.filter((orientation) => !isDrawnTo({ gender, orientation }, companion)).map(
      (orientation) => allOf(is('gender', gender), is('orientation', orientation))
    )
  )
  return closed.length > 0
    ? not({ op: 'or', children: closed })
    : { op: 'or', children: GENDERS.map((gender) => is('gender', gender)) }
}

function atomFault(scope: Scope, atom: Atom): string | undefined {
  const { op, key } = atom
  if (op === 'chose') return undefined
  if (!('value' in atom)) return misuse(scope, key, op === 'has' ? 'item' : 'flag')
  const { value } = atom
  if (typeof value === 'string') {
    const allowed: readonly string[] = key === 'gender' ? GENDERS : ORIENTATIONS
    if (allowed.includes(value)) return undefined
    return `Unknown ${key} "${value}". Use one of: ${allowed.join(', ')}.`
  }
  const wrongName = misuse(scope, key, 'number')
  if (wrongName) return wrongName
  const { min, max } = scope.stats.get(key)!
  if ((op === 'lte' || value <= max) && (op === 'gte' || value >= min)) return undefined
  return `"${printCondition(atom)}" can never hold. Keep to the range of ${key}, ${min} to ${max}.`
}

function resolve(scope: Scope, written: Written, condition: Condition): Condition {
  if ('children' in condition) {
    const children = condition.children.map((child) => resolve(scope, written, child))
    return { op: condition.op, children }
  }
  const named = condition.op === 'flag' && scope.conditions.get(condition.key)
  if (named) return compileNamedCondition(scope, named)
  const fault = atomFault(scope, condition)
  return fault ? faulty(scope, written, fault) : condition
}

function expand(scope: Scope, written: Written): Condition {
  try {
    const parsed = parseCondition(written.text, (key) => drawnTo(scope, key))
    return resolve(scope, written, parsed)
  } catch (error) {
    if (error instanceof SyntaxError) return faulty(scope, written, error.message)
    throw error
  }
}

export function compileNamedCondition(scope: Scope, named: NamedCondition): Condition {
  if (named.compiled === 'compiling') {
    return faulty(scope, named, 'This condition depends on itself. Spell it out.')
  }
  if (!named.compiled) {
    named.compiled = 'compiling'
    named.compiled = expand(scope, named)
  }
  return named.compiled
}

/** Checks every name, and expands named conditions and `drawn_to`. */
export function compileCondition(scope: Scope, written: Written, sceneId?: string): Condition {
  const condition = expand(scope, written)
  scope.readings.push({ place: written.place, condition, sceneId })
  return condition
}
