import type { Condition } from '@modules/story'
import type { Branch, MarkupNode } from '@modules/story/parseMarkup'
import type { BookText } from '../book'
import { isFaulty } from '../compile/conditions'
import type { Scope } from '../compile/scope'
import { allOf, NONBINARY, not } from '../logic'
import { canHold } from './canHold'

export const BLANK_TEXT_ADVICE = 'Add an [else], or words that every reader sees.'

const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u

function getTokenBlankCondition(token: string): Condition | undefined {
  const [singular, plural = singular] = token.split('|')
  const hasPlural = VISIBLE_CHARACTER.test(plural)
  if (VISIBLE_CHARACTER.test(singular)) return hasPlural ? undefined : NONBINARY
  return hasPlural ? not(NONBINARY) : allOf()
}

function getBlockBlankCondition(branches: Branch[]): Condition | undefined {
  const blankCases: Condition[] = []
  let noEarlierArm = allOf()
  for (const { condition, nodes } of branches) {
    const armBlankWhen = getBlankCondition(nodes)
    if (armBlankWhen) blankCases.push(allOf(noEarlierArm, condition, armBlankWhen))
    if (condition) noEarlierArm = allOf(noEarlierArm, not(condition))
  }
  if (branches.at(-1)!.condition) blankCases.push(noEarlierArm)
  return blankCases.length > 0 ? { op: 'or', children: blankCases } : undefined
}

/** The condition under which `nodes` render no visible text, or undefined if they always do. */
export function getBlankCondition(nodes: MarkupNode[]): Condition | undefined {
  if (nodes.some((node) => node.kind === 'text' && VISIBLE_CHARACTER.test(node.text))) {
    return undefined
  }
  const conditions = nodes.map((node) => {
    if (node.kind === 'token') return getTokenBlankCondition(node.text)
    return node.kind === 'if' ? getBlockBlankCondition(node.branches) : allOf()
  })
  return conditions.includes(undefined) ? undefined : allOf(...conditions)
}

export function canRenderBlank(scope: Scope, text?: BookText, shownWhen?: Condition): boolean {
  if (!text?.blankWhen) return false
  const shownBlankWhen = allOf(text.blankWhen, shownWhen)
  return !isFaulty(shownBlankWhen) && canHold(shownBlankWhen, scope.stats)
}
