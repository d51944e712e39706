import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { COMMON } from '@assets/copy/common'
import { endingsFoundAtom } from '@state/index'
import { AppText } from './AppText'

export function EndingsFound(): ReactElement {
  const { found, total } = useAtomValue(endingsFoundAtom)
  return (
    <AppText variant="caption" color="quiet" centered>
      {COMMON.endingsFound(found, total)}
    </AppText>
  )
}
