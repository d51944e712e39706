import { useAtomValue, useSetAtom } from 'jotai'
import { useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SAVES } from '@assets/copy/saves'
import { AppText } from '@components/AppText'
import { Header } from '@components/Header'
import { Screen } from '@components/Screen'
import { ScrollColumn } from '@components/ScrollColumn'
import { GAP } from '@constants/layout'
import { useAction } from '@hooks/useAction'
import { useDialog } from '@hooks/useDialog'
import { loadAtom, refreshSavesAtom, saveListAtom, type SaveEntry } from '@state/index'
import { openReader, type ScreenProps } from '../routes'
import { SaveCard } from './SaveCard'
import { SaveOptions } from './SaveOptions'

export function SavesScreen({ navigation }: ScreenProps<'Saves'>): ReactElement {
  const entries = useAtomValue(saveListAtom)
  const refresh = useSetAtom(refreshSavesAtom)
  const load = useAction(loadAtom, () => openReader(navigation))
  const dialog = useDialog()
  useEffect(() => {
    void refresh()
  }, [refresh])

  function card(entry: SaveEntry): ReactElement {
    if (entry.state === 'empty') return <SaveCard key={entry.slot} entry={entry} />
    const showOptions = (): void => dialog.open(<SaveOptions entry={entry} />)
    const mayOpen = entry.state === 'ready' || entry.state === 'unreadable'
    return (
      <SaveCard
        key={entry.slot}
        entry={entry}
        onPress={mayOpen ? () => load(entry.slot) : showOptions}
        onOptions={showOptions}
      />
    )
  }

  return (
    <Screen header={<Header title={SAVES.title} />}>
      <ScrollColumn contentContainerStyle={styles.list}>
        {entries.map(card)}
        <AppText variant="caption" color="quiet">
          {SAVES.help}
        </AppText>
      </ScrollColumn>
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { gap: GAP },
})
