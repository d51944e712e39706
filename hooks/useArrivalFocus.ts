import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, type RefObject } from 'react'
import type { Text } from 'react-native'
import { focusScreenStart } from './focus'

/** A ref for the text that a screen reader starts from whenever this screen comes to the front. */
export function useArrivalFocus(): RefObject<Text | null> {
  const target = useRef<Text>(null)
  useFocusEffect(useCallback(() => (target.current ? focusScreenStart(target) : undefined), []))
  return target
}
