import { useState, type ReactElement } from 'react'
import { NOTICES } from '@assets/copy/notices'
import { RENAME, SAVES } from '@assets/copy/saves'
import { Button } from '@components/Button'
import { Dialog } from '@components/dialog/Dialog'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useDialog } from '@hooks/useDialog'
import type { ManualSlot } from '@modules/saves'
import { renameSaveAtom } from '@state/index'

interface RenameDialogProps {
  slot: ManualSlot
  current: string
}

export function RenameDialog({ slot, current }: RenameDialogProps): ReactElement {
  const dialog = useDialog()
  const rename = useAction(renameSaveAtom, dialog.close)
  const [label, setLabel] = useState(current)
  const [error, setError] = useState<string>()

  async function submit(): Promise<void> {
    const { done, problem, notice } = await rename(slot, label)
    if (problem) setError(RENAME.problems[problem])
    // The dialog stays open to keep what was typed, and would hide the notice.
    else if (!done && notice) setError(NOTICES[notice])
  }

  return (
    <Dialog title={RENAME.title} takesFocus={false} onClose={dialog.close}>
      <TextField
        label={RENAME.label}
        hint={RENAME.hint}
        error={error}
        value={label}
        onChangeText={setLabel}
        onChange={() => setError(undefined)}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus
      />
      <Button main label={SAVES.rename} onPress={submit} />
    </Dialog>
  )
}
