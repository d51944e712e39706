export type Notice =
  | 'saved'
  | 'overwritten'
  | 'renamed'
  | 'deleted'
  | 'chapterRestarted'
  /** An update removed the saved scene, so the save resumes at the start of its chapter. */
  | 'storyUpdated'
  | 'saveFailed'
  | 'renameFailed'
  | 'deleteFailed'
  | 'settingsDamaged'
  | 'settingsUnreadable'
  | 'settingsNewer'
  /** Why a save did not open: its entry's `state`. */
  | 'damaged'
  | 'unreadable'
  | 'newer'
  | 'stranded'

/** A screen shows the notice, if there is one, and moves on only when `done`. */
export interface Outcome<Problem = never> {
  done: boolean
  notice?: Notice
  /** What is wrong with the text that the reader typed. */
  problem?: Problem
}

export const NOT_DONE: Outcome = { done: false }
