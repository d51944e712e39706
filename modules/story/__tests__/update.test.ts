import { beginJourney, choose, restartChapter, updateJourney, type Scene, type Story } from '..'
import { choice, ending, flag, memoryStory, scene, stat } from '../../../test/stories/memoryStory'

const start = scene('start', [
  choice('go', 'middle', {
    effects: [
      { op: 'add', key: 'food', value: 50 },
      { op: 'flagOn', key: 'fed' },
      { op: 'addItem', key: 'cup' },
    ],
  }),
])
const middle = scene('middle', [choice('on', 'end')])
const end = ending('end', 'Quitclaim')
const declared = {
  statDefs: [stat('food', { initial: 30 }), flag('fed')],
  items: [{ key: 'cup', label: 'cup', weapon: false }],
}
const first = memoryStory([start, middle, end], declared)
const saved = choose(
  first,
  beginJourney(first, { name: 'Rook', gender: 'male', orientation: 'bi' }),
  'go'
)

const second = (scenes: Scene[], rest: Partial<Story> = {}) =>
  memoryStory(scenes, { ...declared, version: '2', ...rest })

it('leaves a journey of the same version alone', () => {
  expect(updateJourney(first, saved)).toEqual({ outcome: 'kept', journey: saved })
})

it('keeps the place after an edit, but not the record for looking back', () => {
  expect(updateJourney(second([start, middle, end]), saved)).toEqual({
    outcome: 'kept',
    journey: { ...saved, storyVersion: '2', chapterChoices: null },
  })
})

it('adds, drops and clamps stats and items, in the snapshot too', () => {
  const statDefs = [stat('food', { max: 20 }), stat('jar', { initial: 7 })]
  const { journey } = updateJourney(second([start, middle, end], { statDefs, items: [] }), saved)
  expect(journey.stats).toEqual({ food: 20, jar: 7 })
  expect(journey.chapterStart.stats).toEqual({ food: 20, jar: 7 })
  expect(journey.inventory).toEqual([])
})

it('restarts the chapter, wherever it now begins, when the scene is gone', () => {
  const { outcome, journey } = updateJourney(
    second([scene('new', [choice('on', 'end')]), end]),
    saved
  )
  expect(outcome).toBe('restarted')
  expect(journey).toMatchObject({ sceneId: 'new', inventory: [], history: [] })
  expect(journey.stats).toEqual({ food: 30 })
})

it('cannot continue when the chapter is gone too', () => {
  const story = second([ending('other', 'Other', { chapterId: 'two' })])
  expect(updateJourney(story, saved)).toEqual({ outcome: 'stranded' })
})

it('follows a scene into another chapter', () => {
  const story = second([middle, end].map((one) => ({ ...one, chapterId: 'two' })))
  const { journey } = updateJourney(story, saved)
  expect(journey.chapterId).toBe('two')
  expect(restartChapter(story, journey)).toMatchObject({ sceneId: 'middle', chapterId: 'two' })
})

it('reopens an ending that now leads on', () => {
  const story = second([start, middle, scene('end', [choice('more', 'start')])])
  const { journey } = updateJourney(story, choose(first, saved, 'on'))
  expect(journey).toMatchObject({ status: 'active', endingTitle: undefined })
})
