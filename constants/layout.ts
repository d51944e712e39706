import type { ViewStyle } from 'react-native'

export const TARGET = 44
export const GUTTER = 20
export const GAP = 12
export const MAX_TEXT_WIDTH = 600
export const RADIUS = { button: 8, panel: 14 }

export const COLUMN: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_TEXT_WIDTH + 2 * GUTTER,
  paddingHorizontal: GUTTER,
}
