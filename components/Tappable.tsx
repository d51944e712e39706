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
import { useTapGuard } from '@hooks/doubleTap'
import { rememberOpener } from './dialog/opener'
import { checkableKeys } from './checkableKeys'

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>
  onPress?: () => void
  onLongPress?: () => void
}

/** The base of every control: a 44-point target, a pressed state and the double-tap guard. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  onLongPress,
  ...props
}: TappableProps): ReactElement {
  const view = useRef<View>(null)
  const guardTap = useTapGuard()

  function run(handler?: () => void): void {
    guardTap(() => {
      rememberOpener(view)
      handler?.()
    })
  }

  return (
    <Pressable
      ref={view}
      role={role}
      {...((role === 'radio' || role === 'switch') && checkableKeys)}
      {...props}
      onPress={() => run(onPress)}
      onLongPress={onLongPress && (() => run(onLongPress))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
})
