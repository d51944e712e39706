import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@hooks/useTheme'
import type { KnownStat } from '@modules/story'

interface StatBarProps {
  stat: KnownStat
}

/** Fills from zero, which has a tick where the range runs below it. */
export function StatBar({ stat: { min, max, value } }: StatBarProps): ReactElement {
  const theme = useTheme()
  const percent = (amount: number): `${number}%` => `${(100 * amount) / (max - min)}%`
  const zero = Math.max(min, 0)
  const fill = {
    left: percent(Math.min(value, zero) - min),
    width: percent(Math.abs(value - zero)),
  }
  return (
    <View style={[styles.bar, styles.track, { backgroundColor: theme.line }]}>
      <View style={[styles.bar, fill, { backgroundColor: theme.bar }]} />
      {min < 0 && (
        <View style={[styles.tick, { left: percent(-min), backgroundColor: theme.quiet }]} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  track: { marginVertical: 6 },
  tick: { position: 'absolute', top: -3, width: 2, height: 12, marginLeft: -1 },
})
