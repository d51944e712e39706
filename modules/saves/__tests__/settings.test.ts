import { createStores, DEFAULT_SETTINGS } from '..'
import { fileText } from '../../../test/saves/book'
import { memoryFiles } from '../../../test/standIns/memoryFiles'

const CHOSEN = {
  font: 'dyslexic',
  textSize: 28,
  theme: 'sepia',
  lineSpacing: 2,
  showLocked: false,
  confirmChoice: false,
  crashReports: true,
}

const open = (text: string) =>
  createStores(memoryFiles(new Map([['settings.json', text]]))).settings

it('starts dark, in serif, confirming choices and keeping no crash reports', () => {
  expect(DEFAULT_SETTINGS).toEqual({
    font: 'serif',
    textSize: 18,
    theme: 'dark',
    lineSpacing: 1.5,
    showLocked: true,
    confirmChoice: true,
    crashReports: false,
  })
})

it.each([
  ['font', 'comic'],
  ['textSize', 15],
  ['textSize', 30],
  ['theme', undefined],
  ['lineSpacing', 1.1],
  ['lineSpacing', '1.8'],
  ['showLocked', 0],
  ['confirmChoice', null],
  ['crashReports', 'yes'],
] as const)('a %s of %j resets that setting alone', async (key, bad) => {
  expect(await open(fileText({ ...CHOSEN, [key]: bad })).read()).toEqual({
    state: 'ok',
    value: { ...CHOSEN, [key]: DEFAULT_SETTINGS[key] },
  })
})

it('keeps a line spacing that was reached by adding tenths', async () => {
  const stored = await open(fileText(CHOSEN)).update({ lineSpacing: 1.6 + 0.1 })
  expect(stored).toEqual({ ...CHOSEN, lineSpacing: 1.7 })
})

it('replaces a damaged file, and leaves a newer one alone', async () => {
  expect(await open('{').update({ font: 'sans' })).toEqual({ ...DEFAULT_SETTINGS, font: 'sans' })
  const newer = open(fileText(CHOSEN, 2))
  await expect(newer.update({ font: 'sans' })).rejects.toThrow('newer')
  expect(await newer.read()).toEqual({ state: 'newer' })
})
