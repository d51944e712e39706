import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { READER } from '@assets/copy/reader'
import { Button } from '@components/Button'
import { useAction } from '@hooks/useAction'
import { confirmChoiceAtom, pageKeyAtom, selectedChoiceAtom } from '@state/index'

export function NextButton(): ReactElement {
  const pageKey = useAtomValue(pageKeyAtom)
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
