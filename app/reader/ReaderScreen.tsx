import { atom, useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { READER } from '@assets/copy/reader'
import { STATS } from '@assets/copy/stats'
import { Header } from '@components/Header'
import { Screen } from '@components/Screen'
import { useDialog } from '@hooks/useDialog'
import { isConfirmEnabledAtom, pageAtom } from '@state/index'
import type { ScreenProps } from '../routes'
import { CurrentPage } from './CurrentPage'
import { LookBack } from './LookBack'
import { NextButton } from './NextButton'
import { ReaderMenu } from './ReaderMenu'

// Primitive values keep the header and the screen's layout from rendering on every page turn.
const chapterTitleAtom = atom((get) => get(pageAtom)?.chapter.title)
const isEndingAtom = atom((get) => get(pageAtom)?.endingTitle !== undefined)

function ReaderContent(): ReactElement | null {
  const page = useAtomValue(pageAtom)
  return page && <CurrentPage key={page.key} page={page} />
}

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactElement | null {
  const chapterTitle = useAtomValue(chapterTitleAtom)
  const isEnding = useAtomValue(isEndingAtom)
  const isConfirmEnabled = useAtomValue(isConfirmEnabledAtom)
  const dialog = useDialog()
  if (chapterTitle === undefined) return null
  if (route.params?.lookingBack) return <LookBack onClose={navigation.goBack} />

  const stats = { label: STATS.title, onPress: (): void => navigation.navigate('Stats') }
  const menu = {
    label: READER.menu,
    onPress: (): void => dialog.open(<ReaderMenu navigation={navigation} />),
  }
  return (
    <Screen
      header={<Header title={chapterTitle} left={stats} right={menu} takesFocus={false} />}
      bar={isConfirmEnabled && !isEnding && <NextButton />}
    >
      <ReaderContent />
    </Screen>
  )
}
