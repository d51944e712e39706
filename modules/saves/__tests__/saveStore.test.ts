import * as fc from 'fast-check'
import { createStores } from '..'
import { fileText, playthroughAfter, TO_STAIRS } from '../../../test/saves/book'
import { faultyFiles } from '../../../test/standIns/faultyFiles'

const good = playthroughAfter(TO_STAIRS)
const ok = (value: unknown) => ({ state: 'ok', value })

function open(contents: Record<string, string> = {}) {
  const disk = new Map(Object.entries(contents))
  const { files, faults } = faultyFiles(disk)
  return { disk, faults, saves: createStores(files).saves }
}

const readText = (text: string) => open({ 'm1.json': text }).saves.read('m1')

it('keeps one file for a slot, marked with its format', async () => {
  const { disk, saves } = open()
  await saves.write('m3', good)
  expect([...disk.keys()]).toEqual(['m3.json'])
  expect(JSON.parse(disk.get('m3.json')!)).toEqual({ format: 1, data: { ...good, slot: 'm3' } })
})

it('reads .new before .json, and never .tmp', async () => {
  const [old, draft] = [fileText(playthroughAfter()), fileText(playthroughAfter(['leave']))]
  const { saves } = open({
    'm1.json': old,
    'm1.new': fileText(good),
    'm1.tmp': draft,
    'm2.tmp': draft,
  })
  expect(await saves.list()).toMatchObject({ m2: { state: 'empty' } })
  expect(await saves.read('m1')).toEqual(ok(good))
})

it('applies overlapping calls in the order they were made', async () => {
  const { saves } = open()
  const [, , afterDelete, , , last] = await Promise.all([
    saves.write('m1', playthroughAfter()),
    saves.delete('m1'),
    saves.read('m1'),
    saves.write('m1', playthroughAfter(['leave'])),
    saves.write('m1', good),
    saves.read('m1'),
  ])
  expect([afterDelete, last]).toEqual([{ state: 'empty' }, ok(good)])
})

describe('a file that is not a valid save is damaged', () => {
  it.each(['', '{', 'null', '[]', '"save"', '{}', '\0\0\0', '{"format":1}', '{"format":"2"}'])(
    '%j',
    async (text) => expect(await readText(text)).toEqual({ state: 'damaged' })
  )

  it.each(Object.keys(JSON.parse(JSON.stringify(good))))('with no %s', async (field) => {
    expect(await readText(fileText({ ...good, [field]: undefined }))).toEqual({ state: 'damaged' })
  })

  it.each([
    { name: '' },
    { gender: 'other' },
    { stats: { food: '10' } },
    { stats: { food: null } },
    { stats: { food: 1.5 } },
    { stats: [] },
    { inventory: {} },
    { history: [1] },
    { chapterStart: {} },
    { status: 'ended' },
    { savedAt: 'yesterday' },
    { savedAt: '2026-13-01T00:00:00.000Z' },
  ])('with %j', async (fields) => {
    expect(await readText(fileText({ ...good, ...fields }))).toEqual({ state: 'damaged' })
  })

  it('cut short at any point', async () => {
    const text = fileText(good)
    for (let length = 0; length < text.length; length++) {
      expect(await readText(text.slice(0, length))).toEqual({ state: 'damaged' })
    }
  })

  it('holding any other JSON', async () => {
    const property = fc.asyncProperty(fc.jsonValue(), async (data) => {
      expect(await readText(fileText(data))).toEqual({ state: 'damaged' })
    })
    await fc.assert(property, { seed: 3, numRuns: 200 })
  })
})

it.each([
  ['a field that a later release added', fileText({ ...good, bookmarks: [] })],
  ['a bad reading position', fileText({ ...good, paragraph: -1 })],
  ['a byte order mark and a line ending', `\ufeff${fileText(good)}\r\n`],
])('opens a save with %s', async (_, text) => {
  expect(await readText(text)).toEqual(ok(good))
})

it('tells damage, a failed read and a newer format apart, and changes no file', async () => {
  const contents = {
    'm1.json': fileText(good),
    'm2.json': '{',
    'm3.json': fileText(good),
    'm4.json': '{"format":2,"anything":[]}',
  }
  const { disk, faults, saves } = open(contents)
  faults.unreadable.add('m3.json')
  expect(await saves.list()).toEqual({
    auto: { state: 'empty' },
    m1: ok(good),
    m2: { state: 'damaged' },
    m3: { state: 'unreadable' },
    m4: { state: 'newer' },
    m5: { state: 'empty' },
  })
  expect(Object.fromEntries(disk)).toEqual(contents)
})

it('refuses to write what it could not read back, and keeps the old save', async () => {
  const { saves } = open({ 'm1.json': fileText(good) })
  await expect(saves.write('m1', { ...good, stats: { food: NaN } })).rejects.toThrow()
  expect(await saves.read('m1')).toEqual(ok(good))
})

it('keeps a flag whatever it is called', async () => {
  const { saves } = open()
  const flagged = { ...good, stats: { prototype: true, constructor: true } }
  await saves.write('m1', flagged)
  expect(await saves.read('m1')).toEqual(ok(flagged))
})
