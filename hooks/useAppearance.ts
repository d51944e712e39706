import { createContext, useContext } from 'react'
import type { Settings } from '@modules/saves'

export interface Appearance extends Pick<Settings, 'font' | 'textSize' | 'lineSpacing' | 'theme'> {
  /** The system's text scale. */
  fontScale: number
}

export const AppearanceContext = createContext<Appearance | null>(null)

export function useAppearance(): Appearance {
  const appearance = useContext(AppearanceContext)
  if (!appearance) throw new Error('useAppearance must be called inside an AppearanceProvider.')
  return appearance
}
