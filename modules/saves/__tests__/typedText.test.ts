import * as fc from 'fast-check'
import * as v from 'valibot'
import { checkLabel, checkName } from '..'
import { labelSchema, nameSchema } from '../typedText'

it.each([
  'R',
  'José',
  'O’Brien',
  "D'Arcy",
  'Mary-Jo Lee',
  'Nguyễn',
  '小明',
  'अनु',
  'Gal·la',
  'ジョン・スミス',
  'علی\u200cرضا',
  'a'.repeat(24),
  '𠮷'.repeat(24),
  'नु'.repeat(24),
])('accepts the name %s as typed', (name) => {
  expect(checkName(name)).toEqual({ ok: true, value: name })
})

it.each([
  ['  Rook \n', 'Rook'],
  ['D´Angelo', 'D’Angelo'],
  ['D`Angelo', 'D’Angelo'],
  ['Anne–Marie', 'Anne-Marie'],
  ['Anne—Marie', 'Anne-Marie'],
  ['ジョン･スミス', 'ジョン・スミス'],
  ['\u3164Rook', 'Rook'],
  ['Jose\u0301', 'José'],
  ['Mary \u00a0 Jo', 'Mary Jo'],
  ['\u202aRook\u200b\u202c', 'Rook'],
])('tidies the name %j', (typed, value) => {
  expect(checkName(typed)).toEqual({ ok: true, value })
})

it.each([
  ['', 'empty'],
  ['\u3164', 'empty'],
  ['\u115f\u1160\uffa0\u200d', 'empty'],
  ['·', 'noLetter'],
  [' \u200b ', 'empty'],
  ['a'.repeat(25), 'tooLong'],
  ['x' + '\u0301'.repeat(200), 'tooLong'],
  ['R2', 'badCharacter'],
  ['{name}', 'badCharacter'],
  ['Rook🦇', 'badCharacter'],
  ["- '", 'noLetter'],
])('refuses bad name %#', (typed, problem) => {
  expect(checkName(typed)).toEqual({ ok: false, problem })
})

it('takes any text of 1 to 32 characters as a label', () => {
  expect(checkLabel(' Ch. 2: {before}\n🦇 ')).toEqual({ ok: true, value: 'Ch. 2: {before} 🦇' })
  expect(checkLabel('a'.repeat(32)).ok).toBe(true)
  expect(checkLabel('a'.repeat(33))).toEqual({ ok: false, problem: 'tooLong' })
  expect(checkLabel('  ')).toEqual({ ok: false, problem: 'empty' })
})

it.each(['\u3164', '\u2800', '\u200d\ufe0f'])('rejects invisible label %#', (label) => {
  expect(checkLabel(label)).toEqual({ ok: false, problem: 'empty' })
})

it('accepts an invisible name or label in a stored save', () => {
  expect(v.parse(nameSchema, '\u3164')).toBe('\u3164')
  expect(v.parse(labelSchema, '\u3164')).toBe('\u3164')
})

it('accepts its own result unchanged, so that a save never fails on text it once took', () => {
  const unit = fc.constantFrom(
    ...'ae -’´–·\u3164\u0301\u0323\u200b\u200d\u00a0\u2000\u1100\u1161\n'
  )
  const property = fc.property(fc.string({ unit }), (typed) => {
    for (const check of [checkName, checkLabel]) {
      const first = check(typed)
      expect(check(first.ok ? first.value : typed)).toEqual(first)
    }
  })
  fc.assert(property, { seed: 12, numRuns: 1000 })
})
