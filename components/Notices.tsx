import { atom, useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { NOTICES } from '@assets/copy/notices'
import { GAP, RADIUS, TARGET } from '@constants/layout'
import { useTapGuard } from '@hooks/doubleTap'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useReducedMotion } from '@hooks/useReducedMotion'
import { useTheme } from '@hooks/useTheme'
import type { Notice } from '@state/index'
import { AppText } from './AppText'

const READING_TIME_MS = { least: 2000, perLetter: 70 }

/** The height of the focused screen's header and storage warning. Notices appear below them. */
export const noticeOffsetAtom = atom(0)

export function notify(notice: Notice): void {
  const message = NOTICES[notice]
  showMessage({
    message,
    duration: READING_TIME_MS.least + READING_TIME_MS.perLetter * message.length,
  })
}

function NoticeCard({ message: { message } }: MessageComponentProps): ReactElement {
  const theme = useTheme()
  const { top } = useSafeAreaInsets()
  const offset = useAtomValue(noticeOffsetAtom)
  const guardTap = useTapGuard()
  useAnnouncement(message)
  return (
    <Pressable
      role="alert"
      tabIndex={-1}
      onPress={() => guardTap(hideMessage)}
      style={[styles.card, { marginTop: top + offset + 5, backgroundColor: theme.text }]}
    >
      <AppText variant="label" centered style={{ color: theme.ground }}>
        {message}
      </AppText>
    </Pressable>
  )
}

export function Notices(): ReactElement {
  return (
    <FlashMessage position="top" animated={!useReducedMotion()} MessageComponent={NoticeCard} />
  )
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    justifyContent: 'center',
    minWidth: 170,
    maxWidth: 600,
    minHeight: TARGET,
    marginHorizontal: GAP,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
})
