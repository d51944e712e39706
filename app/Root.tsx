import { Provider } from 'jotai'
import { useState, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { AppearanceProvider } from '@components/AppearanceProvider'
import type { Services } from '@modules/saves'
import { createAppStore } from '@state/index'
import { Shell } from './Shell'

interface RootProps {
  services: Services
}

export function Root({ services }: RootProps): ReactElement {
  const [store] = useState(() => createAppStore(services))
  return (
    <Provider store={store}>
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
