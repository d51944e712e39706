import { scenesWhere, type Book } from '../book'
import { count, describeFaults, describeSize } from '../cli'
import { groupBy, spread } from '../collections'
import { sizeOf } from '../measure'
import { table } from '../table'
import { unshown } from './coverage'
import type { StatRange, Survey } from '.'
import { findRepeatedScenes } from './repeats'
import { emptyDecisions, unreadFlags } from './waste'

const percent = (part: number, whole: number): string => `${((100 * part) / whole).toFixed(1)}%`

function chapterTable(book: Book, { randomWalks }: Survey): string[] {
  const rows = book.story.chapters.map(({ id, order, title }) => {
    const { words, scenes, decisions } = sizeOf(
      book,
      scenesWhere(book, (scene) => scene.chapterId === id)
    )
    const reached = randomWalks.filter(
      ({ steps, last }) =>
        last.chapterId === id || steps.some(({ scene }) => scene.chapterId === id)
    ).length
    return [
      `${order} ${title}`,
      words,
      scenes,
      decisions,
      reached,
      percent(reached, randomWalks.length),
    ]
  })
  return table([['Chapter', 'Words', 'Scenes', 'Decisions', 'Random plays', 'Share'], ...rows])
}

function endingTable({ randomWalks, wordsByEnding }: Survey, bookWords: number): string[] {
  const outcomes = groupBy(randomWalks, ({ last }) => last.endingTitle ?? `(stuck at ${last.id})`)
  const rows = [...new Set([...wordsByEnding.keys(), ...outcomes.keys()])].map((title) => {
    const reached = outcomes.get(title)?.length ?? 0
    const { median } = spread(wordsByEnding.get(title) ?? [])
    const length = median ? [median, percent(median, bookWords)] : ['-', '-']
    return [title, reached, percent(reached, randomWalks.length), ...length]
  })
  return table([['Ending', 'Random plays', 'Share', 'Median words', 'Of the book'], ...rows])
}

function rangeTables({ story, repository }: Book, { ranges }: Survey): string[] {
  const hasMoved = ({ key, least, most }: StatRange): boolean =>
    least < most || (least === most && least !== repository.getNumberDef(key)?.initial)
  return story.chapters.flatMap(({ order, title, firstSceneId }) => {
    const rows = ranges
      .get(firstSceneId)!
      .filter(hasMoved)
      .map(({ key, atRandom, least, most }) => {
        const byChance = atRandom.length > 0 ? Object.values(spread(atRandom)) : ['-', '-', '-']
        return [`  ${key}`, least, ...byChance, most]
      })
    const head = [
      `${order} ${title}`,
      'Lowest found',
      'Random low',
      'Median',
      'Random high',
      'Highest found',
    ]
    return rows.length > 0 ? table([head, ...rows]) : []
  })
}

function describePlaythroughLength(wordCounts: number[], bookWordCount: number): string {
  if (wordCounts.length === 0) return 'No random playthrough reached an ending.'
  const { least, median, most } = spread(wordCounts)
  return `A random playthrough: shortest ${least}, median ${median} (${percent(median, bookWordCount)} of the book), longest ${most} words.`
}

export function printReport(source: string, book: Book, survey: Survey): string {
  const size = sizeOf(book, [...book.scenes.values()])
  const shown = [...groupBy(survey.pieces, ({ kind }) => kind)].map(([kind, pieces]) => {
    const amount = pieces.filter((piece) => piece.shown).length
    return `${amount.toLocaleString('en-US')} of ${count(pieces.length, kind)}`
  })
  const sections = {
    'The book': [
      `${describeSize(size)}, ${count(book.flagPlaces.size, 'flag')}.`,
      describePlaythroughLength(survey.words, size.words),
      `Shown by some playthrough: ${shown.join(', ')}.`,
    ],
    Chapters: chapterTable(book, survey),
    Endings: endingTable(survey, size.words),
    'Stats at the start of each chapter': rangeTables(book, survey),
    'Flags never read': describeFaults(source, unreadFlags(book)),
    'Decisions whose options all come to the same thing': describeFaults(
      source,
      emptyDecisions(book)
    ),
    'Scenes shown twice in one playthrough': describeFaults(
      source,
      findRepeatedScenes(book, survey.randomWalks)
    ),
    'Not shown by any playthrough found': describeFaults(source, unshown(survey.pieces)),
  }
  return Object.entries(sections)
    .map(([title, lines]) => `# ${title}\n\n${lines.join('\n') || 'None.'}`)
    .join('\n\n')
}
