import type { Chapter, ItemDef, Scene, StatDef, Story } from './types'

export interface StoryRepository {
  version: string
  firstSceneId: string
  getScene(id: string): Scene | undefined
  getChapter(id: string): Chapter | undefined
  getChapters(): Chapter[]
  /** Every definition, thousands of flags included. Prefer `getNumberDefs`. */
  getStatDefs(): StatDef[]
  /** Attributes, resources, relationships and factions, in the order declared. */
  getNumberDefs(): StatDef[]
  getNumberDef(key: string): StatDef | undefined
  getItem(key: string): ItemDef | undefined
  getEndingTitles(): string[]
}

/** `outline` need hold no flag definitions: only `getStatDefs` serves those. */
export function createRepository(
  outline: Story,
  { getScene, getStatDefs }: Pick<StoryRepository, 'getScene' | 'getStatDefs'>
): StoryRepository {
  const numberDefs = outline.statDefs.filter((def) => def.kind !== 'flag')
  const numbers = new Map(numberDefs.map((def) => [def.key, def]))
  const chapters = new Map(outline.chapters.map((chapter) => [chapter.id, chapter]))
  const items = new Map(outline.items.map((item) => [item.key, item]))
  return {
    version: outline.version,
    firstSceneId: outline.firstSceneId,
    getScene,
    getStatDefs,
    getChapter: (id) => chapters.get(id),
    getChapters: () => outline.chapters,
    getNumberDefs: () => numberDefs,
    getNumberDef: (key) => numbers.get(key),
    getItem: (key) => items.get(key),
    getEndingTitles: () => outline.endingTitles,
  }
}

export function requireScene(story: StoryRepository, id: string): Scene {
  const scene = story.getScene(id)
  if (!scene) throw new Error(`The story has no scene "${id}".`)
  return scene
}

export function requireChapter(story: StoryRepository, id: string): Chapter {
  const chapter = story.getChapter(id)
  if (!chapter) throw new Error(`The story has no chapter "${id}".`)
  return chapter
}
