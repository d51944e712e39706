import type { Notice, WriteKind } from '@state/index'
import { STRANDED, UNOPENABLE } from './saves'

export const NOTICES: Record<Notice, string> = {
  saved: 'Saved',
  overwritten: 'Save replaced',
  renamed: 'Renamed',
  deleted: 'Deleted',
  chapterRestarted: 'Chapter restarted',
  storyUpdated:
    'The story was updated and your page has changed, so you are back at the start of this chapter.',
  saveFailed: 'Couldn’t save to that slot. Free some storage and try again.',
  renameFailed: 'Couldn’t rename that save. Free some storage and try again.',
  deleteFailed: 'Couldn’t delete that save. Try again.',
  settingsDamaged: 'Your settings were damaged and have been reset. Choose them again in Settings.',
  settingsUnreadable:
    'Your settings couldn’t be read, so the usual ones are in use. Reopen the app to try again.',
  settingsNewer: 'Your settings are from a newer version. Update Ground Rent to use them.',
  damaged: UNOPENABLE.damaged.detail,
  unreadable: 'That save couldn’t be read, and has been left as it is. Try again in a moment.',
  newer: UNOPENABLE.newer.detail,
  stranded: STRANDED,
}

export const FAILED_WRITES: Record<WriteKind, string> = {
  autosave:
    'Your place isn’t being saved. You can read on, but free some storage before you close the app.',
  settings: 'Your settings couldn’t be saved. Storage may be full.',
  endings: 'The ending you found couldn’t be recorded. Storage may be full.',
  crashes: 'Old crash reports couldn’t be removed.',
}

export const RETRY = 'Retry'
