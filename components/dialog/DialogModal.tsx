import { useSetAtom } from 'jotai'
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react'
import { Modal, StyleSheet } from 'react-native'
import { useTheme } from '@hooks/useTheme'
import { pageShownAtom } from '@state/index'
import { ClearArea } from '../ClearArea'
import { ScrollColumn } from '../ScrollColumn'
import { borrowFocus } from './opener'

export const DIALOG_TITLE_ID = 'dialog-title'

interface DialogModalProps {
  /** Android's Back, Escape, or VoiceOver's scrub. */
  onClose: () => void
  children: ReactNode
}

/** Dialogs take turns inside this one Modal: iOS cannot present one while it dismisses another. */
export function DialogModal({ onClose, children }: DialogModalProps): ReactElement {
  const theme = useTheme()
  const pageShown = useSetAtom(pageShownAtom)
  useEffect(() => borrowFocus(), [])
  // A double tap that closes the dialog must not land on a choice beneath it.
  useLayoutEffect(() => () => pageShown(), [pageShown])
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-labelledby={DIALOG_TITLE_ID}
      onRequestClose={onClose}
    >
      <ClearArea color={theme.scrim}>
        <ScrollColumn
          tabIndex={undefined}
          onAccessibilityEscape={onClose}
          contentContainerStyle={styles.column}
        >
          {children}
        </ScrollColumn>
      </ClearArea>
    </Modal>
  )
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center', maxWidth: '100%', paddingHorizontal: 16 },
})
