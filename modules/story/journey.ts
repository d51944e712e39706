import { enabledChoices } from './choices'
import { applyEffects } from './effects'
import { requireScene, type StoryRepository } from './repository'
import type { Identity, Journey, Progress, Scene } from './types'

export const HISTORY_LIMIT = 500

export function statusAt(scene: Scene): Pick<Journey, 'status' | 'endingTitle'> {
  return { status: scene.isEnding ? 'ended' : 'active', endingTitle: scene.endingTitle }
}

export function beginJourney(story: StoryRepository, identity: Identity): Journey {
  const scene = requireScene(story, story.firstSceneId)
  const start: Progress = {
    sceneId: scene.id,
    chapterId: scene.chapterId,
    stats: Object.fromEntries(story.getNumberDefs().map((def) => [def.key, def.initial])),
    inventory: [],
    history: [],
  }
  return {
    name: identity.name,
    gender: identity.gender,
    orientation: identity.orientation,
    ...start,
    ...statusAt(scene),
    storyVersion: story.version,
    chapterStart: start,
    chapterChoices: [],
  }
}

/** Throws unless the current scene offers that choice, enabled. */
export function choose<J extends Journey>(story: StoryRepository, journey: J, choiceId: string): J {
  const scene = requireScene(story, journey.sceneId)
  const choice = enabledChoices(scene, journey).find(({ id }) => id === choiceId)
  if (!choice) throw new Error(`Scene "${scene.id}" does not offer the choice "${choiceId}".`)

  const target = requireScene(story, choice.targetSceneId)
  const progress: Progress = {
    sceneId: target.id,
    chapterId: target.chapterId,
    ...applyEffects(story, journey, choice.effects),
    history: journey.history.slice(1 - HISTORY_LIMIT).concat(choiceId),
  }
  const entersChapter = target.chapterId !== journey.chapterId
  return {
    ...journey,
    ...progress,
    ...statusAt(target),
    chapterStart: entersChapter ? progress : journey.chapterStart,
    chapterChoices: entersChapter ? [] : (journey.chapterChoices?.concat(choiceId) ?? null),
  }
}

export function restartChapter<J extends Journey>(story: StoryRepository, journey: J): J {
  const scene = requireScene(story, journey.chapterStart.sceneId)
  return { ...journey, ...journey.chapterStart, ...statusAt(scene), chapterChoices: [] }
}
