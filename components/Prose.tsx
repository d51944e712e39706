import { useAtomValue } from 'jotai'
import type { ReactElement } from 'react'
import { Text } from 'react-native'
import { typeSpec, typeStyle } from '@constants/typography'
import type { Paragraph } from '@modules/story'
import { settingsAtom } from '@state/index'
import { AppText, type AppTextProps } from './AppText'

interface ProseProps extends AppTextProps {
  spans: Paragraph
}

/** One paragraph. A whole page in one Text would go blank on iOS. */
export function Prose({ spans, ...props }: ProseProps): ReactElement {
  const settings = useAtomValue(settingsAtom)
  const slanted = typeStyle(typeSpec(props.variant, settings), settings.font, true)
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
