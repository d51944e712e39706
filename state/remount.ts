import { atom } from 'jotai/vanilla'
import { showAtom } from './page'
import { bookmarkedAtom } from './position'
import { answerAtom, questionAtom } from './questions'

/** Set when the views unmount but the store lives on, so that they remount at the same paragraph. */
export const prepareRemountAtom = atom(null, (get, set): void => {
  // The screen that awaits the answer has unmounted.
  const question = get(questionAtom)
  if (question) set(answerAtom, question, 'cancel')
  set(showAtom, get(bookmarkedAtom))
})
