import type { Condition } from '@modules/story'
import { MarkupError, parseMarkup, type Branch, type MarkupNode } from '@modules/story/parseMarkup'
import { lastAtMost } from '@modules/story/sorted'
import type { BookText, Passage, Place } from '../book'
import { findDisagreement } from '../checks/agreement'
import { canHold } from '../checks/canHold'
import { checkItalics, proseFault, tokenFault, type ReportAt } from '../checks/markup'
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

export function compileText(scope: Scope, file: string, lines: Line[], setting: Setting): BookText {
  const { text, starts } = joinLines(lines)
  const markup = curlQuotes(text)
  const passages: Passage[] = []
  const placeAt = (offset: number): Place => ({
    file,
    line: lines[lastAtMost(starts, offset)].line,
  })
  const reportAt: ReportAt = (offset, message) => report(scope, placeAt(offset), message)

  function parse(): MarkupNode[] {
    try {
      return parseMarkup(markup, (test, offset) =>
        compileCondition(scope, { place: placeAt(offset), text: test }, setting.sceneId)
      )
    } catch (error) {
      if (!(error instanceof MarkupError)) throw error
      reportAt(error.offset, error.message)
      return []
    }
  }

  function visitToken(token: string, offset: number, given?: Condition): void {
    const fault = tokenFault(token, markup[offset + token.length + 2])
    if (fault) reportAt(offset, fault)
    const clash = /^they$/i.test(token) && findDisagreement(markup, offset)
    if (clash && canHold(allOf(clash.wrongFor, given), scope.stats)) {
      const advice = "Give both forms, as in {is|are}, {walks|walk} or {they}{'s|'re}."
      reportAt(offset, `"${clash.phrase}" does not suit all of he, she and they. ${advice}`)
    }
  }

  function visitBlock(branches: Branch[], given?: Condition): void {
    let otherwise = given
    branches.forEach(({ condition: own, nodes, offset }) => {
      const shownWhen = allOf(own, otherwise)
      const excerpt = /^[^\]]*\]?\s*[^[\n]{0,40}/.exec(markup.slice(offset, offset + 300))![0]
      passages.push({ place: placeAt(offset), shownWhen, excerpt })
      if (canHold(shownWhen, scope.stats)) visit(nodes, shownWhen)
      else reportAt(offset, NEVER_SHOWN)
      otherwise = allOf(own && not(own), otherwise)
    })
  }

  function visit(nodes: MarkupNode[], given?: Condition): void {
    for (const node of nodes) {
      if (node.kind === 'if') visitBlock(node.branches, given)
      if (node.kind === 'token') visitToken(node.text, node.offset, given)
      const fault = node.kind === 'text' && markup[node.offset] !== '\\' && proseFault(node.text)
      if (fault) reportAt(node.offset + fault.index, fault.message)
    }
  }

  const nodes = parse()
  visit(nodes, setting.given)
  checkItalics(markup, nodes, reportAt)
  return { paragraphs: printParagraphs(nodes), passages, words: wordsWritten(markup) }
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
