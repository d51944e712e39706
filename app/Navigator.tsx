import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { atom, useStore } from 'jotai'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { useReducedMotion } from '@hooks/useReducedMotion'
import { useTheme } from '@hooks/useTheme'
import { AboutScreen } from './about/AboutScreen'
import { HomeScreen } from './home/HomeScreen'
import { ReaderScreen } from './reader/ReaderScreen'
import type { Routes } from './routes'
import { SavesScreen } from './saves/SavesScreen'
import { ScreenAppearance } from './ScreenAppearance'
import { SettingsScreen } from './settings/SettingsScreen'
import { SetupScreen } from './setup/SetupScreen'
import { StatsScreen } from './stats/StatsScreen'

const Stack = createStackNavigator<Routes>()

/** The stack that a remounted Navigator restores. */
export const navigationStateAtom = atom<NavigationState | undefined>(undefined)

export function Navigator(): ReactElement {
  const store = useStore()
  const { dark, ground } = useTheme()
  const animation = useReducedMotion() ? 'none' : undefined
  const colors = { ...DefaultTheme.colors, background: ground, card: ground }
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark, colors }}
      initialState={store.get(navigationStateAtom)}
      onStateChange={(state) => store.set(navigationStateAtom, state)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          // The default disables iOS's back swipe when `animation` is 'none'.
          gestureEnabled: Platform.OS === 'ios',
          cardStyle: { flex: 1 },
        }}
        screenLayout={({ children }) => <ScreenAppearance>{children}</ScreenAppearance>}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="Stats" component={StatsScreen} />
        <Stack.Screen name="Saves" component={SavesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
