import { holds, numberOf, type Facts } from './conditions'
import type { StoryRepository } from './repository'
import { heldItems } from './stats'
import type { ItemDef, StatDef } from './types'

export type Change =
  { kind: 'stat'; stat: StatDef; by: number } | { kind: 'gained' | 'lost'; items: ItemDef[] }

/** What really changed, after clamping. Flags and people not yet met stay secret. */
export function changesBetween(story: StoryRepository, before: Facts, after: Facts): Change[] {
  const changes: Change[] = []
  for (const stat of story.getNumberDefs()) {
    if (after.stats[stat.key] === before.stats[stat.key]) continue
    const by = numberOf(after, stat.key) - numberOf(before, stat.key)
    if (by !== 0 && holds(stat.met, after)) changes.push({ kind: 'stat', stat, by })
  }

  function addItems(kind: 'gained' | 'lost', held: Facts, notHeld: Facts): void {
    if (held.inventory === notHeld.inventory) return
    const items = heldItems(story, held).filter(({ key }) => !notHeld.inventory.includes(key))
    if (items.length > 0) changes.push({ kind, items })
  }
  addItems('gained', after, before)
  addItems('lost', before, after)
  return changes
}

function describe(change: Change): string {
  if (change.kind === 'stat') {
    const { stat, by } = change
    return `${stat.label} ${by > 0 ? '+' : '−'}${stat.money ? '$' : ''}${Math.abs(by)}`
  }
  const labels = change.items.map((item) => item.label).join(', ')
  return `${change.kind === 'gained' ? 'Gained' : 'Lost'}: ${labels}`
}

/** "Food −10 · Gained: railroad flare", or an empty string. */
export function changeLine(changes: Change[]): string {
  return changes.map(describe).join(' · ')
}
