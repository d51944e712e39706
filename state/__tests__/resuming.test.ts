import * as state from '..'
import {
  fileText,
  playthroughAfter,
  ROOK,
  TO_CELLAR,
  TO_DAWN,
  TO_STAIRS,
} from '../../test/saves/book'
import { launch, onDisk, reading, type App } from '../../test/saves/launch'

async function continued({ disk, idle }: App) {
  await idle()
  const app = await launch(disk)
  await app.answering([], state.continueAtom)
  return app
}

it('has no Continue and no autosave row on a fresh install, and writes nothing', async () => {
  const { get, rows, disk } = await launch()
  expect(get(state.canContinueAtom)).toBe(false)
  expect(await rows()).toEqual({ m1: 'empty', m2: 'empty', m3: 'empty', m4: 'empty', m5: 'empty' })
  expect(disk.size).toBe(0)
})

describe('Begin', () => {
  it('autosaves, with the name tidied', async () => {
    const app = await launch()
    await app.answering([], state.beginAtom, { ...ROOK, name: ' Rook ' })
    expect(app.shown()).toMatchObject({ name: 'Rook', sceneId: 'camp' })
    expect(await onDisk(app.disk, 'auto')).toEqual(app.shown())
  })

  it('refuses a bad name before it asks anything', async () => {
    const app = await reading('leave')
    const outcome = await app.answering([], state.beginAtom, { ...ROOK, name: '' })
    expect(outcome).toMatchObject({ done: false, problem: 'empty', asked: [] })
  })

  it('runs once on a double tap', async () => {
    const { set, clock, answering } = await launch()
    clock.step = 0
    const together = await Promise.all([set(state.beginAtom, ROOK), set(state.beginAtom, ROOK)])
    expect(together).toEqual([{ done: true }, { done: false }])
    expect(await answering([], state.beginAtom, ROOK)).toMatchObject({ done: false, asked: [] })
  })
})

it('continues at the same scene after a relaunch', async () => {
  const before = await reading(...TO_STAIRS)
  const after = await continued(before)
  expect(after.shown()).toEqual({ ...before.shown(), savedAt: expect.any(String) })
})

it('looks back over the same pages after a relaunch', async () => {
  const before = await reading(...TO_CELLAR, 'wait', 'climb')
  const pages = (await continued(before)).get(state.earlierPagesAtom)
  expect(pages.map(({ chosen }) => chosen.id)).toEqual(['wait', 'climb'])
  expect(pages).toEqual(before.get(state.earlierPagesAtom))
})

describe('the change line', () => {
  it('is restored by Continue', async () => {
    const app = await reading('leave')
    await app.answering([], state.continueAtom)
    expect(app.page().changeLine).toBe('Gained: railroad flare')
  })

  it('is restored after a relaunch, on the first page of a chapter', async () => {
    const app = await continued(await reading(...TO_CELLAR))
    expect(app.page().changeLine).toBe('Food −20')
  })

  it('is restored from a slot', async () => {
    const app = await reading('leave')
    await app.answering(['m1'], state.saveToSlotAtom)
    await app.play('descend')
    await app.answering(['confirm'], state.loadAtom, 'm1')
    expect(app.page().changeLine).toBe('Gained: railroad flare')
  })
})

describe('the reading position', () => {
  it('comes back after a relaunch, and redraws nothing when it moves', async () => {
    const app = await reading()
    const page = app.page()
    app.set(state.markParagraphAtom, page.key, 2)
    expect(app.page()).toBe(page)
    expect((await continued(app)).page().startParagraph).toBe(2)
  })

  it('is where the page reopens when the views remount', async () => {
    const app = await reading()
    app.set(state.markParagraphAtom, app.page().key, 2)
    app.set(state.prepareRemountAtom)
    expect(app.page().startParagraph).toBe(2)
  })

  it('is the top of the next page, even if the old page reports late', async () => {
    const first = await reading()
    first.set(state.markParagraphAtom, first.page().key, 1)
    const app = await continued(first)
    const { key } = app.page()
    await app.play('forage')
    app.set(state.markParagraphAtom, key, 2)
    expect((await continued(app)).page().startParagraph).toBe(0)
  })

  it('goes into a slot, and does not count as unsaved progress', async () => {
    const app = await reading()
    app.set(state.markParagraphAtom, app.page().key, 1)
    await app.answering(['m1'], state.saveToSlotAtom)
    app.set(state.markParagraphAtom, app.page().key, 2)
    expect(await app.answering([], state.loadAtom, 'm1')).toMatchObject({ done: true, asked: [] })
    expect(app.page().startParagraph).toBe(1)
  })
})

describe('endings found', () => {
  it('counts each once, and survives deleting every save', async () => {
    const app = await reading(...TO_DAWN)
    expect(app.get(state.canContinueAtom)).toBe(false)
    await app.answering(['confirm'], state.beginAtom, ROOK)
    await app.play(...TO_DAWN)
    await app.answering(['confirm'], state.deleteSaveAtom, 'auto')
    expect([...app.disk.keys()]).toEqual(['endings.json'])
    expect((await launch(app.disk)).get(state.endingsFoundAtom)).toEqual({ found: 1, total: 2 })
  })

  it('rebuilds a damaged endings file from the slots at launch', async () => {
    const disk = new Map([
      ['m1.json', fileText(playthroughAfter(TO_DAWN))],
      ['endings.json', '{'],
    ])
    await launch(disk)
    expect(disk.get('endings.json')).toBe(fileText(['Dawn']))
  })

  it('counts a slot’s ending when the slots are listed', async () => {
    const app = await launch(new Map([['m1.json', fileText(playthroughAfter(TO_DAWN))]]))
    await app.rows()
    expect(app.get(state.endingsFoundAtom).found).toBe(1)
  })

  it('counts a slot’s ending when the slot is opened', async () => {
    const app = await launch(new Map([['m1.json', fileText(playthroughAfter(TO_DAWN))]]))
    await app.answering([], state.loadAtom, 'm1')
    expect(app.get(state.endingsFoundAtom).found).toBe(1)
  })

  it('takes in an ending that was saved just before a quit', async () => {
    const { disk } = await reading(...TO_DAWN)
    disk.delete('endings.json')
    await (await launch(disk)).answering(['confirm'], state.deleteSaveAtom, 'auto')
    expect((await launch(disk)).get(state.endingsFoundAtom).found).toBe(1)
  })
})
