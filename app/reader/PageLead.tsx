import type { ReactElement, Ref } from 'react'
import { StyleSheet, View, type Text } from 'react-native'
import { READER } from '@assets/copy/reader'
import { AppText } from '@components/AppText'
import { useTheme } from '@hooks/useTheme'
import type { Page } from '@modules/story'

interface PageLeadProps {
  page: Page
  /** What the last choice changed, or an empty string. */
  changes: string
  /** Goes on whichever line comes first. */
  startRef?: Ref<Text>
}

export function PageLead({ page, changes, startRef }: PageLeadProps): ReactElement {
  const theme = useTheme()
  return (
    <>
      {changes !== '' && (
        <AppText ref={startRef} variant="aside" color="quiet" style={styles.changes}>
          {changes}
        </AppText>
      )}
      {page.opensChapter && (
        <View style={styles.opening}>
          <AppText ref={changes ? undefined : startRef} variant="eyebrow" color="quiet" centered>
            {READER.chapter(page.chapter.order)}
          </AppText>
          <AppText variant="display" color="red" level={2} centered>
            {page.chapter.title}
          </AppText>
          <View style={[styles.rule, { backgroundColor: theme.quiet }]} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  changes: { marginBottom: 16 },
  opening: { gap: 12, paddingTop: 32, paddingBottom: 32 },
  rule: { alignSelf: 'center', width: 40, height: 1 },
})
