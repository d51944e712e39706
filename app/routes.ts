import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack'

export type Routes = {
  Home: undefined
  Setup: undefined
  /** Looking back is a second Reader on top of the first, which keeps its place underneath. */
  Reader: { lookingBack: true } | undefined
  Stats: undefined
  Saves: undefined
  Settings: undefined
  About: undefined
}

export type Navigation = StackNavigationProp<Routes>
export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>

/** Leaves only Home beneath Reader, so that Back goes there. */
export function openReader(navigation: Pick<Navigation, 'reset' | 'getState'>): void {
  const { key } = navigation.getState().routes[0]
  navigation.reset({ index: 1, routes: [{ name: 'Home', key }, { name: 'Reader' }] })
}
