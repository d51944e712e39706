import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLUMN, GAP } from '@constants/layout'
import { useTheme } from '@hooks/useTheme'
import { ClearArea } from './ClearArea'
import { StorageWarning } from './StorageWarning'

interface ScreenProps {
  header?: ReactNode
  /** Stays at the foot, above the keyboard. */
  bar?: ReactNode
  children: ReactNode
}

export function Screen({ header, bar, children }: ScreenProps): ReactElement {
  const theme = useTheme()
  return (
    <ClearArea color={theme.ground}>
      {header}
      <View role="main" style={styles.main}>
        <StorageWarning />
        {children}
        {bar && (
          <View style={[styles.bar, { borderColor: theme.line }]}>
            <View style={COLUMN}>{bar}</View>
          </View>
        )}
      </View>
    </ClearArea>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  bar: { borderTopWidth: 1, paddingVertical: GAP },
})
