import { atom } from 'jotai/vanilla'
import { servicesAtom, timestamp } from './services'
import { settingsAtom } from './settings'
import { storageAtom } from './writes'

/** Keeps a report if the reader has opted in. Never rejects: the app is already in trouble. */
export const reportCrashAtom = atom(null, async (get, _set, error: unknown): Promise<void> => {
  if (!get(settingsAtom).crashReports) return
  const { crashes, story } = get(servicesAtom)
  const details =
    error instanceof Error
      ? { message: error.message, stack: error.stack }
      : { message: String(error) }
  const report = { at: timestamp(get), storyVersion: story.version, ...details }
  await get(storageAtom)
    .inTurn(() => crashes.add(report))
    .catch(() => undefined)
})
