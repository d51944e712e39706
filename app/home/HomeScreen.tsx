import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ABOUT } from '@assets/copy/about'
import { COMMON } from '@assets/copy/common'
import { HOME } from '@assets/copy/home'
import { SAVES } from '@assets/copy/saves'
import { SETTINGS } from '@assets/copy/settings'
import { AppText } from '@components/AppText'
import { Button } from '@components/Button'
import { EndingsFound } from '@components/EndingsFound'
import { Screen } from '@components/Screen'
import { ScrollColumn } from '@components/ScrollColumn'
import { useArrivalFocus } from '@hooks/useArrivalFocus'
import { canContinueAtom } from '@state/index'
import { openReader, type ScreenProps } from '../routes'
import { ContinueButton } from './ContinueButton'

/** In a shorter window the title takes one line, so that the buttons fit. */
const FULL_HEIGHT = 740

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const title = useArrivalFocus()
  const canContinue = useAtomValue(canContinueAtom)
  const short = useWindowDimensions().height < FULL_HEIGHT
  return (
    <Screen>
      <ScrollColumn contentContainerStyle={[styles.column, short && styles.close]}>
        <View style={styles.masthead}>
          <AppText ref={title} variant={short ? 'display' : 'title'} color="red" level={1} centered>
            {short ? COMMON.title : HOME.title}
          </AppText>
          <AppText variant="body" color="quiet" italic centered>
            {HOME.tagline}
          </AppText>
        </View>
        <View style={[styles.buttons, short && styles.close]}>
          <ContinueButton onOpened={() => openReader(navigation)} />
          <Button
            main={!canContinue}
            label={COMMON.newGame}
            onPress={() => navigation.navigate('Setup')}
          />
          <Button label={SAVES.title} onPress={() => navigation.navigate('Saves')} />
          <Button label={SETTINGS.title} onPress={() => navigation.navigate('Settings')} />
          <Button label={ABOUT.title} onPress={() => navigation.navigate('About')} />
        </View>
        <EndingsFound />
      </ScrollColumn>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center', gap: 28 },
  close: { gap: 10 },
  masthead: { gap: 12, marginBottom: 12 },
  buttons: { alignSelf: 'center', width: '100%', maxWidth: 290, gap: 14 },
})
