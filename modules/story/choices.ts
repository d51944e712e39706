import { holds, type Facts } from './conditions'
import type { Choice, Scene } from './types'

export interface VisibleChoice {
  choice: Choice
  enabled: boolean
}

function deadEndExit({ choices }: Scene): Choice {
  return (
    choices.find((choice) => choice.visibleWhenLocked) ?? {
      id: 'continue',
      text: 'Continue',
      visibleWhenLocked: false,
      effects: [],
      targetSceneId: choices[0].targetSceneId,
    }
  )
}

/** The choices that the reader can take. Only an ending has none. */
export function enabledChoices(scene: Scene, facts: Facts): Choice[] {
  if (scene.isEnding || scene.choices.length === 0) return []
  const enabled = scene.choices.filter((choice) => holds(choice.condition, facts))
  return enabled.length > 0 ? enabled : [deadEndExit(scene)]
}

export function visibleChoices(scene: Scene, facts: Facts, showLocked: boolean): VisibleChoice[] {
  const open = enabledChoices(scene, facts)
  if (open.length === 0) return []
  return [...scene.choices, ...open.filter((choice) => !scene.choices.includes(choice))]
    .map((choice) => ({ choice, enabled: open.includes(choice) }))
    .filter(({ choice, enabled }) => enabled || (showLocked && choice.visibleWhenLocked))
}
