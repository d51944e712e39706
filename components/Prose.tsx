import type { ReactElement } from 'react'
import { Text } from 'react-native'
import { typeSpec, typeStyle } from '@constants/typography'
import { useAppearance } from '@hooks/useAppearance'
import type { Paragraph } from '@modules/story'
import { AppText, type AppTextProps } from './AppText'

interface ProseProps extends AppTextProps {
  spans: Paragraph
}

/** One paragraph. A whole page in one Text would go blank on iOS. */
export function Prose({ spans, ...props }: ProseProps): ReactElement {
  const appearance = useAppearance()
  const slanted = typeStyle(typeSpec(props.variant, appearance), appearance.font, true)
  return (
    <AppText {...props}>
      {spans.map(({ text, italic }, index) =>
        italic ? (
          <Text key={index} style={slanted}>
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </AppText>
  )
}
