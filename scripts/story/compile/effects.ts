import type { Effect } from '@modules/story'
import { misuse } from '../checks/names'
import { parseEffects } from '../source/parse'
import { report, type Scope, type Written } from './scope'

const FORMS = '"key +n", "key -n", "key = n", "set flag", "clear flag", "gain item" or "lose item"'

function effectFault(scope: Scope, effect: Effect): string | undefined {
  const { op, key } = effect
  if (!('value' in effect)) return misuse(scope, key, op.startsWith('flag') ? 'flag' : 'item')
  const wrongName = misuse(scope, key, 'number')
  if (wrongName || op === 'add') return wrongName
  const { min, max } = scope.stats.get(key)!
  if (effect.value >= min && effect.value <= max) return undefined
  return `${key} cannot be ${effect.value}. Keep to its range, ${min} to ${max}.`
}

export function compileEffects(scope: Scope, { place, text }: Written): Effect[] {
  const effects = parseEffects(text)
  if (!effects) report(scope, place, `Cannot read "${text}". Write ${FORMS}, with commas between.`)
  return (effects ?? []).filter((effect) => {
    const fault = effectFault(scope, effect)
    if (fault) report(scope, place, fault)
    return !fault
  })
}
