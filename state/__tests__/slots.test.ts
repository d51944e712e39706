import * as state from '..'
import { ROOK, TO_CELLAR, TO_DAWN } from '../../test/saves/book'
import { launch, onDisk, reading } from '../../test/saves/launch'

const settle = () => new Promise(setImmediate)

async function withSlot(...choiceIds: string[]) {
  const app = await reading(...choiceIds)
  const outcome = await app.answering(['m1'], state.saveToSlotAtom)
  expect(outcome).toMatchObject({ notice: 'saved', asked: ['pickSlot'] })
  return { ...app, saved: (await onDisk(app.disk, 'm1')) as any }
}

it('never changes a manual slot by playing, even on from it', async () => {
  const app = await withSlot('forage')
  await app.answering([], state.loadAtom, 'm1')
  await app.play(...TO_DAWN)
  expect(await onDisk(app.disk, 'm1')).toEqual(app.saved)
})

it('asks before overwriting, and goes back to the list on a no', async () => {
  const app = await withSlot()
  await app.play('leave')
  const declined = await app.answering(['m1', 'cancel'], state.saveToSlotAtom)
  expect(declined).toMatchObject({ done: false, asked: ['pickSlot', 'overwrite', 'pickSlot'] })
  expect(await onDisk(app.disk, 'm1')).toEqual(app.saved)

  const { notice } = await app.answering(['m1', 'confirm'], state.saveToSlotAtom)
  const { sceneId, savedAt } = (await onDisk(app.disk, 'm1')) as any
  expect([notice, sceneId, savedAt > app.saved.savedAt]).toEqual(['overwritten', 'alley', true])
})

it('does not let a double tap on a full slot confirm the overwrite', async () => {
  const { get, set, clock } = await withSlot()
  clock.step = 0
  void set(state.saveToSlotAtom)
  await settle()
  const list = get(state.questionAtom)!
  clock.time += state.SETTLE_MS
  set(state.answerAtom, list, 'm1')
  await settle()
  set(state.answerAtom, list, 'm1')
  set(state.answerAtom, get(state.questionAtom)!, 'confirm')
  expect(get(state.questionAtom)?.kind).toBe('overwrite')
})

it('renames a slot and changes nothing else', async () => {
  const { answering, disk, saved } = await withSlot()
  expect(await answering([], state.renameSaveAtom, 'm1', ' ')).toMatchObject({ problem: 'empty' })
  expect((await answering([], state.renameSaveAtom, 'm1', ' Camp ')).notice).toBe('renamed')
  expect(await onDisk(disk, 'm1')).toEqual({ ...saved, slotLabel: 'Camp' })
})

it('keeps a label while the slot holds the same playthrough', async () => {
  const { answering, disk } = await withSlot()
  await answering([], state.renameSaveAtom, 'm1', 'Kind Rook')
  await answering(['m1', 'confirm'], state.saveToSlotAtom)
  expect(await onDisk(disk, 'm1')).toMatchObject({ slotLabel: 'Kind Rook' })
  await answering([], state.beginAtom, ROOK)
  await answering(['m1', 'confirm'], state.saveToSlotAtom)
  expect(await onDisk(disk, 'm1')).toMatchObject({ slotLabel: '' })
})

it('deletes a slot only when the reader confirms', async () => {
  const { answering, rows } = await withSlot()
  await answering(['cancel'], state.deleteSaveAtom, 'm1')
  expect((await rows()).m1).toBe('ready')
  expect((await answering(['confirm'], state.deleteSaveAtom, 'm1')).notice).toBe('deleted')
  expect((await rows()).m1).toBe('empty')
})

it('restarts the chapter of a loaded slot, not that of the autosave it replaced', async () => {
  const first = await withSlot('forage', ...TO_CELLAR, 'wait', 'climb')
  await first.answering([], state.beginAtom, ROOK)
  const app = await launch(first.disk)
  await app.answering(['confirm'], state.loadAtom, 'm1')
  await app.answering(['confirm'], state.restartChapterAtom)
  expect(await onDisk(app.disk, 'auto')).toMatchObject({
    sceneId: 'cellar',
    stats: { food: 65 },
    history: ['forage', ...TO_CELLAR],
  })
})

it('shows an ended save without asking or writing, and Continue still finds the game', async () => {
  const app = await withSlot(...TO_DAWN)
  await app.answering([], state.beginAtom, ROOK)
  await app.play('leave')
  const before = new Map(app.disk)

  expect(await app.answering([], state.loadAtom, 'm1')).toMatchObject({ done: true, asked: [] })
  expect(app.page().endingTitle).toBe('Dawn')
  app.set(state.markParagraphAtom, app.page().key, 1)
  expect((await app.answering(['confirm'], state.restartChapterAtom)).done).toBe(false)
  expect(app.disk).toEqual(before)

  await app.answering([], state.continueAtom)
  expect(app.page().sceneId).toBe('alley')
})

it.each(['auto', 'm2'] as const)('can only delete a damaged %s', async (slot) => {
  const { disk } = await withSlot('leave')
  const app = await launch(disk.set(`${slot}.json`, '{"format":1,"data":'))
  expect(await app.rows()).toMatchObject({ [slot]: 'damaged', m1: 'ready' })
  expect(app.get(state.canContinueAtom)).toBe(slot !== 'auto')
  const loaded = await app.answering([], state.loadAtom, slot)
  expect(loaded).toMatchObject({ done: false, notice: 'damaged' })
  expect((await app.answering([], state.renameSaveAtom, slot, 'Mine')).done).toBe(false)
  await app.answering(['confirm'], state.deleteSaveAtom, slot)
  expect(await onDisk(disk, slot)).toBe('empty')
})
