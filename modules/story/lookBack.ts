import { changesBetween, type Change } from './changes'
import { choose, restartChapter } from './journey'
import { viewPage, type OfferedChoice, type Page } from './page'
import type { StoryRepository } from './repository'
import type { Journey } from './types'

export interface EarlierPage extends Page {
  chosen: OfferedChoice
  /** What `chosen` changed. */
  changes: Change[]
}

export function canLookBack(journey: Journey): boolean {
  return Boolean(journey.chapterChoices?.length)
}

/** This chapter's pages before the current one, as they were read, oldest first. */
export function earlierPages(story: StoryRepository, journey: Journey): EarlierPage[] {
  const pages: EarlierPage[] = []
  let past = restartChapter(story, journey)
  for (const id of journey.chapterChoices ?? []) {
    const page = viewPage(story, past, false)
    const chosen = page.choices.find((choice) => choice.id === id)
    // A record that doesn't fit the story would show pages that the reader never saw.
    if (!chosen) return []
    const next = choose(story, past, id)
    pages.push({ ...page, chosen, changes: changesBetween(story, past, next) })
    past = next
  }
  return pages
}
