import { createRepository } from '@modules/story'
import type { Choice, Scene, StatDef, Story } from '@modules/story'

export function choice(id: string, targetSceneId: string, rest: Partial<Choice> = {}): Choice {
  return {
    id,
    text: `Choose ${id}.`,
    visibleWhenLocked: false,
    effects: [],
    targetSceneId,
    ...rest,
  }
}

export function scene(id: string, choices: Choice[], rest: Partial<Scene> = {}): Scene {
  return { id, chapterId: 'one', paragraphs: [`This is ${id}.`], choices, isEnding: false, ...rest }
}

export function ending(id: string, endingTitle: string, rest: Partial<Scene> = {}): Scene {
  return scene(id, [], { isEnding: true, endingTitle, ...rest })
}

const capitalised = (key: string) => key[0].toUpperCase() + key.slice(1)

export function stat(key: string, rest: Partial<StatDef> = {}): StatDef {
  return { key, kind: 'resource', min: 0, max: 100, initial: 0, label: capitalised(key), ...rest }
}

export function flag(key: string): StatDef {
  return stat(key, { kind: 'flag', max: 1, initial: false })
}

/** Serves scenes from memory. Unless given, each chapter starts at the first scene that names it. */
export function memoryStory(scenes: Scene[], rest: Partial<Story> = {}) {
  const story: Story = {
    id: 'test',
    version: '1',
    firstSceneId: scenes[0].id,
    chapters: [...new Set(scenes.map(({ chapterId }) => chapterId))].map((id, index) => ({
      id,
      order: index + 1,
      title: capitalised(id),
      firstSceneId: scenes.find(({ chapterId }) => chapterId === id)!.id,
    })),
    statDefs: [],
    items: [],
    endingTitles: [...new Set(scenes.flatMap(({ endingTitle }) => endingTitle ?? []))],
    ...rest,
  }
  return createRepository(story, {
    getScene: (id) => scenes.find((candidate) => candidate.id === id),
    getStatDefs: () => story.statDefs,
  })
}
