import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useRef, type RefObject } from 'react'
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  ScrollView,
  ScrollViewProps,
} from 'react-native'
import { anchorAt, isOffsetMeasured, offsetOf, type Anchor } from './readingPosition'

interface ReadingPosition {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> }
  measure: (block: number, event: LayoutChangeEvent) => void
}

/** Opens a page at a paragraph, keeps that in view as the text reflows, and reports each new one. */
export function useReadingPosition(
  start: number,
  onParagraph?: (paragraph: number) => void
): ReadingPosition {
  const navigation = useNavigation()
  const scroller = useRef<ScrollView>(null)
  const heights = useRef<number[]>([])
  const anchor = useRef<Anchor>({ block: start > 0 ? start + 1 : 0, share: 0 })
  const contentHeight = useRef(0)
  /** The latest scroll offset, while a block at or above it has no measured height. */
  const pendingOffset = useRef<number | null>(null)

  const restore = useCallback(() => {
    const y = offsetOf(heights.current, anchor.current)
    if (y > 0 && pendingOffset.current === null) scroller.current?.scrollTo({ y, animated: false })
  }, [])
  useFocusEffect(restore)

  function moveAnchor(offset: number): void {
    pendingOffset.current = null
    anchor.current = anchorAt(heights.current, offset)
    onParagraph?.(Math.max(0, anchor.current.block - 1))
  }

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    if (!isOffsetMeasured(heights.current, contentOffset.y)) {
      pendingOffset.current = contentOffset.y
      return
    }
    pendingOffset.current = null
    const end = contentSize.height - layoutMeasurement.height
    const reflowing = Math.abs(contentSize.height - contentHeight.current) > 2
    const moved =
      Math.abs(contentOffset.y - Math.min(end, offsetOf(heights.current, anchor.current))) > 1
    if (!moved || reflowing || !navigation.isFocused()) return
    moveAnchor(contentOffset.y)
  }

  return {
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => follow(nativeEvent),
      onContentSizeChange: (_width, height) => {
        contentHeight.current = height
        restore()
      },
    },
    // Heights are summed because a browser reports a change of size but not of position.
    measure: (block, { nativeEvent }) => {
      if (nativeEvent.layout.height === 0) return
      heights.current[block] = nativeEvent.layout.height
      const offset = pendingOffset.current
      if (offset !== null && isOffsetMeasured(heights.current, offset)) moveAnchor(offset)
      else if (block <= anchor.current.block) restore()
    },
  }
}
