import * as state from '..'
import { fileText, ROOK, TO_DAWN } from '../../test/saves/book'
import { install, launch, onDisk, reading } from '../../test/saves/launch'

describe('on a full disk', () => {
  async function full() {
    const app = await reading('forage')
    app.faults.diskFull = true
    await app.play('leave')
    return app
  }

  it('says so, reads on, and catches up at the next good write', async () => {
    const app = await full()
    await app.play('descend')
    expect([app.page().sceneId, app.get(state.failedWritesAtom)]).toEqual(['cellar', ['autosave']])
    expect(await onDisk(app.disk, 'auto')).toMatchObject({ history: ['forage'] })

    app.faults.diskFull = false
    await app.play('climb')
    expect(app.get(state.failedWritesAtom)).toEqual([])
    expect(await onDisk(app.disk, 'auto')).toEqual(app.shown())
  })

  it('catches up on every file at once', async () => {
    const app = await full()
    app.set(state.changeSettingsAtom, { theme: 'sepia' })
    await app.play(...TO_DAWN.slice(1))
    expect(app.get(state.failedWritesAtom)).toEqual(['autosave', 'settings', 'endings'])

    app.faults.diskFull = false
    await app.answering(['m1'], state.saveToSlotAtom)
    expect(app.get(state.failedWritesAtom)).toEqual([])
    expect(await onDisk(app.disk, 'auto')).toMatchObject({ status: 'ended' })
    expect(app.disk.get('endings.json')).toBe(fileText(['Dawn']))
    expect((await launch(app.disk)).get(state.settingsAtom).theme).toBe('sepia')
  })

  it('continues from the place in memory, not from the older file', async () => {
    const app = await full()
    await app.rows()
    await app.answering([], state.continueAtom)
    expect(app.page().sceneId).toBe('alley')
  })

  it('does not say Saved, and does not start the new game that waited on it', async () => {
    const app = await full()
    const failed = { done: false, notice: 'saveFailed' }
    expect(await app.answering(['m1'], state.saveToSlotAtom)).toMatchObject(failed)
    expect(await app.answering(['keep', 'm1'], state.beginAtom, ROOK)).toMatchObject(failed)
    expect([app.page().sceneId, (await app.rows()).m1]).toEqual(['alley', 'empty'])
  })

  it('does not bring back a deleted autosave when it catches up', async () => {
    const app = await full()
    app.faults.diskFull = false
    await app.answering(['confirm'], state.deleteSaveAtom, 'auto')
    await app.set(state.catchUpAtom)
    expect([app.disk.size, app.get(state.failedWritesAtom)]).toEqual([0, []])
    expect(app.get(state.canContinueAtom)).toBe(false)
  })
})

it('says Saved only once the write has landed', async () => {
  const { get, set, faults } = await reading()
  const finished = jest.fn()
  const saving = set(state.saveToSlotAtom).then(finished)
  await new Promise(setImmediate)
  const release = faults.stall()
  set(state.answerAtom, get(state.questionAtom)!, 'm1')
  await new Promise(setImmediate)
  expect(finished).not.toHaveBeenCalled()
  release()
  await saving
  expect(finished).toHaveBeenCalledWith({ done: true, notice: 'saved' })
})

describe('after a failed read at launch', () => {
  async function launchWithout(name: string, disk: Map<string, string>) {
    const app = install(disk)
    app.faults.unreadable.add(name)
    const notice = await app.set(state.launchAtom)
    app.faults.unreadable.clear()
    return { ...app, notice }
  }

  it('the autosave opens on the next try', async () => {
    const app = await launchWithout('auto.json', (await reading('leave')).disk)
    expect(app.get(state.autosaveAtom).state).toBe('unreadable')
    await app.answering([], state.continueAtom)
    expect(app.page().sceneId).toBe('alley')
  })

  it('changing one setting keeps the others that are stored', async () => {
    const disk = new Map([['settings.json', fileText({ font: 'dyslexic' })]])
    const app = await launchWithout('settings.json', disk)
    expect(app.notice).toBe('settingsUnreadable')
    app.set(state.changeSettingsAtom, { textSize: 24 })
    await app.idle()
    const settings = (await launch(disk)).get(state.settingsAtom)
    expect(settings).toMatchObject({ font: 'dyslexic', textSize: 24 })
  })

  it('a new ending joins those that are stored', async () => {
    const app = await launchWithout('endings.json', new Map([['endings.json', fileText(['Dark'])]]))
    await app.answering([], state.beginAtom, ROOK)
    await app.play(...TO_DAWN)
    expect(app.get(state.endingsFoundAtom).found).toBe(2)
    expect(app.disk.get('endings.json')).toBe(fileText(['Dark', 'Dawn']))
  })
})

it('reports a damaged settings file at one launch only', async () => {
  const app = install(new Map([['settings.json', '{']]))
  expect(await app.set(state.launchAtom)).toBe('settingsDamaged')
  await app.idle()
  expect(await install(app.disk).set(state.launchAtom)).toBeUndefined()
})

it('reports a newer settings file and does not modify it', async () => {
  const newerSettings = fileText({ font: 'sans' }, 2)
  const app = install(new Map([['settings.json', newerSettings]]))
  expect(await app.set(state.launchAtom)).toBe('settingsNewer')
  await app.idle()
  expect(app.disk.get('settings.json')).toBe(newerSettings)
})
