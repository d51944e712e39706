import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { bundledStory } from '../story'

// Released saves store these ids. If a test here fails, restore the id and leave the fixture alone.
const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures/first-edition-ids')

const readReleasedIds = (fileName) =>
  readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8').trim().split(/\r?\n/)

it('keeps every released chapter id', () => {
  const missingIds = readReleasedIds('chapters.txt').filter((id) => !bundledStory.getChapter(id))
  expect(missingIds).toEqual([])
})

it('keeps every released scene id', () => {
  const missingIds = readReleasedIds('scenes.txt').filter((id) => !bundledStory.getScene(id))
  expect(missingIds).toEqual([])
})

it('keeps every released stat and flag key', () => {
  const currentKeys = new Set(bundledStory.getStatDefs().map(({ key }) => key))
  const missingKeys = readReleasedIds('stats.txt').filter((key) => !currentKeys.has(key))
  expect(missingKeys).toEqual([])
})

it('keeps every released item key', () => {
  const missingKeys = readReleasedIds('items.txt').filter((key) => !bundledStory.getItem(key))
  expect(missingKeys).toEqual([])
})

it('keeps every released ending title', () => {
  const expectedTitles = readReleasedIds('endings.txt')
  expect(bundledStory.getEndingTitles()).toEqual(expect.arrayContaining(expectedTitles))
})
