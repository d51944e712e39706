import type { ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { SETTINGS } from '@assets/copy/settings'
import { AppText } from '@components/AppText'
import { Button } from '@components/Button'

interface StepperProps {
  label: string
  steps: readonly number[]
  value: number
  format: (value: number) => string
  onChange: (value: number) => void
}

export function Stepper({ label, steps, value, format, onChange }: StepperProps): ReactElement {
  function stepButton(sign: string, name: string, by: number): ReactElement {
    const next = steps[steps.indexOf(value) + by]
    function step(): void {
      onChange(next)
      AccessibilityInfo.announceForAccessibility(format(next))
    }
    return (
      <Button
        label={sign}
        aria-label={name}
        disabled={next === undefined}
        onPress={step}
        style={styles.button}
      />
    )
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.controls}>
        {stepButton('−', SETTINGS.decrease(label), -1)}
        <AppText variant="label" role="status" centered style={styles.value}>
          {format(value)}
        </AppText>
        {stepButton('+', SETTINGS.increase(label), 1)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  label: { flexGrow: 1, minWidth: 100 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 72 },
  button: { minWidth: 48, minHeight: 48, paddingVertical: 0 },
})
