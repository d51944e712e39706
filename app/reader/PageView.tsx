import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type Text } from 'react-native'
import { Prose } from '@components/Prose'
import { ScrollColumn } from '@components/ScrollColumn'
import { GUTTER } from '@constants/layout'
import { getParagraphSpacing } from '@constants/typography'
import { focusScreenStart } from '@hooks/focus'
import { useAppearance } from '@hooks/useAppearance'
import type { Page } from '@modules/story'
import { PageLead } from './PageLead'
import { useMountedParagraphs } from './useMountedParagraphs'
import { useReadingPosition } from './useReadingPosition'

interface PageViewProps {
  page: Page
  changes: string
  /** The paragraph to open at. */
  start?: number
  onParagraph?: (paragraph: number) => void
  /** What follows the text. */
  children: ReactNode
}

/** Give each page its own key, so that it starts afresh and the old one is gone. */
export function PageView({
  page,
  changes,
  start = 0,
  onParagraph,
  children,
}: PageViewProps): ReactElement {
  const appearance = useAppearance()
  const count = page.paragraphs.length
  const within = (paragraph: number): number => Math.max(0, Math.min(paragraph, count - 1))
  const lead = useRef<Text>(null)
  const paragraphs = useRef<(Text | null)[]>([])
  const reading = useRef(within(start))
  const mountedParagraphs = useMountedParagraphs(page.paragraphs, start)

  const { scrollProps, measure } = useReadingPosition(within(start), (paragraph) => {
    if (within(paragraph) === reading.current) return
    reading.current = within(paragraph)
    onParagraph?.(reading.current)
  })

  useFocusEffect(
    useCallback(() => {
      const top = reading.current === 0 ? lead.current : null
      return focusScreenStart({ current: top ?? paragraphs.current[reading.current] })
    }, [])
  )

  const spacing = { paddingBottom: getParagraphSpacing(appearance) }
  return (
    <ScrollColumn {...scrollProps} testID="page" contentContainerStyle={styles.page}>
      <View style={styles.lead} onLayout={(event) => measure(0, event)}>
        <PageLead page={page} changes={changes} startRef={lead} />
      </View>
      {mountedParagraphs.map((spans, index) => (
        <Prose
          key={index}
          ref={(text) => {
            paragraphs.current[index] = text
          }}
          testID="paragraph"
          variant="story"
          spans={spans}
          style={spacing}
          onLayout={(event) => measure(index + 1, event)}
        />
      ))}
      <View style={styles.foot} onLayout={(event) => measure(count + 1, event)}>
        {mountedParagraphs.length === count && children}
      </View>
    </ScrollColumn>
  )
}

const styles = StyleSheet.create({
  // All spacing is padding inside the measured blocks, so that their heights add up to offsets.
  page: { gap: 0, paddingVertical: 0 },
  lead: { paddingTop: GUTTER },
  foot: { paddingTop: 8, paddingBottom: GUTTER },
})
