import { useSetAtom } from 'jotai'
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react'
import { Modal, StyleSheet } from 'react-native'
import { useTheme } from '@hooks/useTheme'
import { markViewShownAtom } from '@state/index'
import { ClearArea } from '../ClearArea'
import { FormColumn } from '../FormColumn'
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
  const markViewShown = useSetAtom(markViewShownAtom)
  useEffect(() => borrowFocus(), [])
  // A double tap that closes the dialog must not land on a control beneath it.
  useLayoutEffect(() => () => markViewShown(), [markViewShown])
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
        <FormColumn
          tabIndex={undefined}
          onAccessibilityEscape={onClose}
          contentContainerStyle={styles.column}
        >
          {children}
        </FormColumn>
      </ClearArea>
    </Modal>
  )
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center', maxWidth: '100%', paddingHorizontal: 16 },
})
