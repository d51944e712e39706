import * as v from 'valibot'

export const NAME_LIMIT = 24
export const LABEL_LIMIT = 32

export type LabelProblem = 'empty' | 'tooLong'
export type NameProblem = LabelProblem | 'badCharacter' | 'noLetter'
export type Checked<Problem> = { ok: true; value: string } | { ok: false; problem: Problem }

/** Soft hyphens, zero-width spaces and direction marks, which come along with pasted text. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g
/** One character as a reader counts it: with its accents, vowel signs and joiners. */
const CHARACTER = /.[\p{M}\u200c\u200d]{0,4}/gu
/** Middle dots are part of the spelling in Catalan and Japanese: Gal·la, ジョン・スミス. */
const NAME = /^(?:\p{L}[\p{M}\u200c\u200d]*|[ '‘’\u00b7\u30fb\u2010\u2011-])*$/u

/** Hangul fillers and the blank Braille pattern: letters and a symbol that have no glyph. */
const BLANK_GLYPHS = /[\u115f\u1160\u3164\uffa0\u2800]/g
/** Grave and acute accents, the reversed quote, the prime and the fullwidth apostrophe. */
const APOSTROPHE_VARIANTS = /[`\u00b4\u201b\u2032\uff07]/g
/** Dashes, the minus sign and the fullwidth hyphen. */
const HYPHEN_VARIANTS = /[\u2012-\u2015\u2212\uff0d]/g
const HALFWIDTH_MIDDLE_DOT = /\uff65/g
const VISIBLE_CHARACTER = /[^\s\p{M}\p{Cc}\p{Cf}]/u

function isWithinCharacterLimit(text: string, limit: number): boolean {
  // `text.length` is an upper bound on the character count, so most input needs no matching.
  return text.length <= limit || (text.match(CHARACTER) ?? []).length <= limit
}

function typedText(limit: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(INVISIBLE, '').replace(/\s+/g, ' ')),
    v.trim(),
    v.normalize('NFC'),
    v.nonEmpty('empty'),
    v.check((text) => isWithinCharacterLimit(text, limit), 'tooLong')
  )
}

export const labelSchema = typedText(LABEL_LIMIT)
export const nameSchema = v.pipe(
  typedText(NAME_LIMIT),
  v.regex(NAME, 'badCharacter'),
  v.regex(/\p{L}/u, 'noLetter')
)

function removeBlankGlyphs(text: string): string {
  const input = text.replace(BLANK_GLYPHS, '')
  return VISIBLE_CHARACTER.test(input) ? input : ''
}

function normalizeNamePunctuation(name: string): string {
  return name
    .replace(APOSTROPHE_VARIANTS, '’')
    .replace(HYPHEN_VARIANTS, '-')
    .replace(HALFWIDTH_MIDDLE_DOT, '\u30fb')
}

function check<Problem>(schema: v.GenericSchema<string>, text: string): Checked<Problem> {
  // Outside `schema`, which also validates stored saves and so must never become stricter.
  const input = removeBlankGlyphs(text)
  const result = v.safeParse(schema, input, { abortPipeEarly: true })
  return result.success
    ? { ok: true, value: result.output }
    : { ok: false, problem: result.issues[0].message as Problem }
}

export function checkName(text: string): Checked<NameProblem> {
  return check(nameSchema, normalizeNamePunctuation(text))
}

export function checkLabel(text: string): Checked<LabelProblem> {
  return check(labelSchema, text)
}
