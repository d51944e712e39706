import { useAtomValue, useSetAtom } from 'jotai'
import type { Settings } from '@modules/saves'
import { changeSettingsAtom, settingsAtom } from '@state/index'

/** One setting, as the props of its control. */
export function useSetting<Key extends keyof Settings>(
  key: Key
): { value: Settings[Key]; onChange: (value: Settings[Key]) => void } {
  const change = useSetAtom(changeSettingsAtom)
  return { value: useAtomValue(settingsAtom)[key], onChange: (value) => change({ [key]: value }) }
}
