import type { ViewStyle } from 'react-native'
import type { Theme } from '@constants/themes'

/** A selected option's border is thicker as well as blue. It grows inward, so that no text moves. */
export function optionFrame(theme: Theme, selected: boolean, inset: number): ViewStyle {
  const borderWidth = selected ? 3 : 1
  return {
    backgroundColor: theme.panel,
    borderColor: selected ? theme.selected : theme.line,
    borderWidth,
    padding: inset - borderWidth,
  }
}
