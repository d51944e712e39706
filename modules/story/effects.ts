import { numberOf } from './conditions'
import type { StoryRepository } from './repository'
import type { Effect, Progress, StatDef } from './types'

export type Holdings = Pick<Progress, 'stats' | 'inventory'>

export function clamp(value: number, { min, max }: StatDef): number {
  return Math.min(max, Math.max(min, value))
}

/** Changes `draft`, which the caller must own. */
export function applyEffectInPlace(story: StoryRepository, draft: Holdings, effect: Effect): void {
  const { key } = effect
  switch (effect.op) {
    case 'add':
    case 'set': {
      const def = story.getNumberDef(key)
      if (!def) throw new Error(`The story has no number "${key}".`)
      const base = effect.op === 'add' ? numberOf(draft, key) : 0
      draft.stats[key] = clamp(base + effect.value, def)
      break
    }
    case 'flagOn':
      draft.stats[key] = true
      break
    case 'flagOff':
      delete draft.stats[key]
      break
    case 'addItem':
      if (!draft.inventory.includes(key)) draft.inventory = [...draft.inventory, key]
      break
    case 'removeItem':
      draft.inventory = draft.inventory.filter((item) => item !== key)
  }
}

export function applyEffects(story: StoryRepository, from: Holdings, effects: Effect[]): Holdings {
  const stats = effects.length > 0 ? { ...from.stats } : from.stats
  const draft = { stats, inventory: from.inventory }
  for (const effect of effects) applyEffectInPlace(story, draft, effect)
  return draft
}
