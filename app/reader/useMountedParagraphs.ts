import { useWindowDimensions } from 'react-native'
import { GUTTER, MAX_TEXT_WIDTH } from '@constants/layout'
import { getParagraphSpacing } from '@constants/typography'
import { useAppearance } from '@hooks/useAppearance'
import { useDeferredMount } from '@hooks/useDeferredMount'
import type { Paragraph } from '@modules/story'
import { findFirstOffscreenIndex } from './offscreenParagraphs'

/**
 * Returns only the paragraphs that fill the window in the initial render, and all of them after it.
 * With a nonzero `startIndex` it always returns all, because scrolling there needs the full height.
 */
export function useMountedParagraphs(paragraphs: Paragraph[], startIndex: number): Paragraph[] {
  const appearance = useAppearance()
  const { width, height } = useWindowDimensions()
  const shouldMountOffscreen = useDeferredMount()
  if (shouldMountOffscreen || startIndex > 0) return paragraphs

  const fontSize = appearance.textSize * appearance.fontScale
  const offscreenIndex = findFirstOffscreenIndex(paragraphs, {
    columnWidth: Math.min(width - 2 * GUTTER, MAX_TEXT_WIDTH),
    viewportHeight: height,
    fontSize,
    lineHeight: fontSize * appearance.lineSpacing,
    paragraphSpacing: getParagraphSpacing(appearance),
  })
  return offscreenIndex === -1 ? paragraphs : paragraphs.slice(0, offscreenIndex)
}
