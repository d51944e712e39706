import { anchorAt, offsetOf } from '../readingPosition'

const heights = [20, 100, 200]

test.each([
  [-30, 0, 0],
  [20, 1, 0],
  [70, 1, 0.5],
  [119.6, 2, 0],
  [900, 2, 1],
])('offset %d is in block %d at share %d', (offset, block, share) => {
  expect(anchorAt(heights, offset)).toEqual({ block, share })
})

test('the same words are found after the text grows', () => {
  expect(offsetOf([20, 200, 400], anchorAt(heights, 170))).toBe(320)
})

test('there is no offset until the blocks above are measured', () => {
  expect(offsetOf([20], { block: 2, share: 0 })).toBeNaN()
})
