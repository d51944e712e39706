import { useIsFocused } from '@react-navigation/native'
import { useDeferredValue, type ReactElement, type ReactNode } from 'react'
import { AppearanceContext, useAppearance } from '@hooks/useAppearance'

interface ScreenAppearanceProps {
  children: ReactNode
}

/** Applies appearance changes to an unfocused screen at low priority, after the focused one. */
export function ScreenAppearance({ children }: ScreenAppearanceProps): ReactElement {
  const appearance = useAppearance()
  const deferredAppearance = useDeferredValue(appearance)
  const isFocused = useIsFocused()
  return (
    <AppearanceContext value={isFocused ? appearance : deferredAppearance}>
      {children}
    </AppearanceContext>
  )
}
