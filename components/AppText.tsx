import type { ReactElement, Ref } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { THEMES, type TextColor } from '@constants/themes'
import { typeSpec, typeStyle, type Variant } from '@constants/typography'
import { useAppearance } from '@hooks/useAppearance'
import type { Settings } from '@modules/saves'

export interface AppTextProps extends TextProps {
  variant: Variant
  color?: TextColor
  italic?: boolean
  centered?: boolean
  /** Makes the text a heading of this level. */
  level?: 1 | 2
  /** Shows a font other than the reader's. */
  font?: Settings['font']
  /** For moving focus here. */
  ref?: Ref<Text>
}

export function AppText({
  variant,
  color = 'text',
  italic,
  centered,
  level,
  font,
  style,
  ...props
}: AppTextProps): ReactElement {
  const appearance = useAppearance()
  const spec = typeSpec(variant, appearance)
  return (
    <Text
      // iOS clips mounted text when the system's scale changes.
      key={appearance.fontScale}
      maxFontSizeMultiplier={spec.maxScale}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...('ref' in props && { tabIndex: -1 })}
      {...props}
      style={[
        typeStyle(spec, font ?? appearance.font, italic),
        { color: THEMES[appearance.theme][color] },
        centered ? styles.centered : styles.left,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  // The book is English, even where a line starts with a name in a right-to-left script.
  left: { textAlign: 'left', writingDirection: 'ltr' },
  centered: { textAlign: 'center', writingDirection: 'ltr' },
})
