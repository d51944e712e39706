import * as state from '..'
import { book, ROOK, TO_CELLAR } from '../../test/saves/book'
import { launch, onDisk, reading } from '../../test/saves/launch'
import { choice, scene } from '../../test/stories/memoryStory'

it('selects on a tap and turns the page on Next, with a haptic for each', async () => {
  const { get, set, page, services } = await reading()
  set(state.confirmChoiceAtom, page().key)
  set(state.selectChoiceAtom, page().key, 'leave')
  expect([get(state.selectedChoiceAtom), page().sceneId]).toEqual(['leave', 'camp'])
  set(state.confirmChoiceAtom, page().key)
  expect([page().sceneId, services.haptics.taps]).toEqual(['alley', 2])
})

it('takes a choice on one tap when confirming is off', async () => {
  const { get, set, page } = await reading()
  set(state.changeSettingsAtom, { confirmChoice: false })
  set(state.selectChoiceAtom, page().key, 'leave')
  expect([page().sceneId, get(state.selectedChoiceAtom)]).toEqual(['alley', null])
})

it('ignores a locked choice', async () => {
  const { get, set, page } = await reading()
  set(state.selectChoiceAtom, page().key, 'strike')
  expect(get(state.selectedChoiceAtom)).toBeNull()
})

it('preselects an only choice, and carries no selection round a loop', async () => {
  expect((await reading('leave')).get(state.selectedChoiceAtom)).toBe('descend')
  expect((await reading('forage')).get(state.selectedChoiceAtom)).toBeNull()
})

it('says what a choice really changed, after clamping, and keeps flags secret', async () => {
  const app = await reading('forage', 'forage', 'forage')
  expect(app.page().changeLine).toBe('Food +5')
  await app.play('forage')
  expect(app.page().changeLine).toBe('')
  await app.play('leave')
  expect(app.page().changeLine).toBe('Gained: railroad flare')
  await app.answering(['confirm'], state.restartChapterAtom)
  expect(app.page().changeLine).toBe('')
})

describe.each([true, false])('a double tap, with confirming %s', (confirmChoice) => {
  /** The worst case: one choice, preselected, that leads back to its own scene. */
  async function afterFirstTap() {
    const app = await launch(new Map(), book([scene('loop', [choice('again', 'loop')])]))
    app.set(state.changeSettingsAtom, { confirmChoice })
    await app.answering([], state.beginAtom, ROOK)
    const tap = (key: number) =>
      confirmChoice
        ? app.set(state.confirmChoiceAtom, key)
        : app.set(state.selectChoiceAtom, key, 'again')
    const firstKey = app.page().key
    tap(firstKey)
    app.clock.step = 0
    return { ...app, tap, firstKey, turns: () => app.shown().history.length }
  }

  it('does nothing through the old page, however late', async () => {
    const { tap, firstKey, clock, turns } = await afterFirstTap()
    clock.time += 60_000
    tap(firstKey)
    expect(turns()).toBe(1)
  })

  it('does nothing on the new page until that has settled', async () => {
    const { tap, page, clock, turns } = await afterFirstTap()
    clock.time += state.SETTLE_MS - 1
    tap(page().key)
    expect(turns()).toBe(1)
    clock.time += 1
    tap(page().key)
    expect(turns()).toBe(2)
  })

  it('does nothing on a page that was slow to draw', async () => {
    const { tap, set, page, clock, turns } = await afterFirstTap()
    clock.time += 2000
    set(state.markViewShownAtom)
    tap(page().key)
    expect(turns()).toBe(1)
  })

  it('is not mistaken for a tap made after the clock was set back', async () => {
    const { tap, page, clock, turns } = await afterFirstTap()
    clock.time -= 3_600_000
    tap(page().key)
    expect(turns()).toBe(2)
  })
})

it('selects nothing on a page that has only just opened', async () => {
  const { get, set, page, clock } = await reading('forage')
  clock.step = 0
  set(state.selectChoiceAtom, page().key, 'leave')
  expect(get(state.selectedChoiceAtom)).toBeNull()
})

it('turns pages while storage is stalled, and ends with the last one saved', async () => {
  const app = await reading()
  const release = app.faults.stall()
  for (const id of ['forage', ...TO_CELLAR]) {
    app.tap(id)
    await new Promise(setImmediate)
  }
  expect(app.page().sceneId).toBe('cellar')
  expect(await onDisk(app.disk, 'auto')).toMatchObject({ history: [] })

  app.faults.log.length = 0
  release()
  await app.idle()
  expect(await onDisk(app.disk, 'auto')).toEqual(app.shown())
  expect(app.faults.log.filter((step) => step === 'write auto.tmp')).toHaveLength(2)
})
