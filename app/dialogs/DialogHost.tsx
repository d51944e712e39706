import { useAtomValue, useSetAtom } from 'jotai'
import { useState, type ReactElement } from 'react'
import { DialogModal } from '@components/dialog/DialogModal'
import { screenDialogAtom, useDialog } from '@hooks/useDialog'
import { answerAtom, busyAtom, questionAtom, type Question } from '@state/index'
import { QuestionDialog } from './QuestionDialog'

/** An answered question stays up until its action asks another or ends, so that nothing flickers. */
function useQuestion(): Question | null {
  const asked = useAtomValue(questionAtom)
  const busy = useAtomValue(busyAtom)
  const [last, setLast] = useState(asked)
  const shown = asked ?? (busy ? last : null)
  if (shown !== last) setLast(shown)
  return shown
}

export function DialogHost(): ReactElement | null {
  const question = useQuestion()
  const answer = useSetAtom(answerAtom)
  const screenDialog = useAtomValue(screenDialogAtom)
  const dialog = useDialog()
  if (!question)
    return screenDialog && <DialogModal onClose={dialog.close}>{screenDialog}</DialogModal>
  return (
    <DialogModal onClose={() => answer(question, 'cancel')}>
      <QuestionDialog question={question} onAnswer={(given) => answer(question, given)} />
    </DialogModal>
  )
}
