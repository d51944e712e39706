import * as v from 'valibot'
import type { Files } from './files'
import { storedValue, type Stored } from './storedValue'

export const CRASH_LIMIT = 20
export const CRASH_TEXT_LIMIT = 4000

const clippedText = v.pipe(
  v.string(),
  v.transform((text) => text.slice(0, CRASH_TEXT_LIMIT))
)

const reportSchema = v.object({
  at: v.string(),
  storyVersion: v.string(),
  message: clippedText,
  stack: v.optional(clippedText),
})

export type CrashReport = v.InferOutput<typeof reportSchema>

/** The latest reports, oldest first. The app never sends them. */
export interface CrashQueue {
  read(): Promise<Stored<CrashReport[]>>
  add(report: CrashReport): Promise<void>
  clear(): Promise<void>
}

export function createCrashQueue(files: Files): CrashQueue {
  const reports = storedValue(files, 'crashes', v.array(reportSchema))
  return {
    read: reports.read,
    clear: reports.delete,
    async add(report) {
      await reports.update((stored = []) => [...stored, report].slice(-CRASH_LIMIT))
    },
  }
}
