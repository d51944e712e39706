import { useAtomValue } from 'jotai'
import { THEMES, type Theme } from '@constants/themes'
import { settingsAtom } from '@state/index'

export function useTheme(): Theme {
  return THEMES[useAtomValue(settingsAtom).theme]
}
