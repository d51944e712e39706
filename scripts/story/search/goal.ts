import type { Condition, Identity } from '@modules/story'
import { CommandError } from '../cli'
import { compileCondition } from '../compile/conditions'
import { didYouMean, type Scope } from '../compile/scope'
import type { Chart, Road, Stop } from './chart'

/** A condition to hold at the end, or roads of which to take one. */
export type Preference = { text: string } & ({ condition: Condition } | { roads: Road[] })

export interface Goal {
  /** Any one of these will do. */
  stops: Stop[]
  condition?: Condition
  /** Where absent, the search may be anyone. */
  reader?: Identity
  preferences?: Preference[]
  /** Preferences that only point the way: the goal is reached with or without them. */
  hints?: Preference[]
}

/** Every ending, or those with the title given. */
export function endingStops({ stops }: Chart, title?: string): Stop[] {
  return [...stops.values()].filter(({ scene }) =>
    title ? scene.endingTitle === title : scene.isEnding
  )
}

/** Reads a condition, a scene id or `scene-id/choice_id`. */
export function readPreference({ book, stops }: Chart, written: string): Preference {
  const text = written.trim()
  const scope: Scope = { ...book.scope, faults: [], readings: [] }
  const condition = compileCondition(scope, { place: { file: '', line: 0 }, text })
  if (scope.faults.length === 0) return { text, condition }

  const [sceneId, choiceId] = text.split('/')
  const stop = stops.get(sceneId)
  const roads = choiceId
    ? stop?.roads.filter(({ choice }) => choice.id === choiceId)
    : stop?.roadsIn
  if (roads?.length) return { text, roads }
  const guess = didYouMean(text, [...stops.keys(), ...scope.stats.keys()])
  throw new CommandError(
    `"${text}" is not a condition, a scene to go to or a scene-id/choice_id in the book.${guess}`
  )
}
