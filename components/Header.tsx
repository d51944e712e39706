import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { COMMON } from '@assets/copy/common'
import { COLUMN } from '@constants/layout'
import { HEADER_MAX_SCALE } from '@constants/typography'
import { useAppearance } from '@hooks/useAppearance'
import { useArrivalFocus } from '@hooks/useArrivalFocus'
import { useTheme } from '@hooks/useTheme'
import { AppText } from './AppText'
import { TextButton } from './TextButton'

interface HeaderAction {
  label: string
  onPress: () => void
}

interface HeaderProps {
  title: string
  /** Back, unless given. */
  left?: HeaderAction
  right?: HeaderAction
  /** False where the screen sends focus somewhere better than its title. */
  takesFocus?: boolean
}

export function Header({ title, left, right, takesFocus = true }: HeaderProps): ReactElement {
  const navigation = useNavigation()
  const theme = useTheme()
  const heading = useArrivalFocus()
  const { font, fontScale } = useAppearance()
  // Equal sides keep the title centred.
  const side = { width: (font === 'dyslexic' ? 66 : 52) * Math.min(fontScale, HEADER_MAX_SCALE) }
  return (
    <View role="banner" style={[styles.header, { borderColor: theme.line }]}>
      <View style={styles.row}>
        <TextButton
          label={COMMON.back}
          onPress={navigation.goBack}
          {...left}
          variant="headerLink"
          align="left"
          style={side}
        />
        <AppText
          ref={takesFocus ? heading : undefined}
          variant="headerTitle"
          level={1}
          centered
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={side}>
          {right && <TextButton {...right} variant="headerLink" align="right" />}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  row: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 5 },
  title: { flex: 1 },
})
