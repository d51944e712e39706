import { useRef, type ReactElement } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native'
import { TARGET } from '@constants/layout'
import { rememberOpener } from './dialog/opener'
import { checkableKeys } from './checkableKeys'

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>
  onPress?: () => void
}

/** The base of every control: big enough for a thumb, and dimmed while pressed. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  ...props
}: TappableProps): ReactElement {
  const view = useRef<View>(null)
  return (
    <Pressable
      ref={view}
      role={role}
      {...((role === 'radio' || role === 'switch') && checkableKeys)}
      {...props}
      onPress={() => {
        rememberOpener(view)
        onPress?.()
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
})
