import type { Condition } from './types'

const TOKEN = /-?\w+|[<>]=|\S/g
const COMPARISONS = { '>=': 'gte', '<=': 'lte', '=': 'eq' } as const

/**
 * The one grammar of conditions, for choices and `[if]`, in the build and in the app.
 * The build alone passes `drawnTo`, since that shorthand never reaches the app.
 */
export function parseCondition(source: string, drawnTo?: (key: string) => Condition): Condition {
  const tokens: string[] = source.match(TOKEN) ?? []
  let at = 0

  function fail(expected: string): never {
    const found = at < tokens.length ? `"${tokens[at]}"` : 'nothing'
    throw new SyntaxError(`In "${source.trim()}", expected ${expected} but found ${found}.`)
  }

  function skip(token: string): boolean {
    const found = tokens[at] === token
    if (found) at++
    return found
  }

  function take(pattern: RegExp, expected: string): string {
    return pattern.test(tokens[at] ?? '') ? tokens[at++] : fail(expected)
  }

  const name = (): string => take(/^(?!(?:and|or|not)$)[a-z\d_]+$/, 'a lowercase name')

  function series(op: 'and' | 'or', operand: () => Condition): Condition {
    const children = [operand()]
    while (skip(op)) children.push(operand())
    return children.length > 1 ? { op, children } : children[0]
  }

  const either = (): Condition => series('or', () => series('and', term))

  function term(): Condition {
    if (skip('not')) return { op: 'not', children: [term()] }
    if (skip('has')) return { op: 'has', key: name() }
    if (skip('chose')) return { op: 'chose', key: name() }
    if (drawnTo && skip('drawn_to')) return drawnTo(name())
    if (!skip('(')) return flagOrComparison(name())
    const inner = either()
    return skip(')') ? inner : fail('")"')
  }

  function flagOrComparison(key: string): Condition {
    if (key === 'gender' || key === 'orientation') {
      return skip('=') ? { op: 'eq', key, value: name() } : fail('"="')
    }
    const sign = tokens[at]
    if (sign !== '>=' && sign !== '<=' && sign !== '=') return { op: 'flag', key }
    at++
    return { op: COMPARISONS[sign], key, value: Number(take(/^-?\d+$/, 'a whole number')) }
  }

  const condition = either()
  return at === tokens.length ? condition : fail('"and", "or", ">=", "<=" or "="')
}
