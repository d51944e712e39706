import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface ClearAreaProps {
  color: string
  children: ReactNode
}

/** Paints the whole window, and keeps its children clear of the system's bars and the keyboard. */
export function ClearArea({ color, children }: ClearAreaProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets()
  const margins = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }
  return (
    // An edge-to-edge Android window no longer resizes for the keyboard, so both systems pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the margin counts toward its height.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: color }]}
    >
      <View style={[styles.fill, margins]}>{children}</View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
