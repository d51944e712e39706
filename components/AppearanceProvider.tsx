import { useAtomValue } from 'jotai'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { AppearanceContext } from '@hooks/useAppearance'
import { settingsAtom } from '@state/index'

interface AppearanceProviderProps {
  children: ReactNode
}

/**
 * Subscribes to the settings and the font scale once for the whole tree. Calling these hooks in
 * every text component would cost each one two subscriptions and a second render on mount.
 */
export function AppearanceProvider({ children }: AppearanceProviderProps): ReactElement {
  const { font, textSize, lineSpacing, theme } = useAtomValue(settingsAtom)
  const { fontScale } = useWindowDimensions()
  const appearance = useMemo(
    () => ({ font, textSize, lineSpacing, theme, fontScale }),
    [font, textSize, lineSpacing, theme, fontScale]
  )
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>
}
