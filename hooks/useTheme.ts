import { THEMES, type Theme } from '@constants/themes'
import { useAppearance } from './useAppearance'

export function useTheme(): Theme {
  return THEMES[useAppearance().theme]
}
