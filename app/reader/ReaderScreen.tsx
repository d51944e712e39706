import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { READER } from '@assets/copy/reader'
import { STATS } from '@assets/copy/stats'
import { Header } from '@components/Header'
import { Screen } from '@components/Screen'
import { useDialog } from '@hooks/useDialog'
import { pageAtom, settingsAtom } from '@state/index'
import type { ScreenProps } from '../routes'
import { CurrentPage } from './CurrentPage'
import { LookBack } from './LookBack'
import { NextButton } from './NextButton'
import { ReaderMenu } from './ReaderMenu'

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactElement | null {
  const page = useAtomValue(pageAtom)
  const { confirmChoice } = useAtomValue(settingsAtom)
  const dialog = useDialog()
  if (!page) return null
  if (route.params?.lookingBack) return <LookBack onClose={navigation.goBack} />

  const stats = { label: STATS.title, onPress: (): void => navigation.navigate('Stats') }
  const menu = {
    label: READER.menu,
    onPress: (): void => dialog.open(<ReaderMenu page={page} navigation={navigation} />),
  }
  return (
    <Screen
      header={<Header title={page.chapter.title} left={stats} right={menu} takesFocus={false} />}
      bar={confirmChoice && page.endingTitle === undefined && <NextButton pageKey={page.key} />}
    >
      <CurrentPage key={page.key} page={page} />
    </Screen>
  )
}
