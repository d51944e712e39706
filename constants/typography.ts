import { Platform, type TextStyle } from 'react-native'
import type { Settings } from '@modules/saves'

interface TypeSpec {
  face: 'script' | 'serif' | 'sans'
  size: number
  leading: number
  weight?: '500' | '700'
  capitals?: boolean
  /** A limit on the system's text scale, for text that is already large or shares a row. */
  maxScale?: number
}

export const HEADER_MAX_SCALE = 1.4

const SCALE = {
  title: { face: 'script', size: 80, leading: 1.25, maxScale: 1 },
  display: { face: 'script', size: 46, leading: 1.3, maxScale: 1.1 },
  longDisplay: { face: 'script', size: 30, leading: 1.4, maxScale: 1.1 },
  heading: { face: 'serif', size: 21, leading: 1.35 },
  headerTitle: { face: 'serif', size: 17, leading: 1.3, maxScale: HEADER_MAX_SCALE },
  headerLink: { face: 'sans', size: 16, leading: 1.3, weight: '500', maxScale: HEADER_MAX_SCALE },
  button: { face: 'serif', size: 18, leading: 1.35 },
  body: { face: 'serif', size: 16, leading: 1.5 },
  label: { face: 'sans', size: 16, leading: 1.4 },
  caption: { face: 'sans', size: 14, leading: 1.4 },
  eyebrow: { face: 'sans', size: 12, leading: 1.4, weight: '500', capitals: true },
} satisfies Record<string, TypeSpec>

export type Variant = keyof typeof SCALE | 'story' | 'choice' | 'aside'

type TextSettings = Pick<Settings, 'textSize' | 'lineSpacing'>

export function getParagraphSpacing({ textSize, lineSpacing }: TextSettings): number {
  return Math.round(textSize * lineSpacing * 0.6)
}

export function typeSpec(variant: Variant, { textSize, lineSpacing }: TextSettings): TypeSpec {
  if (variant === 'story') return { face: 'serif', size: textSize, leading: lineSpacing }
  if (variant === 'choice') return { face: 'serif', size: textSize - 1, leading: lineSpacing }
  if (variant === 'aside') return { ...SCALE.caption, size: Math.max(13, textSize / 2 + 5) }
  return SCALE[variant]
}

const SYSTEM_SERIF = Platform.select({
  ios: 'Georgia',
  web: 'Georgia, "Noto Serif", serif',
  default: 'serif',
})
const SYSTEM_SANS = Platform.select({ android: 'sans-serif', default: 'System' })

/** OpenDyslexic is far wider than the script, and its lines touch at the other fonts' leading. */
const DYSLEXIC = { scriptSize: 0.52, leading: 1.2 }

function dyslexicStyle({ face, size, leading, weight }: TypeSpec, italic: boolean): TextStyle {
  const upright = weight ? 'OpenDyslexic-Bold' : 'OpenDyslexic'
  const fontSize = face === 'script' ? Math.round(size * DYSLEXIC.scriptSize) : size
  return {
    fontFamily: italic ? 'OpenDyslexic-Italic' : upright,
    fontSize,
    lineHeight: Math.round(fontSize * leading * DYSLEXIC.leading),
  }
}

export function typeStyle(spec: TypeSpec, font: Settings['font'], italic = false): TextStyle {
  if (font === 'dyslexic') return dyslexicStyle(spec, italic)
  const system = spec.face === 'serif' && font === 'serif' ? SYSTEM_SERIF : SYSTEM_SANS
  return {
    fontFamily: spec.face === 'script' ? 'PinyonScript' : system,
    fontSize: spec.size,
    lineHeight: Math.round(spec.size * spec.leading),
    fontStyle: italic ? 'italic' : 'normal',
    fontWeight: spec.weight,
    ...(spec.capitals && { textTransform: 'uppercase', letterSpacing: 1.3 }),
  }
}
