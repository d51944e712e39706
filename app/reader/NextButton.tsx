import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { READER } from '@assets/copy/reader'
import { Button } from '@components/Button'
import { useAction } from '@hooks/useAction'
import { confirmChoiceAtom, selectedChoiceAtom } from '@state/index'

interface NextButtonProps {
  pageKey: number
}

export function NextButton({ pageKey }: NextButtonProps): ReactElement {
  const selected = useAtomValue(selectedChoiceAtom)
  const confirm = useAction(confirmChoiceAtom)
  return (
    <Button
      main
      label={READER.next}
      disabled={selected === null}
      onPress={() => confirm(pageKey)}
    />
  )
}
