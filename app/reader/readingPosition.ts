/** A point in a page that survives the text being laid out afresh. */
export interface Anchor {
  /** 0 is whatever comes before the text, and the paragraphs follow from 1. */
  block: number
  /** How much of that block has scrolled away, from 0 to 1. */
  share: number
}

export function anchorAt(heights: number[], offset: number): Anchor {
  let block = 0
  let rest = Math.max(0, offset)
  // Scroll offsets are rounded, so a block's last point counts as the next block.
  while (block < heights.length - 1 && rest > heights[block] - 1) rest -= heights[block++]
  return { block, share: Math.min(1, Math.max(0, rest / heights[block])) }
}

/** Whether `heights` has every block down to `offset`. The top of the page needs none. */
export function isOffsetMeasured(heights: number[], offset: number): boolean {
  return offset <= 0 || !Number.isNaN(anchorAt(heights, offset).share)
}

/** NaN until every block down to the anchor has been measured. */
export function offsetOf(heights: number[], { block, share }: Anchor): number {
  let offset = heights[block] * share
  for (let above = 0; above < block; above++) offset += heights[above]
  return offset
}
