import { Provider } from 'jotai'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { AppearanceProvider } from '@components/AppearanceProvider'
import type { Services } from '@modules/saves'
import { createAppStore, type AppStore } from '@state/index'
import { Shell } from './Shell'

// Android recreates the activity when the font size, display size or language changes. That
// remounts Root in the same JavaScript runtime, so the store is held outside the component.
const storesByServices = new WeakMap<Services, AppStore>()

function getAppStore(services: Services): AppStore {
  const store = storesByServices.get(services) ?? createAppStore(services)
  storesByServices.set(services, store)
  return store
}

interface RootProps {
  services: Services
}

export function Root({ services }: RootProps): ReactElement {
  return (
    <Provider store={getAppStore(services)}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppearanceProvider>
            <Shell />
          </AppearanceProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  )
}
