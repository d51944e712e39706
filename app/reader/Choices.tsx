import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { READER } from '@assets/copy/reader'
import { GAP } from '@constants/layout'
import { useAction } from '@hooks/useAction'
import {
  isConfirmEnabledAtom,
  selectChoiceAtom,
  selectedChoiceAtom,
  type ReaderPage,
} from '@state/index'
import { ChoiceRow } from './ChoiceRow'

interface ChoicesProps {
  page: ReaderPage
}

export function Choices({ page }: ChoicesProps): ReactElement {
  const isConfirmEnabled = useAtomValue(isConfirmEnabledAtom)
  const selected = useAtomValue(selectedChoiceAtom)
  const select = useAction(selectChoiceAtom)
  return (
    <View
      role={isConfirmEnabled ? 'radiogroup' : 'group'}
      aria-label={READER.choices}
      style={styles.choices}
    >
      {page.choices.map((choice) => (
        <ChoiceRow
          key={choice.id}
          choice={choice}
          selected={isConfirmEnabled ? choice.id === selected : undefined}
          onPress={() => select(page.key, choice.id)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  choices: { gap: GAP },
})
