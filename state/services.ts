import { atom, createStore, type Getter } from 'jotai/vanilla'
import type { Services } from '@modules/saves'

export type AppStore = ReturnType<typeof createStore>

const givenServicesAtom = atom<Services | null>(null)

export const servicesAtom = atom((get): Services => {
  const services = get(givenServicesAtom)
  if (!services) throw new Error('This store has no services. Make it with createAppStore.')
  return services
})

export const storyAtom = atom((get) => get(servicesAtom).story)

/** One run of the app. Set `launchAtom` and wait for it before showing a screen. */
export function createAppStore(services: Services): AppStore {
  const store = createStore()
  store.set(givenServicesAtom, services)
  return store
}

export function timestamp(get: Getter): string {
  return new Date(get(servicesAtom).clock.now()).toISOString()
}
