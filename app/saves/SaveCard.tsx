import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SAVES } from '@assets/copy/saves'
import { AppText } from '@components/AppText'
import { Tappable } from '@components/Tappable'
import { TextButton } from '@components/TextButton'
import { RADIUS } from '@constants/layout'
import { useTheme } from '@hooks/useTheme'
import type { SaveEntry } from '@state/index'
import { describeSave } from './describeSave'

interface SaveCardProps {
  entry: SaveEntry
  onPress?: () => void
  /** A long press, or its visible twin. */
  onOptions?: () => void
}

export function SaveCard({ entry, onPress, onOptions }: SaveCardProps): ReactElement {
  const theme = useTheme()
  const [optionsWidth, setOptionsWidth] = useState(0)
  const { label, title, detail } = describeSave(entry)
  const empty = entry.state === 'empty'
  const frame = [
    styles.card,
    { borderColor: theme.line },
    empty ? styles.empty : { backgroundColor: theme.panel },
  ]
  const words = (
    <>
      <AppText
        variant="eyebrow"
        color="quiet"
        style={[styles.label, onOptions && { marginRight: optionsWidth }]}
      >
        {label}
      </AppText>
      <AppText variant={empty ? 'label' : 'button'} color={empty ? 'quiet' : 'text'}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={entry.state === 'ready' ? 'quiet' : 'red'}>
          {detail}
        </AppText>
      )}
    </>
  )
  if (!onPress)
    return (
      <View accessible testID={`slot-${entry.slot}`} style={frame}>
        {words}
      </View>
    )
  return (
    <View testID={`slot-${entry.slot}`}>
      <Tappable onPress={onPress} onLongPress={onOptions} style={frame}>
        {words}
      </Tappable>
      {onOptions && (
        <TextButton
          label={SAVES.options}
          aria-label={SAVES.optionsFor(label)}
          variant="caption"
          onPress={onOptions}
          onLayout={({ nativeEvent }) => setOptionsWidth(nativeEvent.layout.width)}
          style={styles.options}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: RADIUS.button,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 13,
  },
  empty: { borderStyle: 'dashed' },
  label: { marginBottom: 3 },
  // Beside the card's button and not inside it, where a screen reader would not find it.
  options: { position: 'absolute', top: 0, right: 0, paddingHorizontal: 15 },
})
