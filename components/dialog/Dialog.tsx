import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { Pressable, StyleSheet, View, type Text } from 'react-native'
import { COMMON } from '@assets/copy/common'
import { useMarkViewShown, useTapGuard } from '@hooks/doubleTap'
import { moveFocus } from '@hooks/focus'
import { AppText } from '../AppText'
import { Panel } from '../Panel'
import { TextButton } from '../TextButton'
import { DIALOG_TITLE_ID } from './DialogModal'

interface DialogProps {
  title: string
  message?: string
  /** A menu asks nothing, so a tap outside it closes it. */
  menu?: boolean
  /** False where a field takes focus instead. */
  takesFocus?: boolean
  onClose: () => void
  children?: ReactNode
}

export function Dialog({
  title,
  message,
  menu,
  takesFocus = true,
  onClose,
  children,
}: DialogProps): ReactElement {
  const heading = useRef<Text>(null)
  const guardTap = useTapGuard()
  useMarkViewShown(title)
  useEffect(() => (takesFocus ? moveFocus(heading) : undefined), [title, takesFocus])
  return (
    <>
      {menu && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => guardTap(onClose)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Panel style={styles.panel}>
        <View style={styles.words}>
          <AppText ref={heading} id={DIALOG_TITLE_ID} variant="heading" level={2} centered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="body" color="quiet" centered>
              {message}
            </AppText>
          )}
        </View>
        {children}
        <TextButton label={menu ? COMMON.close : COMMON.cancel} onPress={onClose} />
      </Panel>
    </>
  )
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', width: '100%', maxWidth: 400, paddingBottom: 12 },
  words: { gap: 8, marginBottom: 8 },
})
