import { onePage, sourceStory } from '../../../test/stories/sourceStory'
import { surveyBook } from '../survey'
import { printReport } from '../survey/print'

const PLAY_COUNT = 20

const runSurvey = (book) => surveyBook(book, new Map(), PLAY_COUNT, 1)
const createReport = (book) => printReport('', book, runSurvey(book))

/** The exit is attainable, but only after more visits than a playthrough is allowed. */
const LONG_LOOP = `## pit
Pit.
- work: Work. -> pit
  do: cash +1
- out: Out. -> end
  if: cash>=999`

it('excludes stuck playthroughs from the playthrough length', () => {
  const book = sourceStory(`${LONG_LOOP}\n${onePage('Text.', '- enter: Enter. -> pit')}`)
  const report = createReport(book)
  expect(report).toContain('(stuck at pit)')
  expect(report).toContain('shortest 4, median 4 (57.1% of the book), longest 4 words')
})

it('gives no length when every playthrough is stuck', () => {
  const source = `## start\nText.\n- enter: Enter. -> pit\n${LONG_LOOP}\n## end\nDone.\nending: Done`
  expect(createReport(sourceStory(source))).toContain('No random playthrough reached an ending.')
})

it("records a chapter's starting stats once when a loop returns to its first scene", () => {
  const book = sourceStory(onePage('Text.', '- work: Work. -> start\n  do: cash +1'))
  expect(runSurvey(book).ranges.get('start')).toContainEqual({
    key: 'cash',
    atRandom: Array(PLAY_COUNT).fill(0),
    least: 0,
    most: 0,
  })
})

it('lists a repeated scene, counting each playthrough once', () => {
  const loop = '## pit\nPit.\n- out: On. -> end\n  if: cash>=3\n- else work -> pit\n  do: cash +1'
  const book = sourceStory(
    `${loop}\n## start\nText.\n- enter: Enter. -> pit\n## end\nDone.\nending: Done`
  )
  expect(createReport(book)).toContain(
    '# Scenes shown twice in one playthrough\n\na.txt:1: pit (20 random plays)\n\n'
  )
})

it("lists only the unshown arm of a stat's reminder", () => {
  const faction = 'faction guild: Guild\n  reminder: [if cash>=500]Paid.[else]Owed.[/if]'
  const report = createReport(sourceStory(`${faction}\n${onePage('Text.')}`))
  expect(report).toContain('a.txt:2: [if cash>=500]Paid.')
  expect(report).not.toContain('Owed.')
})
