import { atom } from 'jotai/vanilla'
import { completeSettings, DEFAULT_SETTINGS, type Settings } from '@modules/saves'
import { servicesAtom } from './services'
import { writeSoonAtom } from './writes'

export const storedSettingsAtom = atom(DEFAULT_SETTINGS)

// Only these are written, so the defaults shown after a failed read never replace stored settings.
const changedSettingsAtom = atom<Partial<Settings>>({})

export const settingsAtom = atom((get) =>
  completeSettings({ ...get(storedSettingsAtom), ...get(changedSettingsAtom) })
)

/** Subscribers are notified only when this setting changes. */
export const isConfirmEnabledAtom = atom((get) => get(settingsAtom).confirmChoice)

export const changeSettingsAtom = atom(null, (get, set, changes: Partial<Settings>): void => {
  const { settings, crashes } = get(servicesAtom)
  const changed = { ...get(changedSettingsAtom), ...changes }
  set(changedSettingsAtom, changed)
  set(writeSoonAtom, 'settings', () => settings.update(changed))
  if (changes.crashReports === false) set(writeSoonAtom, 'crashes', () => crashes.clear())
})
