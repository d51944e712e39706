import { plainText, type Paragraph } from '@modules/story'

/** Below the mean of every supported font, so that paragraph heights are underestimated. */
const CHARACTER_WIDTH_EM = 0.4

/** All values are in points. */
export interface TextLayout {
  columnWidth: number
  viewportHeight: number
  fontSize: number
  lineHeight: number
  paragraphSpacing: number
}

/** Returns the index of the first paragraph estimated to start below the viewport, or -1. */
export function findFirstOffscreenIndex(paragraphs: Paragraph[], layout: TextLayout): number {
  const charactersPerLine = layout.columnWidth / (layout.fontSize * CHARACTER_WIDTH_EM)
  let topOffset = 0
  for (const [index, paragraph] of paragraphs.entries()) {
    if (topOffset >= layout.viewportHeight) return index
    const lineCount = Math.ceil(plainText(paragraph).length / charactersPerLine)
    topOffset += lineCount * layout.lineHeight + layout.paragraphSpacing
  }
  return -1
}
