import type { Condition } from '@modules/story'
import { NONBINARY, not } from '../logic'

const ADVERBS =
  '(?: (?:\\w+ly|always|never|still|just|already|also|even|sometimes|often|almost|ever|sure))*'
const NOT_VERBS =
  'always|sometimes|perhaps|as|this|his|its|yes|themselves|besides|afterwards|towards|\\w+stairs|\\w+doors|\\w*ss|\\w*us'
const PLURAL_VERBS =
  'are|have|know|want|say|go|think|need|look|get|seem|make|take|eat|live|sleep|see|keep|mean|owe|walk|talk'
const HELPERS = 'did|do|does|would|could|should|will|wo|can|ca|might|must|may|shall'

const SINGULAR_AFTER = new RegExp(
  `^(?:’s|${ADVERBS} (?:(?:is|was|has|does)n’t|(?!(?:${NOT_VERBS})\\b)[a-z]+s))(?![\\w’-])`
)
const SINGULAR_BEFORE =
  /(?:\b(?:Is|Was|[Hh]as|[Dd]oes)|\b(?:[Ii]s|[Ww]as|[Hh]as|[Dd]oes)n’t|(?:\b(?:[Ww]h(?:o|at|ere|en|y)|[Hh]ow)|,)(?: is| was|’s)) $/
const PLURAL_AFTER = new RegExp(`^(?:’re|’ve|${ADVERBS} (?:${PLURAL_VERBS})(?:n’t)?)(?![\\w’-])`)
const PLURAL_BEFORE = /\b(?:Are|Have|Do|[Aa]ren’t|[Hh]aven’t) $/
const VERB_BEFORE = new RegExp(`(?:\\b(?:${HELPERS})(?:n’t)?|’d|’ll|\\|[^{}]*\\}(?:n’t)?) $`, 'i')

export interface Disagreement {
  phrase: string
  /** The readers for whom the phrase comes out wrong. */
  wrongFor: Condition
}

/** Looks at the verb beside the `{they}` at `offset`. */
export function findDisagreement(markup: string, offset: number): Disagreement | undefined {
  const end = offset + '{they}'.length
  const token = markup.slice(offset, end)
  const before = markup.slice(Math.max(0, offset - 30), offset).replaceAll('*', '')
  // In "did {they} have" and "{is|are} {they} nuts", what follows is not the verb that agrees.
  const after = VERB_BEFORE.test(before) ? '' : markup.slice(end, end + 60).replaceAll('*', '')

  function match(ahead: RegExp, behind: RegExp, wrongFor: Condition): Disagreement | undefined {
    const question = ahead.exec(before)
    if (question) return { phrase: question[0] + token, wrongFor }
    const statement = behind.exec(after)
    return statement ? { phrase: token + statement[0], wrongFor } : undefined
  }

  return (
    match(SINGULAR_BEFORE, SINGULAR_AFTER, NONBINARY) ??
    match(PLURAL_BEFORE, PLURAL_AFTER, not(NONBINARY))
  )
}
