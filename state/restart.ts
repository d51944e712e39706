import { restartChapter } from '@modules/story'
import { exclusiveAction } from './exclusive'
import { NOT_DONE, type Outcome } from './outcome'
import { playAtom, playthroughAtom } from './page'
import { storyAtom } from './services'
import { consentAtom, findUnsavedAtom } from './unsaved'

/** Restart Chapter. It always asks first, and an ended playthrough stays ended. */
export const restartChapterAtom = exclusiveAction(async (get, set): Promise<Outcome> => {
  const playthrough = get(playthroughAtom)
  if (playthrough?.status !== 'active') return NOT_DONE

  const unsaved = await set(findUnsavedAtom)
  const consent = await set(consentAtom, { kind: 'restartChapter', unsaved })
  if (!consent.done) return consent

  const restarted = restartChapter(get(storyAtom), playthrough)
  set(playAtom, { ...restarted, paragraph: undefined, changeLine: undefined })
  return { done: true, notice: 'chapterRestarted' }
})
