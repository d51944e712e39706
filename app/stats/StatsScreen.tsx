import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { COMMON } from '@assets/copy/common'
import { STATS } from '@assets/copy/stats'
import { AppText } from '@components/AppText'
import { DeferredMount } from '@components/DeferredMount'
import { Header } from '@components/Header'
import { Prose } from '@components/Prose'
import { Screen } from '@components/Screen'
import { ScrollColumn } from '@components/ScrollColumn'
import { Section } from '@components/Section'
import { heldItems, knownStats, viewRecap, type StatKind } from '@modules/story'
import { playthroughAtom, storyAtom } from '@state/index'
import type { ScreenProps } from '../routes'
import { ItemList } from './ItemList'
import { StatRow } from './StatRow'

const SHORT_NAME = 14

export function StatsScreen({ navigation }: ScreenProps<'Stats'>): ReactElement | null {
  const story = useAtomValue(storyAtom)
  const playthrough = useAtomValue(playthroughAtom)
  if (!playthrough) return null
  const recap = viewRecap(story, playthrough)
  const stats = knownStats(story, playthrough)
  const items = heldItems(story, playthrough)

  function rows(kind: StatKind, whenNone = STATS.none): ReactElement | ReactElement[] {
    const known = stats.filter((stat) => stat.kind === kind)
    if (known.length === 0)
      return (
        <AppText variant="caption" color="quiet">
          {whenNone}
        </AppText>
      )
    return known.map((stat) => <StatRow key={stat.key} stat={stat} />)
  }

  return (
    <Screen
      header={
        <Header title={STATS.title} left={{ label: COMMON.close, onPress: navigation.goBack }} />
      }
    >
      <ScrollColumn>
        <View>
          <AppText
            variant={playthrough.name.length > SHORT_NAME ? 'longDisplay' : 'display'}
            color="red"
            level={2}
            style={styles.name}
          >
            {playthrough.name}
          </AppText>
          <AppText variant="caption" color="quiet">
            {STATS.identity(playthrough)}
          </AppText>
        </View>
        {recap.length > 0 && (
          <Section title={STATS.recap}>
            {recap.map((spans, index) => (
              <Prose key={index} variant="choice" spans={spans} />
            ))}
          </Section>
        )}
        <Section title={STATS.attributes}>{rows('attribute')}</Section>
        <DeferredMount>
          <Section title={STATS.resources}>
            {rows('resource')}
            <ItemList label={STATS.weapons} items={items.filter((item) => item.weapon)} />
            <ItemList label={STATS.belongings} items={items.filter((item) => !item.weapon)} />
          </Section>
          <Section title={STATS.allies}>{rows('relationship', STATS.noAllies)}</Section>
          <Section title={STATS.factions}>{rows('faction', STATS.noFactions)}</Section>
        </DeferredMount>
      </ScrollColumn>
    </Screen>
  )
}

const styles = StyleSheet.create({
  // A phone clips a capital's flourish at the edge of its text.
  name: { paddingLeft: 4 },
})
