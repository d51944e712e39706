import { parseCondition } from './parseCondition'
import type { Condition } from './types'

/** One arm of an `[if]`. An `[else]` has no condition. */
export interface Branch {
  condition?: Condition
  nodes: MarkupNode[]
  offset: number
}

export type MarkupNode =
  | { kind: 'text' | 'token'; text: string; offset: number }
  | { kind: 'italic' | 'break'; offset: number }
  | { kind: 'if'; branches: Branch[]; offset: number }

export class MarkupError extends Error {
  offset: number

  constructor(message: string, offset: number) {
    super(message)
    this.offset = offset
  }
}

export const TAG = /\[(?:(?:else )?if\b[^[\]]*|else|\/if)\]/

/** An escaped character, a tag, a token, an asterisk or a paragraph break. */
const MARK = new RegExp(`(\\\\[^\\w\\s]|${TAG.source}|\\{[^{}\\n]*\\}|\\*|\\n\\n)`)

const MARK_STARTS = ['[', '*', '{', '\\', '\n']

/** True of most paragraphs, and far quicker to find out than by parsing them. */
function isPlainProse(source: string): boolean {
  return !MARK_STARTS.some((start) => source.includes(start))
}

export function parseMarkup(
  source: string,
  readCondition: (text: string, offset: number) => Condition = (text) => parseCondition(text)
): MarkupNode[] {
  if (source && isPlainProse(source)) return [{ kind: 'text', text: source, offset: 0 }]
  const open: { branches: Branch[]; outer: MarkupNode[] }[] = []
  let nodes: MarkupNode[] = []
  let offset = 0

  function readTag(tag: string): void {
    if (tag.startsWith('[if')) {
      const branches: Branch[] = []
      nodes.push({ kind: 'if', branches, offset })
      open.push({ branches, outer: nodes })
    }
    const block = open[open.length - 1]
    if (!block) throw new MarkupError(`${tag} has no [if] before it. Add one or remove it.`, offset)
    if (tag === '[/if]') {
      open.pop()
      nodes = block.outer
      return
    }
    if (block.branches.some((branch) => !branch.condition)) {
      throw new MarkupError(`${tag} follows an [else]. Close that block with [/if] first.`, offset)
    }
    const test = tag.slice(tag.indexOf('if') + 2, -1)
    nodes = []
    block.branches.push({
      condition: tag === '[else]' ? undefined : readCondition(test, offset),
      nodes,
      offset,
    })
  }

  // Splitting on a captured pattern leaves prose at the even places and marks at the odd ones.
  source.split(MARK).forEach((piece, place) => {
    if (!piece) return
    if (place % 2 === 0) nodes.push({ kind: 'text', text: piece, offset })
    else if (piece[0] === '\\') nodes.push({ kind: 'text', text: piece[1], offset })
    else if (piece[0] === '{') nodes.push({ kind: 'token', text: piece.slice(1, -1), offset })
    else if (piece[0] === '[') readTag(piece)
    else nodes.push({ kind: piece === '*' ? 'italic' : 'break', offset })
    offset += piece.length
  })

  const unclosed = open.pop()
  if (unclosed) {
    throw new MarkupError('This [if] is never closed. Add [/if].', unclosed.branches[0].offset)
  }
  return nodes
}
