import { createHash } from 'node:crypto'
import { createRepository, type Scene, type Story } from '@modules/story'
import type { Book, BookChapter, BookScene, Fault } from '../book'
import { checkFlags } from '../checks/flags'
import { checkItems } from '../checks/items'
import { checkLinks } from '../checks/links'
import { checkLoops } from '../checks/loops'
import { reportDuplicates } from '../checks/names'
import { STRAY_IN_HEAD } from '../checks/strays'
import type { SourceFile } from '../source/files'
import { parseFile, type ParsedFile } from '../source/parse'
import { compileChapter, mapChapterFolders } from './chapters'
import { declareAll, type Declaration } from './declarations'
import { compileScene } from './scenes'
import { emptyScope, report, type Scope } from './scope'

const NO_CHAPTER =
  'These scenes are in no chapter. Give their folder a chapter.txt that is not a draft, or start this file with "draft".'

function parse(scope: Scope, source: SourceFile): ParsedFile[] {
  const file = source.path
  const garbled = source.text.search(/[\uFFFD\0]/)
  if (garbled >= 0) {
    const line = source.text.slice(0, garbled).split('\n').length
    report(scope, { file, line }, 'This file is not UTF-8. Save it again as UTF-8.')
    return []
  }
  const parsed = parseFile(source)
  for (const { line } of parsed.strays) report(scope, { file, line }, STRAY_IN_HEAD)
  return [parsed]
}

function assembleStory(scope: Scope, chapters: BookChapter[], scenes: BookScene[]): Story {
  const content = {
    id: 'ground-rent',
    firstSceneId: chapters[0]?.chapter.firstSceneId ?? '',
    chapters: chapters.map(({ chapter }) => chapter),
    statDefs: [...scope.stats.values()],
    items: [...scope.items.values()],
    endingTitles: [...new Set(scenes.flatMap(({ scene }) => scene.endingTitle ?? []))],
  }
  const hash = createHash('sha256').update(JSON.stringify(content))
  for (const { json } of scenes) hash.update(json)
  return { ...content, version: hash.digest('hex').slice(0, 16) }
}

/** Compiles whatever it is given, however faulty, and runs every check that needs no playthrough. */
export function compileBook(sources: SourceFile[]): { book: Book; faults: Fault[] } {
  const scope = emptyScope()
  const files = sources.flatMap((source) => parse(scope, source))
  const declarations = files.flatMap(({ path: file, declarations: parsed }) =>
    parsed.map((entry): Declaration => ({ ...entry, place: { file, line: entry.line } }))
  )
  const declared = (kind: string): Declaration[] => declarations.filter((one) => one.kind === kind)

  declareAll(scope, declarations)
  const chapterOf = mapChapterFolders(scope, declared('chapter'))
  const chapters = declared('chapter')
    .map((declaration) => compileChapter(scope, declaration))
    .sort((a, b) => a.chapter.order - b.chapter.order)
  if (chapters.length === 0) {
    report(scope, { file: '', line: 0 }, 'The book has no chapter. Add or link in a chapter.txt.')
  }

  const compiled = files.flatMap(({ path: file, scenes: parsed }) => {
    const chapterId = chapterOf(file) ?? ''
    if (!chapterId && parsed.length > 0) report(scope, { file, line: parsed[0].line }, NO_CHAPTER)
    return parsed.map((scene) => compileScene(scope, file, chapterId, scene))
  })
  reportDuplicates(
    scope,
    compiled.map(({ scene, place }) => ({ name: `scene id "${scene.id}"`, place }))
  )

  const story = assembleStory(scope, chapters, compiled)
  const scenes = new Map(compiled.map((entry) => [entry.scene.id, entry]))
  // Playthroughs look up millions of ids. An object interns its keys, where a Map compares their text.
  const byId: Record<string, Scene | undefined> = Object.create(null)
  for (const { scene } of compiled) byId[scene.id] = scene
  const book: Book = {
    story,
    repository: createRepository(story, {
      getScene: (id) => byId[id],
      getStatDefs: () => story.statDefs,
    }),
    scenes,
    chapters,
    flagPlaces: new Map(declared('flag').map(({ key, place }) => [key, place])),
    scope,
  }
  const faults = [
    ...scope.faults,
    ...checkLinks(book),
    ...checkLoops(book),
    ...checkFlags(book),
    ...checkItems(book),
  ]
  return { book, faults }
}
