import type { ReactNode } from 'react'
import { useDeferredMount } from '@hooks/useDeferredMount'

interface DeferredMountProps {
  children: ReactNode
}

/** Mounts `children` in a low-priority render after its parent's initial render. */
export function DeferredMount({ children }: DeferredMountProps): ReactNode {
  return useDeferredMount() ? children : null
}
