import type { ReactElement } from 'react'
import { QUESTIONS } from '@assets/copy/questions'
import { READER } from '@assets/copy/reader'
import { Button } from '@components/Button'
import { Dialog } from '@components/dialog/Dialog'
import type { Answer, Question } from '@state/index'
import { SaveCard } from '../saves/SaveCard'

interface QuestionDialogProps {
  question: Question
  onAnswer: (answer: Answer) => void
}

interface Wording {
  title: string
  message: string
  confirm: string
}

function wordingOf(question: Exclude<Question, { kind: 'pickSlot' }>): Wording {
  switch (question.kind) {
    case 'newGame':
    case 'load':
      return { ...QUESTIONS[question.kind], message: QUESTIONS.unsaved(question.unsaved) }
    case 'replaceAutosave':
      return { ...QUESTIONS.replaceAutosave, message: QUESTIONS.unopened[question.state] }
    default:
      return QUESTIONS[question.kind]
  }
}

export function QuestionDialog({ question, onAnswer }: QuestionDialogProps): ReactElement {
  const cancel = (): void => onAnswer('cancel')
  if (question.kind === 'pickSlot') {
    return (
      <Dialog title={READER.saveToSlot} onClose={cancel}>
        {question.entries.map((entry) => (
          <SaveCard key={entry.slot} entry={entry} onPress={() => onAnswer(entry.slot)} />
        ))}
      </Dialog>
    )
  }

  const { title, message, confirm } = wordingOf(question)
  const canKeep = 'unsaved' in question && question.unsaved !== null
  return (
    <Dialog title={title} message={message} onClose={cancel}>
      {'entry' in question && <SaveCard entry={question.entry} />}
      {canKeep && <Button main label={QUESTIONS.keep} onPress={() => onAnswer('keep')} />}
      <Button main={!canKeep} label={confirm} onPress={() => onAnswer('confirm')} />
    </Dialog>
  )
}
