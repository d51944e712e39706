import { atom, useAtomValue } from 'jotai'
import { AccessibilityInfo } from 'react-native'

const reducedMotionAtom = atom(true)
reducedMotionAtom.onMount = (set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set)
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', set)
  return () => subscription.remove()
}

export function useReducedMotion(): boolean {
  return useAtomValue(reducedMotionAtom)
}
