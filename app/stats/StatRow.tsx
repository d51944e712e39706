import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { STATS } from '@assets/copy/stats'
import { AppText } from '@components/AppText'
import { GAP } from '@constants/layout'
import type { KnownStat } from '@modules/story'
import { StatBar } from './StatBar'

interface StatRowProps {
  stat: KnownStat
}

/** Skips `toLocaleString` below 1,000, because it creates an Intl formatter, which is slow. */
function formatMagnitude(magnitude: number): string {
  return magnitude < 1000 ? String(magnitude) : magnitude.toLocaleString('en-US')
}

function amountOf({ value, min, money }: KnownStat): string {
  const plus = min < 0 && value > 0 ? '+' : ''
  return `${value < 0 ? '−' : plus}${money ? '$' : ''}${formatMagnitude(Math.abs(value))}`
}

function meterOf(stat: KnownStat): ViewProps {
  return {
    // Phones have no role of their own for a meter.
    role: 'progressbar',
    'aria-label': stat.reminder ? `${stat.label}. ${stat.reminder}` : stat.label,
    'aria-valuemin': stat.min,
    'aria-valuemax': stat.max,
    'aria-valuenow': stat.value,
    'aria-valuetext': STATS.onScale(amountOf(stat), stat.min, stat.max),
  }
}

export function StatRow({ stat }: StatRowProps): ReactElement {
  const hasBar = stat.kind !== 'resource'
  return (
    <View accessible testID={`stat-${stat.key}`} {...(hasBar && meterOf(stat))}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.label}>
          {stat.label}
        </AppText>
        <AppText variant="label" style={styles.amount}>
          {amountOf(stat)}
        </AppText>
      </View>
      {!!stat.reminder && (
        <AppText variant="caption" color="quiet">
          {stat.reminder}
        </AppText>
      )}
      {hasBar && <StatBar stat={stat} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP },
  label: { flex: 1 },
  amount: { minWidth: 64, textAlign: 'right' },
})
