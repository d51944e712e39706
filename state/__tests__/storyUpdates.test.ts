import { plainText, type Scene, type Story } from '@modules/story'
import * as state from '..'
import { compileBook } from '../../scripts/story/compile'
import { book, ROOK, SCENES, TO_CELLAR, TO_DAWN } from '../../test/saves/book'
import { launch, onDisk, reading } from '../../test/saves/launch'
import { stat } from '../../test/stories/memoryStory'

const edit = (id: string, change: (scene: Scene) => Partial<Scene>) =>
  SCENES.map((scene) => (scene.id === id ? { ...scene, ...change(scene) } : scene))

const without = (id: string) => SCENES.filter((scene) => scene.id !== id)

/** Rook entered chapter two with 55 food, and stopped at the stairs' third paragraph with 40. */
async function updatedTo(scenes: Scene[], rest: Partial<Story> = {}) {
  const old = await reading(...TO_CELLAR, 'wait', 'climb')
  old.set(state.markParagraphAtom, old.page().key, 2)
  await old.answering(['m1'], state.saveToSlotAtom)
  return launch(old.disk, book(scenes, { version: '2', ...rest }))
}

describe.each(['auto', 'm1'] as const)('opening %s after an update', (slot) => {
  async function opened(...update: Parameters<typeof updatedTo>) {
    const app = await updatedTo(...update)
    return { ...app, outcome: await app.answering([], state.loadAtom, slot) }
  }

  it('shows edited text in the same scene, with no notice and no looking back', async () => {
    const { page, outcome } = await opened(edit('stairs', () => ({ paragraphs: ['Ten.', 'Up.'] })))
    expect(outcome).toEqual({ done: true, asked: [], questions: [] })
    expect(page().paragraphs.map(plainText)).toEqual(['Ten.', 'Up.'])
    expect(page()).toMatchObject({ startParagraph: 1, canLookBack: false })
  })

  it('follows reordered choices by their ids', async () => {
    const app = await opened(edit('stairs', ({ choices }) => ({ choices: choices.toReversed() })))
    await app.play('back')
    expect(await onDisk(app.disk, 'auto')).toMatchObject({ sceneId: 'cellar', storyVersion: '2' })
  })

  it('adds, removes and re-ranges stats and items, in the snapshot too', async () => {
    const app = await opened(SCENES, {
      statDefs: [stat('food', { min: 45, max: 50, initial: 48 }), stat('nerve', { initial: 30 })],
      items: [{ key: 'crowbar', label: 'crowbar', weapon: true }],
    })
    expect([app.shown().stats, app.shown().inventory]).toEqual([{ food: 45, nerve: 30 }, []])
    await app.answering(['confirm'], state.restartChapterAtom)
    expect([app.shown().stats, app.shown().inventory]).toEqual([{ food: 50, nerve: 30 }, []])
  })

  it('goes back to the start of the chapter if the scene is gone, and says so once', async () => {
    const app = await opened(without('stairs'))
    expect(app.outcome).toMatchObject({ done: true, notice: 'storyUpdated' })
    expect(app.shown()).toMatchObject({ sceneId: 'cellar', stats: { food: 55 } })
    expect(app.shown().paragraph).toBeUndefined()
    const again = await launch(app.disk, app.services.story)
    expect((await again.answering([], state.continueAtom)).notice).toBeUndefined()
  })

  it('can only delete it if the chapter is gone too', async () => {
    const app = await opened(SCENES.filter(({ chapterId }) => chapterId === 'one'))
    expect(app.outcome).toMatchObject({ done: false, notice: 'stranded' })
    expect([(await app.rows())[slot], app.get(state.canContinueAtom)]).toEqual(['stranded', false])
    await app.answering(['confirm'], state.deleteSaveAtom, slot)
    expect(await onDisk(app.disk, slot)).toBe('empty')
  })
})

it('leaves a manual save as it was written, in case a later update restores its scene', async () => {
  const app = await updatedTo(without('stairs'))
  await app.answering([], state.loadAtom, 'm1')
  await app.answering([], state.renameSaveAtom, 'm1', 'Stairs')
  const saved = await onDisk(app.disk, 'm1')
  expect(saved).toMatchObject({ slotLabel: 'Stairs', sceneId: 'stairs', storyVersion: '1' })
})

it('counts only the endings that the story still has', async () => {
  const { disk } = await reading(...TO_DAWN)
  const app = await launch(disk, book(without('dawn'), { version: '2' }))
  expect(app.get(state.endingsFoundAtom)).toEqual({ found: 0, total: 1 })
})

it.each([
  ['nothing', '', '', true],
  ['one word', 'wakes', 'sleeps', false],
  ['one effect', 'food +1', 'food +2', false],
  ['one range', '0 to 9', '0 to 8', false],
])('knows from its content when a rebuilt story differs by %s', async (_, from, to, isSame) => {
  const source = `resource food: Food
  range: 0 to 9

chapter one: One
  number: 1
  first: camp

## camp

The camp wakes.

- forage: Forage. -> camp
  do: food +1
`
  const build = (text: string) => compileBook([{ path: 'one/chapter.txt', text }]).book.repository
  const old = await launch(new Map(), build(source))
  await old.answering([], state.beginAtom, ROOK)
  await old.play('forage')
  const app = await launch(old.disk, build(source.replace(from, to)))
  await app.answering([], state.continueAtom)
  expect([app.shown().stats, app.page().canLookBack]).toEqual([{ food: 1 }, isSame])
})
