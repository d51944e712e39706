import { beginJourney, enabledChoices, GENDERS, ORIENTATIONS } from '@modules/story'
import type { Choice, Facts, Identity, Scene, StoryRepository } from '@modules/story'
import { applyEffectInPlace } from '@modules/story/effects'
import { tally } from '../collections'

export const READERS: Identity[] = GENDERS.flatMap((gender) =>
  ORIENTATIONS.map((orientation) => ({ name: 'Rook', gender, orientation }))
)

/** A playthrough that comes to one scene this often is going round in circles. */
const MOST_VISITS = 200

export interface Step {
  scene: Scene
  choice: Choice
  /** Whether there was anything else to choose. */
  isDecision: boolean
}

export interface Walk {
  reader: Identity
  steps: Step[]
  /** An ending, unless the walk was stopped or left the story. */
  last: Scene
}

/** Sees every scene, endings too, and stops the walk by picking nothing. */
export type Picker = (open: Choice[], scene: Scene, facts: Facts) => Choice | undefined

/**
 * Plays by the app's rules. It changes one set of facts in place, where `choose` copies them for
 * the save, which makes it fast enough to play a long book many thousands of times.
 */
export function walk(
  story: StoryRepository,
  reader: Identity,
  picker: Picker,
  start: Pick<Facts, 'stats' | 'inventory'> & { sceneId: string } = beginJourney(story, reader)
): Walk {
  const { name, gender, orientation } = reader
  const { stats, inventory } = start
  const facts: Facts = { name, gender, orientation, stats, inventory, history: [] }
  const steps: Step[] = []
  const visits = new Map<Scene, number>()
  let last = story.getScene(start.sceneId)!
  while (tally(visits, last) <= MOST_VISITS) {
    const open = enabledChoices(last, facts)
    const choice = picker(open, last, facts)
    if (!choice) break
    steps.push({ scene: last, choice, isDecision: open.length > 1 })
    for (const effect of choice.effects) applyEffectInPlace(story, facts, effect)
    facts.history[0] = choice.id
    const next = story.getScene(choice.targetSceneId)
    if (!next) break
    last = next
  }
  return { reader, steps, last }
}
