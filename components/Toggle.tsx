import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GAP } from '@constants/layout'
import { useTheme } from '@hooks/useTheme'
import { AppText } from './AppText'
import { Tappable } from './Tappable'

interface ToggleProps {
  label: string
  note: string
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the switch: the system's own is under 44 points tall. */
export function Toggle({ label, note, value, onChange }: ToggleProps): ReactElement {
  const theme = useTheme()
  const on = {
    backgroundColor: theme.selected,
    borderColor: theme.selected,
    alignItems: 'flex-end',
  } as const
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="quiet">
          {note}
        </AppText>
      </View>
      <View style={[styles.track, value ? on : { borderColor: theme.quiet }]}>
        <View style={[styles.thumb, { backgroundColor: value ? theme.ground : theme.quiet }]} />
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1, gap: 2 },
  track: { width: 50, borderWidth: 2, borderRadius: 15, padding: 3 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
})
