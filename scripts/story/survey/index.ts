import { numberOf, type Facts, type Scene } from '@modules/story'
import type { Book } from '../book'
import { groupBy, sum } from '../collections'
import { pick, seededRandom } from '../play/random'
import { replay, type ByEnding } from '../play/routes'
import { READERS, walk, type Walk } from '../play/walk'
import { succeeded, type Search } from '../search/attempt'
import { chartBook } from '../search/chart'
import { endingStops } from '../search/goal'
import { pursue } from '../search/pursue'
import { wordsShown } from '../words'
import { huntUnshown, listPieces, watchPieces, type Piece } from './coverage'

export interface StatRange {
  key: string
  /** Its value in each random playthrough. */
  atRandom: number[]
  /** Over every playthrough, steered ones included. */
  least: number
  most: number
}

export interface Survey {
  randomWalks: Walk[]
  /** The length of some of the random playthroughs that reached an ending. */
  words: number[]
  wordsByEnding: Map<string, number[]>
  /** By the id of each chapter's first scene. */
  ranges: Map<string, StatRange[]>
  pieces: Piece[]
}

type Observer = NonNullable<Search['observe']>

function retrace(book: Book, { reader, steps }: Walk, observe: Observer): void {
  let at = 0
  walk(book.repository, reader, (_open, scene, facts) => {
    observe(scene, facts)
    return steps[at++]?.choice
  })
}

function wordsOf(book: Book, played: Walk): number {
  const pages: number[] = []
  retrace(book, played, (scene, facts) => pages.push(wordsShown(scene, facts)))
  return sum(pages)
}

function stretchRanges(search: Search, ranges: Survey['ranges']): void {
  for (const sceneId of ranges.keys()) {
    const stops = [search.chart.stops.get(sceneId)!]
    for (const { key, min, max } of search.chart.book.repository.getNumberDefs()) {
      pursue(search, { stops, condition: { op: 'gte', key, value: max } }, 4)
      pursue(search, { stops, condition: { op: 'lte', key, value: min } }, 3)
    }
  }
}

/** Plays the book at random, and then steers for whatever chance missed. */
export function surveyBook(book: Book, routes: ByEnding, plays: number, seed: number): Survey {
  const chart = chartBook(book)
  const random = seededRandom(seed)
  const pieces = listPieces(chart)
  const markPieces = watchPieces(pieces)
  const ranges: Survey['ranges'] = new Map(
    book.story.chapters.map(({ firstSceneId }) => [
      firstSceneId,
      book.repository
        .getNumberDefs()
        .map(({ key }) => ({ key, atRandom: [], least: Infinity, most: -Infinity })),
    ])
  )

  // `walk` uses one Facts object for a whole playthrough, so it identifies that playthrough.
  const currentChapterIds = new WeakMap<Facts, string>()

  function observe(scene: Scene, facts: Facts, isRandom = false): void {
    markPieces(scene, facts)
    const chapterRanges = ranges.get(scene.id)
    // A loop back to the chapter's first scene is not a chapter start.
    if (!chapterRanges || currentChapterIds.get(facts) === scene.chapterId) return
    currentChapterIds.set(facts, scene.chapterId)
    chapterRanges.forEach((range) => {
      const value = numberOf(facts, range.key)
      range.least = Math.min(range.least, value)
      range.most = Math.max(range.most, value)
      if (isRandom) range.atRandom.push(value)
    })
  }

  const search = { chart, random, observe }
  const randomWalks = Array.from({ length: plays }, () =>
    walk(book.repository, pick(random, READERS), (open, scene, facts) => {
      observe(scene, facts, true)
      return pick(random, open)
    })
  )
  const byEnding = groupBy(randomWalks, ({ last }) => last.endingTitle)

  function walksTo(title: string): Walk[] {
    const recorded = (routes.get(title) ?? [])
      .flatMap((route) => READERS.map((reader) => replay(book, reader, route)))
      .filter(({ last }) => last.endingTitle === title)
    recorded.forEach((played) => retrace(book, played, observe))
    const byChance = byEnding.get(title) ?? []
    if (byChance.length >= 5) return byChance.slice(0, 15)
    const steered = Array.from({ length: 5 }, () =>
      pursue(search, { stops: endingStops(chart, title) }, 100)
    )
    return [
      ...byChance,
      ...steered.filter(succeeded).map((found) => found.walk),
      ...recorded.slice(0, 1),
    ]
  }

  const measure = (walks: Walk[]): number[] => walks.map((played) => wordsOf(book, played))
  const wordsByEnding = new Map(
    book.story.endingTitles.map((title) => [title, measure(walksTo(title))])
  )
  stretchRanges(search, ranges)
  huntUnshown(search, pieces)
  const finishedWalks = randomWalks.filter(({ last }) => last.isEnding)
  return { randomWalks, words: measure(finishedWalks.slice(0, 101)), wordsByEnding, ranges, pieces }
}
