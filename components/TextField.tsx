import { useContext, useEffect, useId, useRef, useState, type ReactElement, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { RADIUS } from '@constants/layout'
import { typeSpec, typeStyle } from '@constants/typography'
import { useHasSettled } from '@hooks/doubleTap'
import { useAppearance } from '@hooks/useAppearance'
import { useTheme } from '@hooks/useTheme'
import { AppText } from './AppText'
import { ScrollToFieldContext } from './FormColumn'
import { Problem } from './Problem'
import { Section } from './Section'

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string
  hint: string
  error?: string
  ref?: Ref<TextInput>
}

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  const theme = useTheme()
  const appearance = useAppearance()
  const noteId = useId()
  const field = useRef<View>(null)
  const scrollToField = useContext(ScrollToFieldContext)
  const hasSettled = useHasSettled()
  const [isFocused, setIsFocused] = useState(false)

  useEffect(() => {
    if (isFocused && field.current) scrollToField?.(field.current)
  }, [isFocused, error, scrollToField])

  const { fontFamily, fontSize } = typeStyle(typeSpec('button', appearance), appearance.font)
  const colors = {
    color: theme.text,
    backgroundColor: theme.panel,
    borderColor: error ? theme.red : theme.quiet,
  }
  return (
    <Section title={label}>
      <View ref={field} collapsable={false} style={[styles.field, !hasSettled && styles.inert]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={noteId}
          autoCorrect={false}
          returnKeyType="done"
          // Submitting keeps the focus. react-native-web does not support `submitBehavior`.
          blurOnSubmit={false}
          // In landscape, Android's full-screen editor would hide the error and the submit button.
          disableFullscreenUI
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          cursorColor={theme.selected}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, fontSize }, colors]}
        />
        {error ? (
          <Problem id={noteId} message={error} />
        ) : (
          <AppText id={noteId} variant="caption" color="quiet">
            {hint}
          </AppText>
        )}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  inert: { pointerEvents: 'none' },
  input: {
    minHeight: 52,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
})
