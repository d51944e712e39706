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
const NAME = /^(?:\p{L}[\p{M}\u200c\u200d]*|[ '‘’\u2010\u2011-])*$/u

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

function check<Problem>(schema: v.GenericSchema<string>, text: string): Checked<Problem> {
  const result = v.safeParse(schema, text, { abortPipeEarly: true })
  return result.success
    ? { ok: true, value: result.output }
    : { ok: false, problem: result.issues[0].message as Problem }
}

export function checkName(text: string): Checked<NameProblem> {
  return check(nameSchema, text)
}

export function checkLabel(text: string): Checked<LabelProblem> {
  return check(labelSchema, text)
}
