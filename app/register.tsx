import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { Services } from '@modules/saves'
import { Root } from './Root'

export function registerApp(services: Services): void {
  void preventAutoHideAsync()
  registerRootComponent(() => <Root services={services} />)
}
