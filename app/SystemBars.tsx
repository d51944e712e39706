import { NavigationBar } from 'expo-navigation-bar'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type ReactElement } from 'react'
import { Appearance, Platform } from 'react-native'
import { useTheme } from '@hooks/useTheme'

export function SystemBars(): ReactElement {
  const { dark, ground } = useTheme()
  useEffect(() => {
    void setBackgroundColorAsync(ground)
  }, [ground])
  // Scroll indicators and text selection menus follow the native colour scheme.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(dark ? 'dark' : 'light')
  }, [dark])
  // Both styles name the colour of the bar's symbols. The bars themselves are clear.
  const symbols = dark ? 'light' : 'dark'
  return (
    <>
      <StatusBar style={symbols} />
      <NavigationBar style={symbols} />
    </>
  )
}
