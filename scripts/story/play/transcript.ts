import { beginJourney, changeLine, changesBetween, choose, viewPage } from '@modules/story'
import type { OfferedChoice, Page, Paragraph, StoryRepository } from '@modules/story'
import type { Walk } from './walk'

export interface TranscriptOptions {
  chapterId?: string
  showIds?: boolean
}

function printParagraph(paragraph: Paragraph): string {
  return paragraph
    .map(({ text, italic }) => (italic ? text.replace(/.*\S/, '*$&*') : text))
    .join('')
}

function printPage(page: Page, chosenId: string | undefined, showIds: boolean): string[] {
  function printChoice({ id, text, enabled, lockedReason }: OfferedChoice): string {
    const mark = id === chosenId ? '>' : enabled ? '-' : 'x'
    const notes = `${enabled ? '' : ` (${lockedReason})`}${showIds ? ` [${id}]` : ''}`
    return `  ${mark} ${printParagraph(text)}${notes}`
  }
  return [
    page.opensChapter ? `# Chapter ${page.chapter.order}: ${page.chapter.title}` : '',
    showIds ? `## ${page.sceneId}` : '',
    ...page.paragraphs.map(printParagraph),
    page.choices.map(printChoice).join('\n'),
    page.endingTitle ? `# End: ${page.endingTitle}` : '',
  ]
}

/** Plays the walk again exactly as the app would, and sets down each page. */
export function transcriptOf(
  story: StoryRepository,
  { reader, steps }: Walk,
  { chapterId, showIds = false }: TranscriptOptions = {}
): string {
  const blocks: string[] = []
  let journey = beginJourney(story, reader)
  for (const id of [...steps.map((step) => step.choice.id), undefined]) {
    const next = id ? choose(story, journey, id) : journey
    if (!chapterId || journey.chapterId === chapterId) {
      const changed = changeLine(changesBetween(story, journey, next))
      blocks.push(
        ...printPage(viewPage(story, journey, true), id, showIds),
        changed && `  (${changed})`
      )
    }
    journey = next
  }
  return blocks.filter(Boolean).join('\n\n')
}
