import { useIsFocused } from '@react-navigation/native'
import { useSetAtom } from 'jotai'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import { COLUMN, GAP } from '@constants/layout'
import { useMarkViewShown } from '@hooks/doubleTap'
import { useTheme } from '@hooks/useTheme'
import { ClearArea } from './ClearArea'
import { noticeOffsetAtom } from './Notices'
import { StorageWarning } from './StorageWarning'

/** The bar moves beside the content in a short, wide area: a landscape phone with its keyboard up. */
const SIDE_BAR_BREAKPOINT = { maxHeight: 200, minWidth: 480 }

interface ScreenProps {
  header?: ReactNode
  /** Stays in view, above the keyboard. */
  bar?: ReactNode
  children: ReactNode
}

export function Screen({ header, bar, children }: ScreenProps): ReactElement {
  const theme = useTheme()
  const isFocused = useIsFocused()
  const setNoticeOffset = useSetAtom(noticeOffsetAtom)
  const [contentTop, setContentTop] = useState(0)
  const [hasSideBar, setHasSideBar] = useState(false)
  useMarkViewShown(isFocused)

  useEffect(() => {
    if (isFocused) setNoticeOffset(contentTop)
  }, [isFocused, contentTop, setNoticeOffset])

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { y, width, height } = nativeEvent.layout
    setContentTop(y)
    setHasSideBar(height <= SIDE_BAR_BREAKPOINT.maxHeight && width >= SIDE_BAR_BREAKPOINT.minWidth)
  }

  return (
    <ClearArea color={theme.ground}>
      {header}
      <StorageWarning />
      <View role="main" style={[styles.fill, hasSideBar && styles.row]} onLayout={handleLayout}>
        <View style={styles.fill}>{children}</View>
        {bar && (
          <View
            style={[hasSideBar ? styles.sideBar : styles.bottomBar, { borderColor: theme.line }]}
          >
            <View style={COLUMN}>{bar}</View>
          </View>
        )}
      </View>
    </ClearArea>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  bottomBar: { borderTopWidth: 1, paddingVertical: GAP },
  sideBar: { borderLeftWidth: 1, width: '33%', justifyContent: 'center' },
})
