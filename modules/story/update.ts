import { clamp, type Holdings } from './effects'
import { restartChapter, statusAt } from './journey'
import type { StoryRepository } from './repository'
import type { Journey } from './types'

export type JourneyUpdate<J extends Journey> =
  /** The reader is on the same scene. */
  | { outcome: 'kept'; journey: J }
  /** The scene is gone, so the reader is back at the start of its chapter. */
  | { outcome: 'restarted'; journey: J }
  /** The chapter is gone too. */
  | { outcome: 'stranded' }

function refit(story: StoryRepository, saved: Holdings): Holdings {
  const stats: Holdings['stats'] = {}
  for (const def of story.getStatDefs()) {
    const value = saved.stats[def.key]
    if (def.kind !== 'flag') {
      stats[def.key] = typeof value === 'number' ? clamp(value, def) : def.initial
    } else if (value === true) {
      stats[def.key] = true
    }
  }
  return { stats, inventory: saved.inventory.filter((key) => story.getItem(key)) }
}

/** Fits a saved journey to the installed story. One that already fits comes back as it is. */
export function updateJourney<J extends Journey>(
  story: StoryRepository,
  saved: J
): JourneyUpdate<J> {
  const scene = story.getScene(saved.sceneId)
  // A scene can move to another chapter. The snapshot stays with its own while that exists.
  const chapter =
    story.getChapter(saved.chapterStart.chapterId) ?? story.getChapter((scene ?? saved).chapterId)
  if (!chapter) return { outcome: 'stranded' }

  const fits =
    saved.storyVersion === story.version &&
    saved.chapterId === scene?.chapterId &&
    saved.chapterStart.sceneId === chapter.firstSceneId
  if (fits) return { outcome: 'kept', journey: saved }

  const journey: J = {
    ...saved,
    ...refit(story, saved),
    storyVersion: story.version,
    chapterChoices: null,
    chapterStart: {
      ...saved.chapterStart,
      ...refit(story, saved.chapterStart),
      sceneId: chapter.firstSceneId,
      chapterId: chapter.id,
    },
  }
  return scene
    ? { outcome: 'kept', journey: { ...journey, chapterId: scene.chapterId, ...statusAt(scene) } }
    : { outcome: 'restarted', journey: restartChapter(story, journey) }
}
