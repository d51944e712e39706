import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { GAP, RADIUS } from '@constants/layout'
import { useTheme } from '@hooks/useTheme'

export function Panel({ style, ...props }: ViewProps): ReactElement {
  const { panel, red } = useTheme()
  return (
    <View {...props} style={[styles.panel, { backgroundColor: panel, borderColor: red }, style]} />
  )
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: 2,
    borderRadius: RADIUS.panel,
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
})
