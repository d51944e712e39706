import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { HOME } from '@assets/copy/home'
import { AppText } from '@components/AppText'
import { Button } from '@components/Button'
import { useAction } from '@hooks/useAction'
import { autosaveAtom, canContinueAtom, continueAtom } from '@state/index'
import { describeSave } from '../saves/describeSave'

interface ContinueButtonProps {
  onOpened: () => void
}

/** Continue or, where the autosave cannot be opened, the reason that it is missing. */
export function ContinueButton({ onOpened }: ContinueButtonProps): ReactElement | null {
  const autosave = useAtomValue(autosaveAtom)
  const canContinue = useAtomValue(canContinueAtom)
  const resume = useAction(continueAtom, onOpened)
  if (canContinue)
    return (
      <Button main label={HOME.continue} detail={describeSave(autosave).title} onPress={resume} />
    )
  if (autosave.state === 'empty' || autosave.state === 'ready') return null
  return (
    <AppText variant="caption" color="red" centered>
      {HOME.autosaveUnopened}
    </AppText>
  )
}
