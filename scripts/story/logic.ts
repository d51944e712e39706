import type { Condition } from '@modules/story'

export type Atom = Exclude<Condition, { children: Condition[] }>

export const NONBINARY: Condition = { op: 'eq', key: 'gender', value: 'nonbinary' }

export function not(condition: Condition): Condition {
  return { op: 'not', children: [condition] }
}

/** With nothing to join, the result always holds. */
export function allOf(...conditions: (Condition | undefined)[]): Condition {
  const children: Condition[] = []
  for (const part of conditions) {
    if (part?.op === 'and') children.push(...part.children)
    else if (part) children.push(part)
  }
  return children.length === 1 ? children[0] : { op: 'and', children }
}

export function atomsOf(condition: Condition): Atom[] {
  return 'children' in condition ? condition.children.flatMap(atomsOf) : [condition]
}

/** The inverse of `parseCondition`. */
export function printCondition(condition: Condition): string {
  const inner = (child: Condition): string =>
    child.op === 'and' || child.op === 'or' ? `(${printCondition(child)})` : printCondition(child)
  switch (condition.op) {
    case 'flag':
      return condition.key
    case 'has':
    case 'chose':
      return `${condition.op} ${condition.key}`
    case 'not':
      return `not ${inner(condition.children[0])}`
    case 'and':
    case 'or':
      return condition.children.map(inner).join(` ${condition.op} `)
    default:
      return `${condition.key}${{ gte: '>=', lte: '<=', eq: '=' }[condition.op]}${condition.value}`
  }
}
