import { findFirstOffscreenIndex } from '../offscreenParagraphs'

// 50 characters per line. A one-line paragraph is 40 points tall.
const LAYOUT = {
  columnWidth: 400,
  viewportHeight: 100,
  fontSize: 20,
  lineHeight: 30,
  paragraphSpacing: 10,
}

const createParagraphs = (...lengths: number[]) =>
  lengths.map((length) => [{ text: 'a'.repeat(length), italic: false }])

it('treats a partly visible paragraph as on screen', () => {
  expect(findFirstOffscreenIndex(createParagraphs(1, 1, 1, 1, 1), LAYOUT)).toBe(3)
})

it('counts the wrapped lines of a long paragraph', () => {
  expect(findFirstOffscreenIndex(createParagraphs(101, 1, 1), LAYOUT)).toBe(1)
})

it('returns -1 when every paragraph starts inside the viewport', () => {
  expect(findFirstOffscreenIndex(createParagraphs(1, 1000), LAYOUT)).toBe(-1)
})
