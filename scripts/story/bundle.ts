import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import type { Book } from './book'

/** Characters of JSON. A part is larger only if one scene is. */
export const PART_SIZE = 32_000

const partName = (index: number): string => `scenes-${index}.json`

function cutIntoParts({ scenes }: Book): { firstId: string; scenes: string[] }[] {
  const parts: { firstId: string; scenes: string[] }[] = []
  let room = 0
  for (const id of [...scenes.keys()].sort()) {
    const { json } = scenes.get(id)!
    if (json.length >= room) {
      parts.push({ firstId: id, scenes: [] })
      room = PART_SIZE - 1
    }
    parts[parts.length - 1].scenes.push(json)
    room -= json.length + 1
  }
  return parts
}

/** The files of a `StoryBundle`, by name. */
export function bundleFiles(book: Book): Map<string, string> {
  const parts = cutIntoParts(book)
  const outline = { ...book.story, statDefs: book.repository.getNumberDefs() }
  const index = [
    '// Written by `npm run story:build`.',
    "exports.outline = require('./outline.json')",
    "exports.loadStory = () => require('./story.json')",
    `exports.firstIds = ${JSON.stringify(parts.map((part) => part.firstId))}`,
    'const parts = [',
    ...parts.map((_, at) => `  () => require('./${partName(at)}'),`),
    ']',
    'exports.loadPart = (index) => parts[index]()\n',
  ]
  return new Map([
    ...parts.map((part, at) => [partName(at), `[${part.scenes.join(',')}]`] as const),
    ['story.json', JSON.stringify(book.story)],
    ['outline.json', JSON.stringify(outline)],
    ['index.js', index.join('\n')],
  ])
}

export function writeBundle(book: Book, folder: string): void {
  const files = bundleFiles(book)
  mkdirSync(folder, { recursive: true })
  for (const [name, text] of files) writeFileSync(path.join(folder, name), text)
  for (const name of readdirSync(folder)) {
    if (/^scenes-\d+\.json$/.test(name) && !files.has(name)) rmSync(path.join(folder, name))
  }
}
