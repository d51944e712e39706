import type { Gender, Identity, Orientation } from './types'

export const GENDERS = ['male', 'female', 'nonbinary'] as const satisfies Gender[]
export const ORIENTATIONS = ['gay', 'straight', 'bi'] as const satisfies Orientation[]

export const PRONOUNS: Record<Gender, { they: string; them: string; their: string }> = {
  male: { they: 'he', them: 'him', their: 'his' },
  female: { they: 'she', them: 'her', their: 'her' },
  nonbinary: { they: 'they', them: 'them', their: 'their' },
}

/** What `{token}` stands for, if it is a token. */
export function tokenText(token: string, { name, gender }: Identity): string | undefined {
  if (token === 'name') return name
  if (!/^[Tt]he(?:y|m|ir)$/.test(token)) return undefined
  const pronoun = PRONOUNS[gender][token.toLowerCase() as 'they' | 'them' | 'their']
  return token[0] === 'T' ? pronoun[0].toUpperCase() + pronoun.slice(1) : pronoun
}

export function isDrawnTo(reader: Omit<Identity, 'name'>, companion: Gender): boolean {
  const { gender, orientation } = reader
  if (orientation === 'bi' || gender === 'nonbinary' || companion === 'nonbinary') return true
  return (orientation === 'gay') === (gender === companion)
}
