import type { Choice, Condition } from '@modules/story'
import type { BookChoice, BookText } from '../book'
import { BLANK_TEXT_ADVICE, canRenderBlank } from '../checks/blankText'
import { canHold } from '../checks/canHold'
import { checkSpending } from '../checks/spending'
import { allOf, not } from '../logic'
import type { ParsedChoice, ParsedScene } from '../source/parse'
import { compileCondition } from './conditions'
import { compileEffects } from './effects'
import { readFields, report, type Scope } from './scope'
import { compileLine } from './text'

/** Each `else` becomes an ordinary choice whose condition rules out those above it. */
function compileChain(
  scope: Scope,
  file: string,
  sceneId: string,
  chain: ParsedChoice[]
): BookChoice[] {
  let otherwise: Condition | undefined
  let displayedText: BookText | undefined

  return chain.map((parsed, index) => {
    const { id } = parsed
    const place = { file, line: parsed.line }
    const fault = (message: string): void => report(scope, place, `"${id}" ${message}`)
    const fields = readFields(scope, file, parsed.fields, ['if', 'locked', 'do'])
    const own = fields.if && compileCondition(scope, fields.if, sceneId)
    const condition = otherwise ? allOf(own, otherwise) : own
    const possible = !condition || canHold(condition, scope.stats)
    otherwise = allOf(not(allOf(own)), otherwise)

    if (index === 0 && parsed.isFallback) fault('is an "else" with no choice above it. Add one.')
    else if (index === 0 && !parsed.text) fault('has no text. Write it before the arrow.')
    if (!possible) {
      const cause = index > 0 ? 'the chain above leaves it no case' : 'its "if:" contradicts itself'
      fault(`can never be offered: ${cause}. Mend the conditions or remove it.`)
    }
    if (fields.locked && chain.length > 1) fault('is in an "else" chain. Remove its "locked:".')
    else if (fields.locked && !own) fault('is never locked. Add an "if:" or remove "locked:".')

    const isBorrowed = chain[index + 1]?.text === ''
    const given = possible && !fields.locked && !isBorrowed ? condition : undefined
    const text = parsed.text
      ? compileLine(scope, { place, text: parsed.text }, { sceneId, given })
      : undefined
    displayedText = text ?? displayedText
    if (canRenderBlank(scope, displayedText, fields.locked ? undefined : condition)) {
      fault(`could be shown with no text. ${BLANK_TEXT_ADVICE}`)
    }
    const lockedReason = fields.locked && compileLine(scope, fields.locked, { sceneId })
    if (condition && canRenderBlank(scope, lockedReason, not(condition))) {
      fault(`could be shown locked with no reason. ${BLANK_TEXT_ADVICE}`)
    }

    const choice: Choice = {
      id,
      text: displayedText?.paragraphs[0] ?? '',
      condition,
      visibleWhenLocked: Boolean(fields.locked),
      lockedReason: lockedReason?.paragraphs[0],
      effects: fields.do ? compileEffects(scope, fields.do) : [],
      targetSceneId: parsed.target,
    }
    checkSpending(scope, place, choice)
    return { place, choice, own, option: chain[0].id, text }
  })
}

export function compileChoices(scope: Scope, file: string, scene: ParsedScene): BookChoice[] {
  const chains: ParsedChoice[][] = []
  for (const choice of scene.choices) {
    if (choice.isFallback && chains.length > 0) chains[chains.length - 1].push(choice)
    else chains.push([choice])
  }
  return chains.flatMap((chain) => compileChain(scope, file, scene.id, chain))
}
