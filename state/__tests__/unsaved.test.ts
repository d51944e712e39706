import { MANUAL_SLOTS } from '@modules/saves'
import * as state from '..'
import { fileText, playthroughAfter, ROOK, TO_DAWN, TO_STAIRS } from '../../test/saves/book'
import { install, launch, onDisk, reading, type App } from '../../test/saves/launch'

const OTHER_GAME = fileText(playthroughAfter(['leave'], { name: 'Wren' }))

const ACTIONS = {
  newGame: { call: [state.beginAtom, ROOK], leaves: 'camp' },
  load: { call: [state.loadAtom, 'm1'], leaves: 'alley' },
  restartChapter: { call: [state.restartChapterAtom], leaves: 'cellar' },
  delete: { call: [state.deleteSaveAtom, 'auto'], leaves: 'empty' },
} as Record<string, { call: [unknown, ...unknown[]]; leaves: string }>

async function atTheStairs() {
  const app = await reading(...TO_STAIRS)
  app.disk.set('m1.json', OTHER_GAME)
  return app
}

async function placeIn({ disk }: App, slot: any) {
  const saved = await onDisk(disk, slot)
  return typeof saved === 'string' ? saved : saved.sceneId
}

describe.each(Object.keys(ACTIONS))('%s, with progress that is in no slot', (kind) => {
  const { call, leaves } = ACTIONS[kind]

  it.each([[['cancel']], [['keep', 'cancel']]] as any)('changes nothing on %j', async (answers) => {
    const app = await atTheStairs()
    const before = new Map(app.disk)
    const { done, questions } = await app.answering(answers, ...call)
    expect(questions[0]).toMatchObject({ kind, unsaved: { sceneId: 'stairs' } })
    expect([done, app.disk, app.page().sceneId]).toEqual([false, before, 'stairs'])
  })

  it('discards it when told to', async () => {
    const app = await atTheStairs()
    await app.answering(['confirm'], ...call)
    expect(await placeIn(app, 'auto')).toBe(leaves)
  })

  it('lets the reader choose what to give up when all five slots are full', async () => {
    const app = await atTheStairs()
    for (const slot of MANUAL_SLOTS) app.disk.set(`${slot}.json`, OTHER_GAME)
    const { asked } = await app.answering(['keep', 'm4', 'confirm'], ...call)
    expect(asked).toEqual([kind, 'pickSlot', 'overwrite'])
    const places = await Promise.all(['auto', ...MANUAL_SLOTS].map((slot) => placeIn(app, slot)))
    expect(places).toEqual([leaves, 'alley', 'alley', 'alley', 'stairs', 'alley'])
  })

  it.each(['quit', 'error'] as const)('keeps it through a %s at any step', async (fault) => {
    for (let after = 0, struck = true; struck; after++) {
      const app = await atTheStairs()
      app.faults.plan({ after, kind: fault, leaves: 'half' })
      await app.answering(['keep', 'm2'], ...call)
      struck = app.faults.struck > 0
      const finished = [leaves, 'stairs']
      const stopped = [
        ['stairs', 'empty'],
        ['stairs', 'stairs'],
      ]
      const places = [await placeIn(app, 'auto'), await placeIn(app, 'm2')]
      expect(struck ? [...stopped, finished] : [finished]).toContainEqual(places)
    }
  })
})

it('does not offer to overwrite the slot that is being loaded', async () => {
  const { questions } = await (await atTheStairs()).answering(['keep'], state.loadAtom, 'm1')
  expect((questions[1] as any).entries.map(({ slot }: any) => slot)).toEqual(MANUAL_SLOTS.slice(1))
})

describe.each(['newGame', 'load'])('%s', (kind) => {
  const { call } = ACTIONS[kind]

  it('asks nothing when the progress is in a slot, after a relaunch too', async () => {
    const { answering, disk } = await atTheStairs()
    await answering(['m2'], state.saveToSlotAtom)
    const app = await launch(disk)
    expect(await app.answering([], ...call)).toMatchObject({ done: true, asked: [] })
  })

  it('offers to keep an ended autosave that is in no slot', async () => {
    const app = await reading(...TO_DAWN)
    app.disk.set('m1.json', OTHER_GAME)
    const { asked } = await app.answering(['keep', 'm2'], ...call)
    expect(asked).toEqual([kind, 'pickSlot'])
    expect(await onDisk(app.disk, 'm2')).toMatchObject({ endingTitle: 'Dawn' })
  })

  it('asks nothing when the ended autosave is in a slot', async () => {
    const app = await reading(...TO_DAWN)
    await app.answering(['m2'], state.saveToSlotAtom)
    app.disk.set('m1.json', OTHER_GAME)
    expect(await app.answering([], ...call)).toMatchObject({ done: true, asked: [] })
  })

  it.each<[string, (app: App) => unknown]>([
    ['the reader has since come round to the same scene', (app) => app.play('back', 'climb')],
    ['the copy has since been damaged', (app) => app.disk.set('m2.json', '')],
  ])('asks when %s', async (_, change) => {
    const app = await atTheStairs()
    await app.answering(['m2'], state.saveToSlotAtom)
    await change(app)
    expect((await app.answering([], ...call)).asked).toEqual([kind])
  })

  it.each(['unreadable', 'newer'])('asks before replacing an autosave that is %s', async (why) => {
    const app = install((await atTheStairs()).disk)
    if (why === 'newer') app.disk.set('auto.json', fileText({}, 2))
    else app.faults.unreadable.add('auto.json')
    const before = new Map(app.disk)
    await app.set(state.launchAtom)

    const { questions } = await app.answering(['cancel'], ...call)
    expect([questions, app.disk]).toEqual([[{ kind: 'replaceAutosave', state: why }], before])
    await app.answering(['confirm'], ...call)
    expect(await placeIn(app, 'auto')).toBe(ACTIONS[kind].leaves)
  })
})

it('takes no choice while a question is open, since the answer would not cover it', async () => {
  const app = await atTheStairs()
  void app.set(state.restartChapterAtom)
  await app.idle()
  await app.play('back')
  expect(app.get(state.questionAtom)).toMatchObject({ unsaved: { sceneId: 'stairs' } })
  expect(app.page().sceneId).toBe('stairs')
})
