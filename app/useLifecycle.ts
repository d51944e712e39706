import { useSetAtom } from 'jotai'
import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'
import { screenDialogAtom } from '@hooks/useDialog'
import { catchUpAtom, prepareRemountAtom, reportCrashAtom } from '@state/index'

/** Retries failed writes as the app comes and goes, and finishes them before a crash closes it. */
export function useLifecycle(): void {
  const catchUp = useSetAtom(catchUpAtom)
  const reportCrash = useSetAtom(reportCrashAtom)
  const prepareRemount = useSetAtom(prepareRemountAtom)
  const setScreenDialog = useSetAtom(screenDialogAtom)

  // The store outlives the views, and an open dialog holds callbacks into them.
  useEffect(
    () => () => {
      setScreenDialog(null)
      prepareRemount()
    },
    [setScreenDialog, prepareRemount]
  )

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
