import { createRepository, type StoryRepository } from './repository'
import { lastAtMost } from './sorted'
import type { Scene, Story } from './types'

/** What the story build writes. Each function loads one JSON file. */
export interface StoryBundle {
  /** The story without its flags. */
  outline: Story
  loadStory(): Story
  /** Scenes are sorted by id and cut into parts, so each part's first id is all the index needed. */
  firstIds: string[]
  loadPart(index: number): Scene[]
}

export function openBundle(bundle: StoryBundle): StoryRepository {
  const loaded = new Map<string, Scene>()

  function loadScene(id: string): Scene | undefined {
    const part = lastAtMost(bundle.firstIds, id)
    if (part >= 0) bundle.loadPart(part).forEach((scene) => loaded.set(scene.id, scene))
    return loaded.get(id)
  }

  return createRepository(bundle.outline, {
    getScene: (id) => loaded.get(id) ?? loadScene(id),
    getStatDefs: () => bundle.loadStory().statDefs,
  })
}
