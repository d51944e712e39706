import { atom } from 'jotai/vanilla'
import { reachedEndingsAtom, recordEndingAtom } from './endings'
import type { Notice } from './outcome'
import { currentEntryAtom } from './saveList'
import { servicesAtom } from './services'
import { storedSettingsAtom } from './settings'

/**
 * Reads what Home needs, and never rejects. An autosave that cannot be opened shows in the
 * `state` of `autosaveAtom`.
 */
export const launchAtom = atom(null, async (get, set): Promise<Notice | undefined> => {
  const services = get(servicesAtom)
  const [settings, endings, autosave] = await Promise.all([
    services.settings.read(),
    services.endings.read(),
    set(currentEntryAtom, 'auto'),
  ])
  if (settings.state === 'ok') set(storedSettingsAtom, settings.value)
  if (endings.state === 'ok') set(reachedEndingsAtom, endings.value)
  // The app may have been quit between saving an ending and counting it.
  if (autosave.state === 'ready') set(recordEndingAtom, autosave.playthrough.endingTitle)
  return settings.state === 'ok' || settings.state === 'empty' ? undefined : 'settingsUnreadable'
})
