import { renderHook } from '@testing-library/react-native'
import { useReadingPosition } from '../useReadingPosition'

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: () => {},
  useNavigation: () => ({ isFocused: () => true }),
}))

const BLOCK_HEIGHT = 100
const CONTENT_HEIGHT = 600

/** A page of six blocks. Blocks 2 to 4 are deferred paragraphs that have had no layout event yet. */
function renderPartlyMeasuredPage() {
  const onParagraph = jest.fn()
  const { scrollProps, measure } = renderHook(() => useReadingPosition(0, onParagraph)).result
    .current

  function measureBlocks(...blocks) {
    for (const block of blocks)
      measure(block, { nativeEvent: { layout: { height: BLOCK_HEIGHT } } })
  }

  function scrollToOffset(y) {
    scrollProps.onScroll({
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: CONTENT_HEIGHT },
        layoutMeasurement: { height: BLOCK_HEIGHT },
      },
    })
  }

  scrollProps.onContentSizeChange(0, CONTENT_HEIGHT)
  measureBlocks(0, 1, 5)
  return { onParagraph, measureBlocks, scrollToOffset }
}

test('reports a scroll into unmeasured paragraphs once they are measured', () => {
  const { onParagraph, measureBlocks, scrollToOffset } = renderPartlyMeasuredPage()
  scrollToOffset(350)
  measureBlocks(2, 3, 4)
  expect(onParagraph.mock.calls).toEqual([[2]])
})

test('keeps reporting after a scroll into unmeasured paragraphs', () => {
  const { onParagraph, measureBlocks, scrollToOffset } = renderPartlyMeasuredPage()
  scrollToOffset(350)
  measureBlocks(2, 3, 4)
  scrollToOffset(450)
  expect(onParagraph).toHaveBeenLastCalledWith(3)
})

test('discards a pending offset when the reader scrolls back', () => {
  const { onParagraph, measureBlocks, scrollToOffset } = renderPartlyMeasuredPage()
  scrollToOffset(350)
  scrollToOffset(150)
  measureBlocks(2, 3, 4)
  expect(onParagraph.mock.calls).toEqual([[0]])
})
