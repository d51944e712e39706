import { posix } from 'node:path'
import type { BookChapter } from '../book'
import { readValue, type Declaration } from './declarations'
import { readFields, report, type Scope } from './scope'
import { compileLabel, compileLine } from './text'

export function compileChapter(scope: Scope, declaration: Declaration): BookChapter {
  const { key, place } = declaration
  const fields = readFields(scope, place.file, declaration.fields, ['number', 'first', 'recap'])
  if (!fields.number || !fields.first) {
    report(scope, place, `Give chapter "${key}" a "number:" and a "first:" scene.`)
  }
  const recap = fields.recap && compileLine(scope, fields.recap)
  const chapter = {
    id: key,
    order: Number(readValue(scope, fields.number, /^(\d+)$/, 'a whole number')[0] ?? Infinity),
    title: compileLabel(scope, declaration),
    firstSceneId: fields.first?.text ?? '',
    recap: recap?.paragraphs[0],
  }
  return { place, chapter, recap }
}

/** Returns a look-up from a file to the chapter declared in the nearest folder above it. */
export function mapChapterFolders(
  scope: Scope,
  chapters: Declaration[]
): (file: string) => string | undefined {
  const byFolder = new Map<string, string>()
  for (const { key, place } of chapters) {
    const folder = posix.dirname(place.file)
    const other = byFolder.get(folder)
    if (other) report(scope, place, `This folder is chapter "${other}". Give "${key}" its own.`)
    else byFolder.set(folder, key)
  }
  return function chapterOf(file): string | undefined {
    const folder = posix.dirname(file)
    return byFolder.get(folder) ?? (folder === file ? undefined : chapterOf(folder))
  }
}
