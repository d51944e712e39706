import { atom } from 'jotai/vanilla'
import { servicesAtom, timestamp } from './services'
import { settingsAtom } from './settings'
import { storageAtom } from './writes'

/** Keeps a report if the reader has opted in. Never rejects: the app is already in trouble. */
export const reportCrashAtom = atom(null, async (get, _set, error: unknown): Promise<void> => {
  const { crashes, story } = get(servicesAtom)
  const details =
    error instanceof Error
      ? { message: error.message, stack: error.stack }
      : { message: String(error) }
  const report = { at: timestamp(get), storyVersion: story.version, ...details }
  await get(storageAtom)
    .inTurn(async () => {
      // Checked in turn, so that a report cannot land after opting out has cleared them.
      if (get(settingsAtom).crashReports) await crashes.add(report)
    })
    .catch(() => undefined)
})
