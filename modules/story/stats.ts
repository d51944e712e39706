import { holds, numberOf, type Facts } from './conditions'
import type { StoryRepository } from './repository'
import { plainText, renderLine } from './text'
import type { ItemDef, StatDef } from './types'

export interface KnownStat extends StatDef {
  value: number
}

/** The numbers that the reader may see: no flags, and nobody they have yet to meet. */
export function knownStats(story: StoryRepository, facts: Facts): KnownStat[] {
  return story
    .getNumberDefs()
    .filter((def) => holds(def.met, facts))
    .map((def) => ({
      ...def,
      value: numberOf(facts, def.key),
      reminder: def.reminder && plainText(renderLine(def.reminder, facts)),
    }))
}

export function heldItems(story: StoryRepository, facts: Facts): ItemDef[] {
  return facts.inventory.flatMap((key) => story.getItem(key) ?? [])
}
