import { useIsFocused } from '@react-navigation/native'
import { useAtomValue, useStore } from 'jotai'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { FAILED_WRITES, RETRY } from '@assets/copy/notices'
import { COLUMN, GAP } from '@constants/layout'
import { getScreenStart, moveFocus } from '@hooks/focus'
import { useTheme } from '@hooks/useTheme'
import { catchUpAtom, failedWritesAtom } from '@state/index'
import { Problem } from './Problem'
import { TextButton } from './TextButton'

/** Stays up from a failed write until one succeeds. */
export function StorageWarning(): ReactElement | null {
  const theme = useTheme()
  const failed = useAtomValue(failedWritesAtom)
  const store = useStore()
  const inFront = useIsFocused()

  async function retryWrites(): Promise<void> {
    await store.set(catchUpAtom)
    // Success unmounts the focused Retry button.
    if (store.get(failedWritesAtom).length === 0) moveFocus(getScreenStart())
  }

  if (failed.length === 0 || !inFront) return null
  return (
    <View style={[styles.band, { backgroundColor: theme.panel, borderColor: theme.red }]}>
      <View style={styles.row}>
        <View style={styles.message}>
          <Problem message={FAILED_WRITES[failed.includes('autosave') ? 'autosave' : failed[0]]} />
        </View>
        <TextButton label={RETRY} variant="headerLink" onPress={retryWrites} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 1 },
  row: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 8 },
  message: { flex: 1 },
})
