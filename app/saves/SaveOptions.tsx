import type { ReactElement } from 'react'
import { SAVES } from '@assets/copy/saves'
import { Button } from '@components/Button'
import { Dialog } from '@components/dialog/Dialog'
import { useAction } from '@hooks/useAction'
import { useDialog } from '@hooks/useDialog'
import { deleteSaveAtom, type SaveEntry } from '@state/index'
import { describeSave } from './describeSave'
import { RenameDialog } from './RenameDialog'

interface SaveOptionsProps {
  entry: SaveEntry
}

export function SaveOptions({ entry }: SaveOptionsProps): ReactElement {
  const dialog = useDialog()
  const deleteSave = useAction(deleteSaveAtom)
  const { label, title } = describeSave(entry)
  const { slot } = entry
  return (
    <Dialog menu title={label} message={title} onClose={dialog.close}>
      {entry.state === 'ready' && slot !== 'auto' && (
        <Button
          label={SAVES.rename}
          onPress={() =>
            dialog.open(<RenameDialog slot={slot} current={entry.playthrough.slotLabel} />)
          }
        />
      )}
      <Button label={SAVES.delete} onPress={() => deleteSave(slot).then(dialog.close)} />
    </Dialog>
  )
}
