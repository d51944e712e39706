import { useIsFocused } from '@react-navigation/native'
import { useAtomValue, useSetAtom } from 'jotai'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { FAILED_WRITES, RETRY } from '@assets/copy/notices'
import { COLUMN, GAP } from '@constants/layout'
import { useTheme } from '@hooks/useTheme'
import { catchUpAtom, failedWritesAtom } from '@state/index'
import { Problem } from './Problem'
import { TextButton } from './TextButton'

/** Stays up from a failed write until one succeeds. */
export function StorageWarning(): ReactElement | null {
  const theme = useTheme()
  const failed = useAtomValue(failedWritesAtom)
  const catchUp = useSetAtom(catchUpAtom)
  const inFront = useIsFocused()
  if (failed.length === 0 || !inFront) return null
  return (
    <View style={[styles.band, { backgroundColor: theme.panel, borderColor: theme.red }]}>
      <View style={styles.row}>
        <View style={styles.message}>
          <Problem message={FAILED_WRITES[failed.includes('autosave') ? 'autosave' : failed[0]]} />
        </View>
        <TextButton label={RETRY} variant="headerLink" onPress={catchUp} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 1 },
  row: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 8 },
  message: { flex: 1 },
})
