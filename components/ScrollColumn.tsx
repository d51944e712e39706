import type { ReactElement, Ref } from 'react'
import { Platform, ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native'
import { COLUMN, GUTTER } from '@constants/layout'

export const SCROLL_CONTENT: ViewStyle = {
  ...COLUMN,
  flexGrow: 1,
  gap: 24,
  paddingVertical: GUTTER,
}

interface ScrollColumnProps extends ScrollViewProps {
  ref?: Ref<ScrollView>
}

export function ScrollColumn({ contentContainerStyle, ...props }: ScrollColumnProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A browser's keyboard scrolls only what it can focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...props}
      contentContainerStyle={[SCROLL_CONTENT, contentContainerStyle]}
    />
  )
}
