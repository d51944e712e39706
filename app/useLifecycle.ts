import { useSetAtom } from 'jotai'
import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'
import { catchUpAtom, reportCrashAtom } from '@state/index'

/** Retries failed writes as the app comes and goes, and finishes them before a crash closes it. */
export function useLifecycle(): void {
  const catchUp = useSetAtom(catchUpAtom)
  const reportCrash = useSetAtom(reportCrashAtom)

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void catchUp())
    return () => subscription.remove()
  }, [catchUp])

  useEffect(() => {
    if (Platform.OS === 'web') return
    const systemHandler = ErrorUtils.getGlobalHandler()
    ErrorUtils.setGlobalHandler(async (error, isFatal) => {
      await Promise.all([catchUp(), reportCrash(error)])
      systemHandler(error, isFatal)
    })
    return () => ErrorUtils.setGlobalHandler(systemHandler)
  }, [catchUp, reportCrash])
}
