import type { ReactElement } from 'react'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { AppText } from './AppText'

interface ProblemProps {
  message: string
  id?: string
}

/** Something went wrong: shown in red, and spoken. */
export function Problem({ message, id }: ProblemProps): ReactElement {
  useAnnouncement(message)
  return (
    <AppText id={id} role="alert" variant="caption" color="red">
      {message}
    </AppText>
  )
}
