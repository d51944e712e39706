import * as v from 'valibot'
import type { Files } from './files'
import { storedValue, type Stored } from './storedValue'

export const FONTS = ['serif', 'sans', 'dyslexic'] as const
export const THEMES = ['light', 'sepia', 'dark'] as const
export const TEXT_SIZES = [14, 16, 18, 20, 22, 24, 26, 28]
export const LINE_SPACINGS = [1.2, 1.3, 1.4, 1.5, 1.6, 1.7, 1.8, 1.9, 2]

const lineSpacingSchema = v.pipe(
  v.number(),
  // In floating point, 1.6 + 0.1 is not quite 1.7.
  v.transform((spacing) => Math.round(spacing * 10) / 10),
  v.picklist(LINE_SPACINGS)
)

const settingsSchema = v.object({
  font: v.fallback(v.picklist(FONTS), 'serif'),
  textSize: v.fallback(v.picklist(TEXT_SIZES), 18),
  theme: v.fallback(v.picklist(THEMES), 'dark'),
  lineSpacing: v.fallback(lineSpacingSchema, 1.5),
  showLocked: v.fallback(v.boolean(), true),
  confirmChoice: v.fallback(v.boolean(), true),
  crashReports: v.fallback(v.boolean(), false),
})

export type Settings = v.InferOutput<typeof settingsSchema>

/** Each setting that is missing or bad takes its default. */
export function completeSettings(settings: Partial<Settings>): Settings {
  return v.parse(settingsSchema, settings)
}

export const DEFAULT_SETTINGS = completeSettings({})

export interface SettingsStore {
  read(): Promise<Stored<Settings>>
  /** Leaves the other settings as they are stored. */
  update(changes: Partial<Settings>): Promise<Settings>
}

export function createSettingsStore(files: Files): SettingsStore {
  const settings = storedValue(files, 'settings', settingsSchema)
  return {
    read: settings.read,
    update: (changes) => settings.update((stored) => completeSettings({ ...stored, ...changes })),
  }
}
