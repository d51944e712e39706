import { tokenText } from '@modules/story/identity'
import type { MarkupNode } from '@modules/story/parseMarkup'

export type ReportAt = (offset: number, message: string) => void

const NEAR_TAG = /\[ ?(?:\/|(?:if|else|elif|els?e?if|end ?if|end|fi)\b)[^[\]{}]{0,30}\]?/
const STRAY_MARK = /[{}]|\[(?![^[]*\])|(?<!\[[^\]]*)\]|->|(?<= )\/\//
const PROSE_FAULT = new RegExp(`(${NEAR_TAG.source})|${STRAY_MARK.source}`, 'gi')
const TOKENS = '{name}, {they}, {them}, {their}, {They}, {Them}, {Their} or {eats|eat}'

function describeStrayMark(mark: string): string {
  const advice =
    { '->': 'Write a choice as "- id: Text -> target"', '//': 'Give a comment its own line' }[
      mark
    ] ?? 'Close the markup'
  const escaped = `${mark.slice(0, -1)}\\${mark.slice(-1)}`
  return `Readers would see this "${mark}". ${advice}, or write ${escaped} to keep it.`
}

/** Brackets such as "[sic]" are prose. */
export function findProseFaults(text: string): { index: number; message: string }[] {
  if (!/[[\]{}/>]/.test(text)) return []
  return Array.from(text.matchAll(PROSE_FAULT), (match) => {
    const [mark, nearTag] = match
    const message = nearTag
      ? `"${nearTag}" is not a tag. Write [if …], [else if …], [else] or [/if].`
      : describeStrayMark(mark)
    return { index: match.index, message }
  })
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

const UNCLOSED_ITALIC = 'This italic is not closed. Add a *, or write \\* for an asterisk.'

/** Returns the offset of the italic that is open after `nodes`, given the one open before them. */
function trackItalics(
  markup: string,
  nodes: MarkupNode[],
  reportAt: ReportAt,
  initialOffset?: number
): number | undefined {
  let openOffset = initialOffset
  for (const node of nodes) {
    if (node.kind === 'italic') {
      openOffset = openOffset === undefined ? node.offset : undefined
      if (openOffset !== undefined && /[\s*]/.test(markup[openOffset + 1] ?? '')) {
        reportAt(openOffset, 'Write italics as *this*, or \\* for an asterisk. There is no bold.')
      }
    } else if (node.kind === 'if') {
      const armOffsets = node.branches.map((arm) =>
        trackItalics(markup, arm.nodes, reportAt, openOffset)
      )
      if (node.branches.at(-1)?.condition) armOffsets.push(openOffset)
      const openOffsets = armOffsets.filter((offset) => offset !== undefined)
      const isOpenInEveryArm = openOffsets.length === armOffsets.length
      if (!isOpenInEveryArm) openOffsets.forEach((offset) => reportAt(offset, UNCLOSED_ITALIC))
      openOffset = isOpenInEveryArm ? openOffsets[0] : undefined
    } else if (node.kind === 'break' && openOffset !== undefined) {
      reportAt(openOffset, UNCLOSED_ITALIC)
      openOffset = undefined
    }
  }
  return openOffset
}

/** Italics must close in their paragraph, whichever way each `[if]` goes. */
export function checkItalics(markup: string, nodes: MarkupNode[], reportAt: ReportAt): void {
  const openOffset = trackItalics(markup, nodes, reportAt)
  if (openOffset !== undefined) reportAt(openOffset, UNCLOSED_ITALIC)
}
