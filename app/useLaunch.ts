import { useFonts } from 'expo-font'
import { hide as hideSplash } from 'expo-splash-screen'
import { useSetAtom } from 'jotai'
import { useEffect, useState } from 'react'
import { notify } from '@components/Notices'
import { BUNDLED_FONTS } from '@constants/fonts'
import { launchAtom, type Notice } from '@state/index'

/** Holds the splash screen until the fonts, the settings and the autosave are in. */
export function useLaunch(): boolean {
  const launch = useSetAtom(launchAtom)
  const [launched, setLaunched] = useState<{ notice?: Notice }>()
  const [fontsLoaded, fontError] = useFonts(BUNDLED_FONTS)
  // The book can still be read in the system's fonts.
  const ready = launched !== undefined && (fontsLoaded || fontError !== null)

  useEffect(() => {
    void launch().then((notice) => setLaunched({ notice }))
  }, [launch])

  useEffect(() => {
    if (!ready) return
    hideSplash()
    if (launched.notice) notify(launched.notice)
  }, [ready, launched])

  return ready
}
