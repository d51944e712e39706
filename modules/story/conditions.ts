import type { Condition, Identity, Progress } from './types'

/** All that a condition can read. */
export type Facts = Identity & Pick<Progress, 'stats' | 'inventory' | 'history'>

export function numberOf({ stats }: Pick<Progress, 'stats'>, key: string): number {
  const value = stats[key]
  return typeof value === 'number' ? value : 0
}

/** No condition at all always holds. */
export function holds(condition: Condition | undefined, facts: Facts): boolean {
  if (!condition) return true
  switch (condition.op) {
    case 'flag':
      return facts.stats[condition.key] === true
    case 'gte':
      return numberOf(facts, condition.key) >= condition.value
    case 'lte':
      return numberOf(facts, condition.key) <= condition.value
    case 'eq':
      return condition.key === 'gender' || condition.key === 'orientation'
        ? facts[condition.key] === condition.value
        : numberOf(facts, condition.key) === condition.value
    case 'has':
      return facts.inventory.includes(condition.key)
    case 'chose':
      return facts.history[facts.history.length - 1] === condition.key
    case 'not':
      return !holds(condition.children[0], facts)
    case 'and':
      return condition.children.every((child) => holds(child, facts))
    case 'or':
      return condition.children.some((child) => holds(child, facts))
  }
}
