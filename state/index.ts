// All that screens use. An action that needs the reader's say puts its question in `questionAtom`
// and waits for `answerAtom`, so one dialog at the root serves them all.
export { beginAtom } from './begin'
export { confirmChoiceAtom, selectChoiceAtom, selectedChoiceAtom } from './choosing'
export { reportCrashAtom } from './crashes'
export { deleteSaveAtom } from './deleting'
export { endingsFoundAtom } from './endings'
export { busyAtom } from './exclusive'
export { launchAtom } from './launch'
export { continueAtom, loadAtom } from './loading'
export type { Notice, Outcome } from './outcome'
export {
  earlierPagesAtom,
  pageAtom,
  pageKeyAtom,
  pageShownAtom,
  playthroughAtom,
  type ReaderPage,
} from './page'
export { markParagraphAtom } from './position'
export { answerAtom, questionAtom, type Answer, type Question } from './questions'
export { renameSaveAtom } from './renaming'
export { restartChapterAtom } from './restart'
export type { SaveEntry } from './saveEntry'
export { autosaveAtom, canContinueAtom, refreshSavesAtom, saveListAtom } from './saveList'
export { saveToSlotAtom } from './saving'
export { createAppStore, storyAtom, type AppStore } from './services'
export { changeSettingsAtom, isConfirmEnabledAtom, settingsAtom } from './settings'
export { SETTLE_MS } from './settling'
export { catchUpAtom, failedWritesAtom, type WriteKind } from './writes'
