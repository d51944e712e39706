import type { ReactElement, Ref } from 'react'
import { StyleSheet, View, type Text } from 'react-native'
import { RADIUS } from '@constants/layout'
import { useTheme } from '@hooks/useTheme'
import { AppText, type AppTextProps } from './AppText'
import { optionFrame } from './optionFrame'
import { Section } from './Section'
import { Tappable } from './Tappable'

interface OptionGroupProps<Value extends string> {
  title: string
  titleRef?: Ref<Text>
  labels: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
  note?: string
  fontOf?: (value: Value) => AppTextProps['font']
}

export function OptionGroup<Value extends string>({
  title,
  titleRef,
  labels,
  value,
  onChange,
  note,
  fontOf,
}: OptionGroupProps<Value>): ReactElement {
  const theme = useTheme()
  return (
    <Section title={title} titleRef={titleRef}>
      <View role="radiogroup" aria-label={title} style={styles.group}>
        {(Object.keys(labels) as Value[]).map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, optionFrame(theme, option === value, 12)]}
          >
            <AppText variant="body" font={fontOf?.(option)} centered>
              {labels[option]}
            </AppText>
          </Tappable>
        ))}
      </View>
      {note !== undefined && (
        <AppText variant="caption" color="quiet" aria-live="polite">
          {note}
        </AppText>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { flexGrow: 1, minWidth: 64, maxWidth: '100%', borderRadius: RADIUS.button },
})
