import { useIsFocused } from '@react-navigation/native'
import { useSetAtom } from 'jotai'
import { useLayoutEffect, useRef, type ReactElement } from 'react'
import { markParagraphAtom, pageShownAtom, type ReaderPage } from '@state/index'
import { Choices } from './Choices'
import { EndCard } from './EndCard'
import { PageView } from './PageView'

/** A paragraph that flies past faster than this is not worth a write. */
const REST_MS = 200

interface CurrentPageProps {
  page: ReaderPage
}

export function CurrentPage({ page }: CurrentPageProps): ReactElement {
  const pageShown = useSetAtom(pageShownAtom)
  const markParagraph = useSetAtom(markParagraphAtom)
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined)
  // Also on coming back to the page, so that a double tap on Back or Read On chooses nothing.
  const inFront = useIsFocused()
  useLayoutEffect(() => pageShown(), [pageShown, inFront])

  function markAtRest(paragraph: number): void {
    clearTimeout(resting.current)
    resting.current = setTimeout(() => markParagraph(page.key, paragraph), REST_MS)
  }

  return (
    <PageView
      page={page}
      changes={page.changeLine}
      start={page.startParagraph}
      onParagraph={markAtRest}
    >
      {page.endingTitle === undefined ? (
        <Choices page={page} />
      ) : (
        <EndCard title={page.endingTitle} />
      )}
    </PageView>
  )
}
