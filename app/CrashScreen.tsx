import type { ReactElement } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { StyleSheet } from 'react-native'
import { COMMON, CRASH } from '@assets/copy/common'
import { AppText } from '@components/AppText'
import { Button } from '@components/Button'
import { ClearArea } from '@components/ClearArea'
import { Panel } from '@components/Panel'
import { ScrollColumn } from '@components/ScrollColumn'
import { useMarkViewShown } from '@hooks/doubleTap'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useTheme } from '@hooks/useTheme'

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const theme = useTheme()
  useAnnouncement(CRASH.title)
  useMarkViewShown()
  return (
    <ClearArea color={theme.ground}>
      <ScrollColumn role="main" contentContainerStyle={styles.column}>
        <Panel role="alert">
          <AppText variant="heading" level={1} centered>
            {CRASH.title}
          </AppText>
          <AppText variant="body" color="quiet" centered>
            {CRASH.message}
          </AppText>
          <Button main label={COMMON.home} onPress={resetErrorBoundary} />
        </Panel>
      </ScrollColumn>
    </ClearArea>
  )
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center', maxWidth: 440 },
})
