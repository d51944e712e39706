import { tokenText } from '@modules/story/identity'
import type { MarkupNode } from '@modules/story/parseMarkup'

export type ReportAt = (offset: number, message: string) => void

const NEAR_TAG = /\[ ?(?:\/|(?:if|else|elif|els?e?if|end ?if|end|fi)\b)[^\]]{0,30}\]?/i
const TOKENS = '{name}, {they}, {them}, {their}, {They}, {Them}, {Their} or {eats|eat}'

/** Brackets such as "[sic]" are prose. */
export function proseFault(text: string): { index: number; message: string } | undefined {
  if (!/[[\]{}/>]/.test(text)) return undefined
  const tag = NEAR_TAG.exec(text)
  if (tag) {
    const message = `"${tag[0]}" is not a tag. Write [if …], [else if …], [else] or [/if].`
    return { index: tag.index, message }
  }
  const stray = /[{}]|\[(?![^[]*\])|(?<!\[[^\]]*)\]|->|(?<= )\/\//.exec(text)
  if (!stray) return undefined
  const advice =
    { '->': 'Write a choice as "- id: Text -> target"', '//': 'Give a comment its own line' }[
      stray[0]
    ] ?? 'Close the markup'
  const escaped = `${stray[0].slice(0, -1)}\\${stray[0].slice(-1)}`
  const message = `Readers would see this "${stray[0]}". ${advice}, or write ${escaped} to keep it.`
  return { index: stray.index, message }
}

export function tokenFault(token: string, next: string): string | undefined {
  if (/[*[\]]/.test(token)) return `Markup does not work inside {${token}}. Move it outside.`
  const forms = token.split('|')
  if (forms.length === 2) {
    const swapped = /^(?:are|were|have|do|’re|’ve)(?:n’t)?\|(?:is|was|has|does|’s)/i.test(token)
    if (!swapped && forms[1] !== `${forms[0]}s`) return undefined
    return `The form for he and she comes first. Write {${forms[1]}|${forms[0]}}.`
  }
  if (/^their$/i.test(token) && next === 's') {
    return `"{${token}}s" comes out as "hiss". Use [if gender=…] or reword it.`
  }
  const known = tokenText(token, { name: 'name', gender: 'nonbinary', orientation: 'bi' })
  return known ? undefined : `Unknown token {${token}}. Use ${TOKENS}.`
}

/** Italics must close in their paragraph, whichever way each `[if]` goes. */
export function checkItalics(markup: string, nodes: MarkupNode[], reportAt: ReportAt): void {
  const unclosed = (offset: number): void =>
    reportAt(offset, 'This italic is not closed. Add a *, or write \\* for an asterisk.')

  function step(openedAt: number | undefined, node: MarkupNode): number | undefined {
    if (node.kind === 'italic') {
      if (openedAt !== undefined) return undefined
      if (/[\s*]/.test(markup[node.offset + 1] ?? '')) {
        reportAt(node.offset, 'Write italics as *this*, or \\* for an asterisk. There is no bold.')
      }
      return node.offset
    }
    if (node.kind === 'if') {
      const ends = node.branches.map((branch) => branch.nodes.reduce(step, openedAt))
      if (node.branches.at(-1)?.condition) ends.push(openedAt)
      const open = ends.filter((end) => end !== undefined)
      if (open.length === ends.length) return open[0]
      if (open.length > 0) unclosed(open[0])
      return undefined
    }
    if (node.kind !== 'break') return openedAt
    if (openedAt !== undefined) unclosed(openedAt)
    return undefined
  }

  step(nodes.reduce(step, undefined), { kind: 'break', offset: markup.length })
}
