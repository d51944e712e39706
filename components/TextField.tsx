import { useId, type ReactElement, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { RADIUS } from '@constants/layout'
import { typeSpec, typeStyle } from '@constants/typography'
import { useAppearance } from '@hooks/useAppearance'
import { useTheme } from '@hooks/useTheme'
import { AppText } from './AppText'
import { Problem } from './Problem'
import { Section } from './Section'

interface TextFieldProps extends TextInputProps {
  label: string
  hint: string
  error?: string
  ref?: Ref<TextInput>
}

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  const theme = useTheme()
  const appearance = useAppearance()
  const noteId = useId()
  const { fontFamily, fontSize } = typeStyle(typeSpec('button', appearance), appearance.font)
  const colors = {
    color: theme.text,
    backgroundColor: theme.panel,
    borderColor: error ? theme.red : theme.quiet,
  }
  return (
    <Section title={label}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={noteId}
        autoCorrect={false}
        returnKeyType="done"
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        cursorColor={theme.selected}
        {...props}
        style={[styles.input, { fontFamily, fontSize }, colors]}
      />
      {error ? (
        <Problem id={noteId} message={error} />
      ) : (
        <AppText id={noteId} variant="caption" color="quiet">
          {hint}
        </AppText>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
})
