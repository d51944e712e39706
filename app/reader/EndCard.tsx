import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { COMMON } from '@assets/copy/common'
import { READER } from '@assets/copy/reader'
import { AppText } from '@components/AppText'
import { Button } from '@components/Button'
import { EndingsFound } from '@components/EndingsFound'
import { Panel } from '@components/Panel'
import type { Navigation } from '../routes'

interface EndCardProps {
  title: string
}

export function EndCard({ title }: EndCardProps): ReactElement {
  const navigation = useNavigation<Navigation>()
  return (
    <Panel style={styles.card}>
      <View style={styles.words}>
        <AppText variant="eyebrow" color="quiet" centered>
          {READER.end}
        </AppText>
        <AppText variant="display" color="red" level={2} centered>
          {title}
        </AppText>
        <EndingsFound />
      </View>
      <Button main label={COMMON.newGame} onPress={() => navigation.navigate('Setup')} />
      <Button label={COMMON.home} onPress={() => navigation.popTo('Home')} />
    </Panel>
  )
}

const styles = StyleSheet.create({
  card: { marginVertical: 20 },
  words: { gap: 12, marginTop: 6, marginBottom: 14 },
})
