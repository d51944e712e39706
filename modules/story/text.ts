import { holds, type Facts } from './conditions'
import { tokenText } from './identity'
import { parseMarkup, type Branch, type MarkupNode } from './parseMarkup'

export interface Span {
  text: string
  italic: boolean
}

export type Paragraph = Span[]

const CLOSING_MARK = /^(?:[,;:!?”)]|\.(?![.\d]))/

function branchShown(branches: Branch[], facts: Facts): Branch | undefined {
  return branches.find((branch) => holds(branch.condition, facts))
}

/** Gives no paragraph where the text comes out empty, and several where an `[if]` spans them. */
export function renderText(markup: string, facts: Facts): Paragraph[] {
  const paragraphs: Paragraph[] = []
  let spans: Span[] = []
  let italic = false
  let spaceOwed = false

  // A space waits for the next word, so that a hidden passage leaves no stray one behind.
  function write(text: string): void {
    const words = text.trim()
    if (text.startsWith(' ')) spaceOwed = true
    else if (CLOSING_MARK.test(text)) spaceOwed = false
    if (!words) return
    const last = spans[spans.length - 1]
    if (last && spaceOwed) last.text += ' '
    if (last?.italic === italic) last.text += words
    else spans.push({ text: words, italic })
    spaceOwed = text.endsWith(' ')
  }

  function endParagraph(): void {
    if (spans.length > 0) paragraphs.push(spans)
    spans = []
  }

  function visit(node: MarkupNode): void {
    if (node.kind === 'text') write(node.text)
    else if (node.kind === 'token') write(tokenText(node.text, facts) ?? `{${node.text}}`)
    else if (node.kind === 'if') branchShown(node.branches, facts)?.nodes.forEach(visit)
    else if (node.kind === 'italic') italic = !italic
    else endParagraph()
  }

  parseMarkup(markup).forEach(visit)
  endParagraph()
  return paragraphs
}

export function renderLine(markup: string, facts: Facts): Paragraph {
  return renderText(markup, facts).flat()
}

export function plainText(paragraph: Paragraph): string {
  return paragraph.map((span) => span.text).join('')
}
