import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { RADIUS } from '@constants/layout'
import { AppText } from '@components/AppText'
import { optionFrame } from '@components/optionFrame'
import { Prose } from '@components/Prose'
import { Tappable } from '@components/Tappable'
import { useTheme } from '@hooks/useTheme'
import type { OfferedChoice } from '@modules/story'

interface ChoiceRowProps {
  choice: OfferedChoice
  /** Left out where a tap chooses at once, which makes the row a button. */
  selected?: boolean
  onPress: () => void
}

export function ChoiceRow({ choice, selected, onPress }: ChoiceRowProps): ReactElement {
  const theme = useTheme()
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={!choice.enabled}
      onPress={onPress}
      style={[styles.row, optionFrame(theme, !!selected, 16), !choice.enabled && styles.locked]}
    >
      <Prose variant="choice" color={choice.enabled ? 'text' : 'quiet'} spans={choice.text} />
      {!!choice.lockedReason && (
        <AppText variant="aside" color="quiet">
          {choice.lockedReason}
        </AppText>
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.panel, gap: 2 },
  locked: { backgroundColor: 'transparent', borderStyle: 'dashed', borderWidth: 2, padding: 14 },
})
