import { useSetAtom } from 'jotai'
import type { ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { Notices } from '@components/Notices'
import { useDialog } from '@hooks/useDialog'
import { reportCrashAtom } from '@state/index'
import { CrashScreen } from './CrashScreen'
import { DialogHost } from './dialogs/DialogHost'
import { navigationStateAtom, Navigator } from './Navigator'
import { SystemBars } from './SystemBars'
import { useLaunch } from './useLaunch'
import { useLifecycle } from './useLifecycle'

export function Shell(): ReactElement | null {
  const ready = useLaunch()
  const reportCrash = useSetAtom(reportCrashAtom)
  const dialog = useDialog()
  const setNavigationState = useSetAtom(navigationStateAtom)
  useLifecycle()

  function resetToHome(): void {
    dialog.close()
    setNavigationState(undefined)
  }

  if (!ready) return null
  return (
    <>
      <SystemBars />
      <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash} onReset={resetToHome}>
        <Navigator />
        <DialogHost />
      </ErrorBoundary>
      <Notices />
    </>
  )
}
