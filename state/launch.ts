import { atom } from 'jotai/vanilla'
import type { Settings, Stored } from '@modules/saves'
import { mergeStoredEndingsAtom } from './endings'
import type { Notice } from './outcome'
import { currentEntryAtom, recordSavedEndingsAtom, refreshSavesAtom } from './saveList'
import { servicesAtom } from './services'
import { changeSettingsAtom, storedSettingsAtom } from './settings'

const SETTINGS_NOTICES: Partial<Record<Stored<Settings>['state'], Notice>> = {
  damaged: 'settingsDamaged',
  unreadable: 'settingsUnreadable',
  newer: 'settingsNewer',
}

/**
 * Reads what Home needs, and never rejects. An autosave that cannot be opened shows in the
 * `state` of `autosaveAtom`.
 */
export const launchAtom = atom(null, async (get, set): Promise<Notice | undefined> => {
  const services = get(servicesAtom)
  const [settings, endings] = await Promise.all([
    services.settings.read(),
    services.endings.read(),
    set(currentEntryAtom, 'auto'),
  ])
  if (settings.state === 'ok') set(storedSettingsAtom, settings.value)
  // An empty change replaces the damaged file with the defaults, so the notice appears once.
  if (settings.state === 'damaged') set(changeSettingsAtom, {})
  if (endings.state === 'ok') set(mergeStoredEndingsAtom, endings.value)
  if (endings.state === 'damaged') await set(refreshSavesAtom)
  // The app may have been quit between saving an ending and counting it.
  set(recordSavedEndingsAtom)
  return SETTINGS_NOTICES[settings.state]
})
