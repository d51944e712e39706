import type { Playthrough, Slot, Stored } from '@modules/saves'
import { requireChapter, updateJourney, type Chapter, type StoryRepository } from '@modules/story'

/** A slot as the reader sees it. Only a `ready` one opens. Any but an `empty` one can be deleted. */
export type SaveEntry<S extends Slot = Slot> = { slot: S } & (
  | { state: 'empty' | 'damaged' | 'unreadable' | 'newer' }
  /** An update removed its scene and its chapter. */
  | { state: 'stranded'; playthrough: Playthrough }
  /** Fitted to the installed story. `restarted` if that took it back to its chapter's start. */
  | { state: 'ready'; playthrough: Playthrough; chapter: Chapter; restarted: boolean }
)

export function toEntry<S extends Slot>(
  story: StoryRepository,
  slot: S,
  stored: Stored<Playthrough>
): SaveEntry<S> {
  if (stored.state !== 'ok') return { slot, state: stored.state }
  const update = updateJourney(story, stored.value)
  if (update.outcome === 'stranded') return { slot, state: 'stranded', playthrough: stored.value }
  const restarted = update.outcome === 'restarted'
  return {
    slot,
    state: 'ready',
    playthrough: restarted
      ? { ...update.journey, paragraph: undefined, changeLine: undefined }
      : update.journey,
    chapter: requireChapter(story, update.journey.chapterId),
    restarted,
  }
}
