import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SETTINGS } from '@assets/copy/settings'
import { Prose } from '@components/Prose'
import { ScrollColumn } from '@components/ScrollColumn'
import { useTheme } from '@hooks/useTheme'

export function Sample(): ReactElement {
  const theme = useTheme()
  return (
    <View style={[styles.band, { backgroundColor: theme.panel, borderColor: theme.line }]}>
      <ScrollColumn
        role="region"
        aria-label={SETTINGS.sampleTitle}
        contentContainerStyle={styles.column}
      >
        <Prose variant="story" spans={SETTINGS.sample} />
      </ScrollColumn>
    </View>
  )
}

const styles = StyleSheet.create({
  // A fixed height keeps the controls still under the finger as the text grows.
  band: { height: 140, maxHeight: '30%', borderBottomWidth: 1 },
  column: { justifyContent: 'center', paddingVertical: 8 },
})
