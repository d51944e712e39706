import type { Branch, MarkupNode } from '@modules/story/parseMarkup'
import { NONBINARY, printCondition } from '../logic'

const escaped = (text: string): string => text.replace(/[\\*[\]{}]/g, '\\$&')

function printBranch({ condition, nodes }: Branch, index: number): string {
  const words = [index > 0 && 'else', condition && `if ${printCondition(condition)}`]
  return `[${words.filter(Boolean).join(' ')}]${nodes.map(printNode).join('')}`
}

function printNode(node: MarkupNode): string {
  switch (node.kind) {
    case 'text':
      return escaped(node.text)
    case 'token': {
      const [singular, plural] = node.text.split('|')
      if (plural === undefined) return `{${node.text}}`
      return `[if ${printCondition(NONBINARY)}]${escaped(plural)}[else]${escaped(singular)}[/if]`
    }
    case 'if':
      return `${node.branches.map(printBranch).join('')}[/if]`
    case 'italic':
      return '*'
    case 'break':
      return '\n\n'
  }
}

/** One string for each paragraph, except that an `[if]` keeps those it spans in one. */
export function printParagraphs(nodes: MarkupNode[]): string[] {
  const paragraphs = ['']
  for (const node of nodes) {
    if (node.kind === 'break') paragraphs.push('')
    else paragraphs[paragraphs.length - 1] += printNode(node)
  }
  return paragraphs.filter(Boolean)
}
