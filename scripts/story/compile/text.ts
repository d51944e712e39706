import type { Condition } from '@modules/story'
import { parseMarkup, type Branch, type MarkupNode } from '@modules/story/parseMarkup'
import { lastAtMost } from '@modules/story/sorted'
import type { BookText, Passage, Place } from '../book'
import { findDisagreement } from '../checks/agreement'
import { getBlankCondition } from '../checks/blankText'
import { canHold } from '../checks/canHold'
import { checkItalics, findProseFaults, tokenFault, type ReportAt } from '../checks/markup'
import { allOf, not } from '../logic'
import type { Line } from '../source/parse'
import { wordsWritten } from '../words'
import { compileCondition } from './conditions'
import { printParagraphs } from './printMarkup'
import { curlQuotes } from './quotes'
import { report, type Scope, type Written } from './scope'

export interface Setting {
  sceneId?: string
  /** What holds whenever the text is shown. */
  given?: Condition
}

const NEVER_SHOWN =
  'This passage can never show: its condition contradicts itself, an arm above it or an [if] around it. Mend or remove it.'

function joinLines(lines: Line[]): { text: string; starts: number[] } {
  let text = ''
  const starts = lines.map((line, index) => {
    if (text && line.text) text += lines[index - 1].text ? ' ' : '\n\n'
    const start = text.length
    text += line.text.trim()
    return start
  })
  return { text, starts }
}

/** The text being compiled. `passages` collects its `[if]` arms. */
interface TextContext {
  scope: Scope
  markup: string
  passages: Passage[]
  getLocation: (offset: number) => Place
  reportAt: ReportAt
}

function visitToken(context: TextContext, token: string, offset: number, given?: Condition): void {
  const { scope, markup, reportAt } = context
  const fault = tokenFault(token, markup[offset + token.length + 2])
  if (fault) reportAt(offset, fault)
  const mismatch = /^they$/i.test(token) && findDisagreement(markup, offset)
  if (mismatch && canHold(allOf(mismatch.wrongFor, given), scope.stats)) {
    const advice = "Give both forms, as in {is|are}, {walks|walk} or {they}{'s|'re}."
    reportAt(offset, `"${mismatch.phrase}" does not suit all of he, she and they. ${advice}`)
  }
}

function visitBlock(context: TextContext, branches: Branch[], given?: Condition): void {
  const { scope, markup, passages, getLocation, reportAt } = context
  let otherwise = given
  for (const { condition, nodes, offset } of branches) {
    const shownWhen = allOf(condition, otherwise)
    const excerpt = /^[^\]]*\]?\s*[^[\n]{0,40}/.exec(markup.slice(offset, offset + 300))![0]
    passages.push({ place: getLocation(offset), shownWhen, excerpt })
    if (canHold(shownWhen, scope.stats)) {
      visitNodes(context, nodes, shownWhen)
    } else {
      reportAt(offset, NEVER_SHOWN)
      // Under the unsatisfiable `shownWhen`, every nested arm would be reported too.
      const isSatisfiable = condition && canHold(condition, scope.stats)
      visitNodes(context, nodes, isSatisfiable ? condition : undefined)
    }
    otherwise = allOf(condition && not(condition), otherwise)
  }
}

function visitNodes(context: TextContext, nodes: MarkupNode[], given?: Condition): void {
  for (const node of nodes) {
    if (node.kind === 'if') visitBlock(context, node.branches, given)
    if (node.kind === 'token') visitToken(context, node.text, node.offset, given)
    if (node.kind === 'text' && context.markup[node.offset] !== '\\') {
      for (const { index, message } of findProseFaults(node.text)) {
        context.reportAt(node.offset + index, message)
      }
    }
  }
}

export function compileText(scope: Scope, file: string, lines: Line[], setting: Setting): BookText {
  const { text, starts } = joinLines(lines)
  const markup = curlQuotes(text)
  const context: TextContext = {
    scope,
    markup,
    passages: [],
    getLocation(offset) {
      return { file, line: lines[lastAtMost(starts, offset)].line }
    },
    reportAt(offset, message) {
      report(scope, context.getLocation(offset), message)
    },
  }
  const nodes = parseMarkup(markup, {
    readCondition(conditionText, offset) {
      const written = { place: context.getLocation(offset), text: conditionText }
      return compileCondition(scope, written, setting.sceneId)
    },
    reportError: context.reportAt,
  })
  visitNodes(context, nodes, setting.given)
  checkItalics(markup, nodes, context.reportAt)
  return {
    paragraphs: printParagraphs(nodes),
    passages: context.passages,
    words: wordsWritten(markup),
    blankWhen: getBlankCondition(nodes),
  }
}

export function compileLine(scope: Scope, written: Written, setting: Setting = {}): BookText {
  const { file, line } = written.place
  return compileText(scope, file, [{ line, text: written.text }], setting)
}

/** Titles and labels are plain text, so markup in `text` is reported as a fault. */
export function compileLabel(scope: Scope, { place, text }: Written): string {
  if (!text) report(scope, place, 'Write a title or label after the colon.')
  if (/[{}*]|\[if\b/.test(text)) report(scope, place, 'Markup does not work here. Remove it.')
  return curlQuotes(text)
}
