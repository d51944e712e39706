import type { Condition, Effect, StatDef } from '@modules/story'
import { clamp } from '@modules/story/effects'
import type { Scope } from '../compile/scope'

/** What is certain about a reader's state. An absent key is unknown. */
export interface Bounds {
  numbers: Map<string, { min: number; max: number }>
  flags: Map<string, boolean>
  items: Map<string, boolean>
  lastChoiceId?: string
}

export const UNKNOWN_BOUNDS: Bounds = { numbers: new Map(), flags: new Map(), items: new Map() }

/** The exact value of each of `keys` at the start of the book. */
export function getInitialBounds({ stats, items }: Scope, keys: Set<string>): Bounds {
  const bounds: Bounds = { numbers: new Map(), flags: new Map(), items: new Map() }
  for (const key of keys) {
    const initial = stats.get(key)?.initial
    if (typeof initial === 'number') bounds.numbers.set(key, { min: initial, max: initial })
    if (typeof initial === 'boolean') bounds.flags.set(key, initial)
    if (items.has(key)) bounds.items.set(key, false)
  }
  return bounds
}

/** Equal bounds give equal strings, in whatever order their effects were applied. */
export function serializeBounds({ numbers, flags, items, lastChoiceId }: Bounds): string {
  return JSON.stringify([[...numbers].sort(), [...flags].sort(), [...items].sort(), lastChoiceId])
}

export function advanceBounds(
  bounds: Bounds,
  choiceId: string,
  effects: Effect[],
  stats: Map<string, StatDef>
): Bounds {
  const numbers = new Map(bounds.numbers)
  const flags = new Map(bounds.flags)
  const items = new Map(bounds.items)
  for (const effect of effects) {
    const { op, key } = effect
    if (op === 'flagOn' || op === 'flagOff') flags.set(key, op === 'flagOn')
    if (op === 'addItem' || op === 'removeItem') items.set(key, op === 'addItem')
    if (op === 'set') numbers.set(key, { min: effect.value, max: effect.value })
    if (op === 'add') {
      const statDef = stats.get(key)!
      const { min, max } = numbers.get(key) ?? statDef
      numbers.set(key, {
        min: clamp(min + effect.value, statDef),
        max: clamp(max + effect.value, statDef),
      })
    }
  }
  return { numbers, flags, items, lastChoiceId: choiceId }
}

/** True only if `condition` evaluates to `expected` in every state within `bounds`. */
export function isGuaranteed(
  condition: Condition,
  expected: boolean,
  bounds: Bounds,
  stats: Map<string, StatDef>
): boolean {
  if ('children' in condition) {
    const { op, children } = condition
    if (op === 'not') return isGuaranteed(children[0], !expected, bounds, stats)
    const results = children.map((child) => isGuaranteed(child, expected, bounds, stats))
    const needsEveryChild = (op === 'and') === expected
    return needsEveryChild ? results.every(Boolean) : results.some(Boolean)
  }
  const { op, key } = condition
  if (!('value' in condition)) {
    if (op === 'flag') return bounds.flags.get(key) === expected
    if (op === 'has') return bounds.items.get(key) === expected
    return bounds.lastChoiceId !== undefined && (bounds.lastChoiceId === key) === expected
  }
  const { value } = condition
  // No effect sets gender or orientation, so both stay unknown.
  if (typeof value === 'string') return false
  const { min, max } = bounds.numbers.get(key) ?? stats.get(key)!
  if (op === 'gte') return expected ? min >= value : max < value
  if (op === 'lte') return expected ? max <= value : min > value
  return expected ? min === value && max === value : value < min || value > max
}
