import { useSetAtom } from 'jotai'
import { useRef, type ReactElement } from 'react'
import { useMarkViewShown } from '@hooks/doubleTap'
import { markParagraphAtom, type ReaderPage } from '@state/index'
import { Choices } from './Choices'
import { EndCard } from './EndCard'
import { PageView } from './PageView'

/** A paragraph that flies past faster than this is not worth a write. */
const REST_MS = 200

interface CurrentPageProps {
  page: ReaderPage
}

export function CurrentPage({ page }: CurrentPageProps): ReactElement {
  const markParagraph = useSetAtom(markParagraphAtom)
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined)
  useMarkViewShown()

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
