import { plainText, renderText, visibleChoices, type Facts, type Scene } from '@modules/story'
import { TAG } from '@modules/story/parseMarkup'
import { sum } from './collections'

const NOT_PROSE = new RegExp(`${TAG.source}|\\|[^{}]*\\}`, 'g')

function countWords(text: string): number {
  return text.match(/[\p{L}\p{N}][^\s—]*/gu)?.length ?? 0
}

/** Counts every arm of each `[if]`, and no markup. */
export function wordsWritten(markup: string): number {
  return countWords(markup.replace(NOT_PROSE, (mark) => (mark[0] === '[' ? ' ' : '')))
}

/** The words of the page and of the options that this reader can take. */
export function wordsShown(scene: Scene, facts: Facts): number {
  const options = visibleChoices(scene, facts, false).map(({ choice }) => choice.text)
  const paragraphs = [...scene.paragraphs, ...options].flatMap((text) => renderText(text, facts))
  return sum(paragraphs.map((paragraph) => countWords(plainText(paragraph))))
}
