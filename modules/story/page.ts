import { visibleChoices } from './choices'
import { requireChapter, requireScene, type StoryRepository } from './repository'
import { plainText, renderLine, renderText, type Paragraph } from './text'
import type { Chapter, Journey } from './types'

export interface OfferedChoice {
  id: string
  text: Paragraph
  enabled: boolean
  /** Only on a choice that is greyed out. */
  lockedReason?: string
}

export interface Page {
  sceneId: string
  chapter: Chapter
  opensChapter: boolean
  paragraphs: Paragraph[]
  choices: OfferedChoice[]
  /** Only on an ending. */
  endingTitle?: string
}

export function viewPage(story: StoryRepository, journey: Journey, showLocked: boolean): Page {
  const scene = requireScene(story, journey.sceneId)
  const chapter = requireChapter(story, scene.chapterId)
  return {
    sceneId: scene.id,
    chapter,
    opensChapter: scene.id === chapter.firstSceneId && !journey.chapterChoices?.length,
    paragraphs: scene.paragraphs.flatMap((markup) => renderText(markup, journey)),
    choices: visibleChoices(scene, journey, showLocked).map(({ choice, enabled }) => ({
      id: choice.id,
      text: renderLine(choice.text, journey),
      enabled,
      lockedReason: enabled ? undefined : plainText(renderLine(choice.lockedReason ?? '', journey)),
    })),
    endingTitle: scene.endingTitle,
  }
}

/** "The story so far". Empty where the chapter has no recap. */
export function viewRecap(story: StoryRepository, journey: Journey): Paragraph[] {
  return renderText(requireChapter(story, journey.chapterId).recap ?? '', journey)
}
