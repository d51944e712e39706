import type { ReactElement, ReactNode, Ref } from 'react'
import { StyleSheet, View, type Text } from 'react-native'
import { AppText } from './AppText'

interface SectionProps {
  title: string
  /** For moving focus to the heading. */
  titleRef?: Ref<Text>
  children: ReactNode
}

export function Section({ title, titleRef, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText {...(titleRef && { ref: titleRef })} variant="eyebrow" color="quiet" level={2}>
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 10 },
})
