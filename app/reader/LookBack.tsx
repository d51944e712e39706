import { useAtomValue } from 'jotai'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { COMMON } from '@assets/copy/common'
import { LOOK_BACK } from '@assets/copy/reader'
import { AppText } from '@components/AppText'
import { Button } from '@components/Button'
import { Header } from '@components/Header'
import { Prose } from '@components/Prose'
import { Screen } from '@components/Screen'
import { ScrollColumn } from '@components/ScrollColumn'
import { Section } from '@components/Section'
import { GAP } from '@constants/layout'
import { useTheme } from '@hooks/useTheme'
import { changeLine } from '@modules/story'
import { earlierPagesAtom } from '@state/index'
import { PageView } from './PageView'

interface LookBackProps {
  onClose: () => void
}

/** This chapter's earlier pages, one at a time, starting from the latest. */
export function LookBack({ onClose }: LookBackProps): ReactElement {
  const theme = useTheme()
  const pages = useAtomValue(earlierPagesAtom)
  const [index, setIndex] = useState(pages.length - 1)
  const close = { label: COMMON.close, onPress: onClose }
  const page = pages[index]
  if (!page) {
    return (
      <Screen header={<Header title={LOOK_BACK.title} left={close} />}>
        <ScrollColumn>
          <AppText variant="body" color="quiet">
            {LOOK_BACK.none}
          </AppText>
        </ScrollColumn>
      </Screen>
    )
  }

  const forward =
    index === pages.length - 1
      ? { main: true, label: LOOK_BACK.resume, onPress: onClose }
      : { label: LOOK_BACK.later, onPress: (): void => setIndex(index + 1) }
  return (
    <Screen
      header={
        <Header title={LOOK_BACK.page(pages.length - index)} left={close} takesFocus={false} />
      }
      bar={
        <View style={styles.bar}>
          <Button
            label={LOOK_BACK.earlier}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
            style={styles.half}
          />
          <Button {...forward} style={styles.half} />
        </View>
      }
    >
      <PageView key={index} page={page} changes={changeLine(pages[index - 1]?.changes ?? [])}>
        <View style={[styles.chosen, { borderColor: theme.selected }]}>
          <Section title={LOOK_BACK.chosen}>
            <Prose variant="choice" spans={page.chosen.text} />
          </Section>
        </View>
      </PageView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
  chosen: { borderLeftWidth: 3, paddingLeft: 14, paddingVertical: 4 },
})
