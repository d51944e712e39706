import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { RADIUS } from '@constants/layout'
import type { TextColor, Theme } from '@constants/themes'
import { useTheme } from '@hooks/useTheme'
import { AppText } from './AppText'
import { Tappable, type TappableProps } from './Tappable'

interface ButtonProps extends TappableProps {
  label: string
  detail?: string
  /** The one filled button of a screen or dialog. */
  main?: boolean
}

function colorsOf(
  theme: Theme,
  main: boolean,
  disabled: boolean
): { fill?: string; border: string; text: TextColor } {
  if (disabled) return { fill: theme.panel, border: theme.panel, text: 'quiet' }
  if (main) return { fill: theme.main, border: theme.main, text: 'onMain' }
  return { border: theme.red, text: 'red' }
}

export function Button({
  label,
  detail,
  main = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, border, text } = colorsOf(useTheme(), main, !!props.disabled)
  return (
    <Tappable
      {...props}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      <AppText variant="button" color={text} centered>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={text} centered>
          {detail}
        </AppText>
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    borderWidth: 2,
    borderRadius: RADIUS.button,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
})
