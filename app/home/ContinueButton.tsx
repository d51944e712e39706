import { atom, useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { HOME } from '@assets/copy/home'
import { AppText } from '@components/AppText'
import { Button } from '@components/Button'
import { useAction } from '@hooks/useAction'
import { autosaveAtom, canContinueAtom, continueAtom } from '@state/index'
import { formatSaveTitle } from '../saves/describeSave'

// Home stays mounted under Reader. Primitive values keep it from rendering on every autosave.
const autosaveStateAtom = atom((get) => get(autosaveAtom).state)
const autosaveTitleAtom = atom((get) => {
  const autosave = get(autosaveAtom)
  return autosave.state === 'ready' ? formatSaveTitle(autosave) : undefined
})

interface ContinueButtonProps {
  onOpened: () => void
}

/** Continue or, where the autosave cannot be opened, the reason that it is missing. */
export function ContinueButton({ onOpened }: ContinueButtonProps): ReactElement | null {
  const autosaveState = useAtomValue(autosaveStateAtom)
  const autosaveTitle = useAtomValue(autosaveTitleAtom)
  const canContinue = useAtomValue(canContinueAtom)
  const resume = useAction(continueAtom, onOpened)
  if (canContinue)
    return <Button main label={HOME.continue} detail={autosaveTitle} onPress={resume} />
  if (autosaveState === 'empty' || autosaveState === 'ready') return null
  return (
    <AppText variant="caption" color="red" centered>
      {HOME.autosaveUnopened}
    </AppText>
  )
}
