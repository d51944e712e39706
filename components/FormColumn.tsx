import { createContext, useCallback, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type ScrollView, type ScrollViewProps } from 'react-native'
import { GAP } from '@constants/layout'
import { SCROLL_CONTENT, ScrollColumn } from './ScrollColumn'

/** Scrolls `field` into view. The function's identity changes with the viewport's height. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null)

/** A `ScrollColumn` that keeps its focused `TextField` in view when the keyboard shrinks it. */
export function FormColumn({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const [viewportHeight, setViewportHeight] = useState(0)

  const scrollToField = useCallback(
    (field: View) => {
      if (!content.current || viewportHeight === 0) return
      field.measureLayout(content.current, (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + GAP - viewportHeight
        // A field that is taller than the viewport shows its top.
        const y = Math.max(0, Math.min(top, bottomAlignedOffset))
        scrollView.current?.scrollTo({ y, animated: false })
      })
    },
    [viewportHeight]
  )

  return (
    <ScrollColumn
      {...props}
      ref={scrollView}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.container}
    >
      <View ref={content} collapsable={false} style={[SCROLL_CONTENT, contentContainerStyle]}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollColumn>
  )
}

const styles = StyleSheet.create({
  // The padding is on `content`, so that positions measured from it are scroll offsets.
  container: { maxWidth: '100%', paddingHorizontal: 0, paddingVertical: 0 },
})
