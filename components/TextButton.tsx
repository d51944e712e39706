import type { ReactElement } from 'react'
import type { TextStyle } from 'react-native'
import type { Variant } from '@constants/typography'
import { AppText } from './AppText'
import { Tappable, type TappableProps } from './Tappable'

interface TextButtonProps extends TappableProps {
  label: string
  variant?: Variant
  align?: TextStyle['textAlign']
}

export function TextButton({
  label,
  variant = 'label',
  align = 'center',
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Tappable {...props}>
      <AppText variant={variant} color="red" style={{ textAlign: align }}>
        {label}
      </AppText>
    </Tappable>
  )
}
