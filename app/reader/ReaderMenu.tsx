import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { COMMON } from '@assets/copy/common'
import { LOOK_BACK, READER } from '@assets/copy/reader'
import { SETTINGS } from '@assets/copy/settings'
import { Button } from '@components/Button'
import { Dialog } from '@components/dialog/Dialog'
import { useAction } from '@hooks/useAction'
import { useDialog } from '@hooks/useDialog'
import { pageAtom, restartChapterAtom, saveToSlotAtom } from '@state/index'
import type { ScreenProps } from '../routes'

type ReaderMenuProps = Pick<ScreenProps<'Reader'>, 'navigation'>

export function ReaderMenu({ navigation }: ReaderMenuProps): ReactElement {
  const page = useAtomValue(pageAtom)
  const { close } = useDialog()
  const saveToSlot = useAction(saveToSlotAtom)
  const restartChapter = useAction(restartChapterAtom)

  function leave(go: () => void): void {
    close()
    go()
  }

  return (
    <Dialog menu title={READER.menu} onClose={close}>
      {page?.canLookBack && (
        <Button
          label={LOOK_BACK.title}
          onPress={() => leave(() => navigation.push('Reader', { lookingBack: true }))}
        />
      )}
      <Button label={READER.saveToSlot} onPress={() => saveToSlot().then(close)} />
      <Button label={SETTINGS.title} onPress={() => leave(() => navigation.navigate('Settings'))} />
      {page?.endingTitle === undefined && (
        <Button label={READER.restartChapter} onPress={() => restartChapter().then(close)} />
      )}
      <Button label={COMMON.home} onPress={() => leave(() => navigation.popTo('Home'))} />
    </Dialog>
  )
}
