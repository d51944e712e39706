import type { Choice } from '@modules/story'
import type { Place } from '../book'
import { isFaulty } from '../compile/conditions'
import { report, type Scope } from '../compile/scope'
import { allOf, not, printCondition, type Atom } from '../logic'
import { canHold } from './canHold'

/** What the reader must bring for the choice's effects to be paid in full. */
function costsOf(scope: Scope, { effects }: Choice): Atom[] {
  const costs: Atom[] = []
  const balances = new Map<string, number>()
  const gained = new Set<string>()
  for (const effect of effects) {
    const { key } = effect
    if (effect.op === 'addItem') gained.add(key)
    if (effect.op === 'removeItem' && !gained.has(key)) costs.push({ op: 'has', key })
    if (effect.op === 'set') balances.set(key, Infinity)
    if (effect.op === 'add' && scope.spent.has(key)) {
      const balance = (balances.get(key) ?? 0) + effect.value
      balances.set(key, balance)
      const value = scope.stats.get(key)!.min - balance
      if (balance < 0 && effect.value < 0) costs.push({ op: 'gte', key, value })
    }
  }
  return costs
}

export function checkSpending(scope: Scope, place: Place, choice: Choice): void {
  for (const cost of costsOf(scope, choice)) {
    const unpaid = allOf(not(cost), choice.condition)
    if (isFaulty(unpaid) || !canHold(unpaid, scope.stats)) continue
    const advice = `Add "${printCondition(cost)}" to its "if:".`
    report(scope, place, `"${choice.id}" takes ${cost.key} that the reader may not have. ${advice}`)
  }
}
