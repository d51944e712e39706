import { parseArgs } from 'node:util'
import { GENDERS, ORIENTATIONS, type Chapter } from '@modules/story'
import {
  CommandError,
  loadBook,
  oneOf,
  runCommand,
  SEED_OPTION,
  SOURCE_OPTION,
  wholeNumber,
} from './cli'
import { seededRandom } from './play/random'
import { readByEnding, replay, ROUTES_FILE } from './play/routes'
import { transcriptOf } from './play/transcript'
import type { Attempt } from './search/attempt'
import { chartBook } from './search/chart'
import { describeObstacle } from './search/findRoutes'
import { endingStops, readPreference, type Preference } from './search/goal'
import { pursueHard } from './search/pursue'
import { READ_USAGE } from './usage'

const OPTIONS = {
  ...SOURCE_OPTION,
  ...SEED_OPTION,
  name: { type: 'string', default: 'Rook' },
  gender: { type: 'string', default: 'nonbinary' },
  orientation: { type: 'string', default: 'bi' },
  ending: { type: 'string' },
  prefer: { type: 'string', multiple: true },
  chapter: { type: 'string' },
  ids: { type: 'boolean' },
} as const

/** Alternative chapters share a number. */
function chaptersCalled(name: string, chapters: Chapter[]): Chapter[] {
  const numbered = chapters.filter(({ order }) => order === Number(name))
  if (numbered.length > 0) return numbered
  const id = oneOf(
    'chapter',
    name,
    chapters.map((chapter) => chapter.id)
  )
  return chapters.filter((chapter) => chapter.id === id)
}

runCommand(() => {
  const { values } = parseArgs({ options: OPTIONS })
  const reader = {
    name: values.name,
    gender: oneOf('gender', values.gender, GENDERS),
    orientation: oneOf('orientation', values.orientation, ORIENTATIONS),
  }
  const book = loadBook(values.source)
  const chart = chartBook(book)
  const search = { chart, random: seededRandom(wholeNumber('seed', values.seed)) }
  const title = values.ending && oneOf('ending', values.ending, book.story.endingTitles)
  const chapters = values.chapter ? chaptersCalled(values.chapter, book.story.chapters) : []
  const asked = (values.prefer ?? [])
    .flatMap((list) => list.split(','))
    .map((text) => readPreference(chart, text))

  function play(preferences: Preference[]): Attempt {
    const goal = { stops: endingStops(chart, title), reader, preferences }
    const fresh = pursueHard(search, goal)
    if (fresh.arrived) return fresh
    const recorded = (readByEnding(values.source, ROUTES_FILE).get(title ?? '') ?? [])
      .map((route) => replay(book, reader, route))
      .find(({ last }) => last.endingTitle === title)
    const guided = recorded && pursueHard(search, goal, recorded)
    if (guided?.arrived) return guided
    throw new CommandError(`Found no way to that ending. ${describeObstacle(fresh)}`)
  }

  const chapterRead = ({ walk }: Attempt): Chapter | undefined =>
    chapters.find(
      ({ id }) =>
        walk.last.chapterId === id || walk.steps.some(({ scene }) => scene.chapterId === id)
    )

  // Steering only when it must keeps one seed's chapters parts of the same playthrough.
  let found = play(asked)
  if (values.chapter && !chapterRead(found)) {
    const roads = chapters.flatMap(({ firstSceneId }) => chart.stops.get(firstSceneId)!.roadsIn)
    found = play([...asked, { text: `chapter ${values.chapter}`, roads }])
    if (!chapterRead(found)) throw new CommandError('Found no such playthrough with that chapter.')
  }

  console.log(
    transcriptOf(book.repository, found.walk, {
      chapterId: chapterRead(found)?.id,
      showIds: values.ids,
    })
  )
  if (found.unmet.length > 0) {
    const unmet = found.unmet.map(({ preference }) => preference.text).join(', ')
    throw new CommandError(`This is the closest playthrough found. It lacks: ${unmet}.`)
  }
}, READ_USAGE)
