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

export interface MarkupHandlers {
  readCondition: (text: string, offset: number) => Condition
  /** If this returns, parsing recovers and continues, so that one error hides no other. */
  reportError: (offset: number, message: string) => void
}

const STRICT_HANDLERS: MarkupHandlers = {
  readCondition: (text) => parseCondition(text),
  reportError: (offset, message) => {
    throw new SyntaxError(`Invalid markup at offset ${offset}: ${message}`)
  },
}

interface OpenBlock {
  branches: Branch[]
  /** The list that contains the block's own node. */
  outer: MarkupNode[]
}

export const TAG = /\[(?:(?:else )?if\b[^[\]]*|else|\/if)\]/

/** An escaped character, a tag, a token, an asterisk or a paragraph break. */
const MARK = new RegExp(`(\\\\[^\\w\\s]|${TAG.source}|\\{[^{}\\n]*\\}|\\*|\\n\\n)`)

const MARK_STARTS = ['[', '*', '{', '\\', '\n']

/** True of most paragraphs, and far quicker to find out than by parsing them. */
function isPlainProse(source: string): boolean {
  return !MARK_STARTS.some((start) => source.includes(start))
}

/** Ends an unclosed block at the next paragraph or `[if]`, where its `[/if]` most likely belongs. */
function recoverUnclosedBlock({ branches, outer }: OpenBlock): void {
  const { nodes } = branches[branches.length - 1]
  const endIndex = nodes.findIndex(({ kind }) => kind === 'break' || kind === 'if')
  if (endIndex >= 0) outer.push(...nodes.splice(endIndex))
}

export function parseMarkup(
  source: string,
  { readCondition, reportError }: MarkupHandlers = STRICT_HANDLERS
): MarkupNode[] {
  if (source && isPlainProse(source)) return [{ kind: 'text', text: source, offset: 0 }]
  const open: OpenBlock[] = []
  let nodes: MarkupNode[] = []
  let offset = 0

  function readTag(tag: string): void {
    if (tag.startsWith('[if')) {
      const branches: Branch[] = []
      nodes.push({ kind: 'if', branches, offset })
      open.push({ branches, outer: nodes })
    }
    const block = open[open.length - 1]
    const hasCondition = tag !== '[else]' && tag !== '[/if]'
    const condition = hasCondition
      ? readCondition(tag.slice(tag.indexOf('if') + 2, -1), offset)
      : undefined
    if (!block) {
      reportError(offset, `${tag} has no [if] before it. Add one or remove it.`)
    } else if (tag === '[/if]') {
      open.pop()
      nodes = block.outer
    } else if (block.branches.some((branch) => !branch.condition)) {
      reportError(offset, `${tag} follows an [else]. Close that block with [/if] first.`)
    } else {
      nodes = []
      block.branches.push({ condition, nodes, offset })
    }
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

  for (const block of open.reverse()) {
    reportError(block.branches[0].offset, 'This [if] is never closed. Add [/if].')
    recoverUnclosedBlock(block)
    nodes = block.outer
  }
  return nodes
}
