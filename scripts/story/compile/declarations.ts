import { GENDERS, type StatDef, type StatKind } from '@modules/story'
import { canHold } from '../checks/canHold'
import { reportDuplicates } from '../checks/names'
import type { ParsedDeclaration } from '../source/parse'
import { compileCondition, compileNamedCondition } from './conditions'
import { readFields, report, type Scope, type Written } from './scope'
import { compileLabel, compileLine } from './text'

export type Declaration = ParsedDeclaration & Written

const KEY = /^(?!(?:and|or|not|has|chose|drawn_to|gender|orientation)$)[a-z][a-z\d_]*$/

const NUMBERS = {
  attribute: { min: 0, fields: ['initial', 'met', 'reminder'] },
  resource: { min: 0, fields: ['range', 'initial', 'money', 'spent', 'met', 'reminder'] },
  relationship: { min: -100, fields: ['initial', 'romance', 'met', 'reminder'] },
  faction: { min: -100, fields: ['initial', 'met', 'reminder'] },
} as const

/** The groups that `pattern` captures, or none where the field is absent or faulty. */
export function readValue(
  scope: Scope,
  field: Written | undefined,
  pattern: RegExp,
  expected: string
): (string | undefined)[] {
  const match = field && pattern.exec(field.text)
  if (field && !match) report(scope, field.place, `Cannot read "${field.text}". Write ${expected}.`)
  return match?.slice(1) ?? []
}

/** Fields that can contain conditions, and so are compiled after every name is declared. */
interface DeferredFields {
  met?: Written
  reminder?: Written
}

function declareNumber(
  scope: Scope,
  declaration: Declaration,
  kind: Exclude<StatKind, 'flag'>
): DeferredFields {
  const { key, place } = declaration
  const fields = readFields(scope, place.file, declaration.fields, NUMBERS[kind].fields)
  const isYes = (field?: Written): boolean =>
    readValue(scope, field, /^(yes|no)$/, '"yes" or "no"')[0] === 'yes'
  const [min, max] = readValue(scope, fields.range, /^(-?\d+) to (-?\d+)$/, 'it as "0 to 999"')
  const [initial] = readValue(scope, fields.initial, /^(-?\d+)$/, 'a whole number')
  const def: StatDef = {
    key,
    kind,
    min: Number(min ?? NUMBERS[kind].min),
    max: Number(max ?? 100),
    initial: Number(initial ?? 0),
    label: compileLabel(scope, declaration),
    money: isYes(fields.money) || undefined,
  }
  if (Number(def.initial) < def.min || Number(def.initial) > def.max) {
    report(scope, place, `Give ${key} an "initial:" in its range, ${def.min} to ${def.max}.`)
  }
  scope.stats.set(key, def)
  if (isYes(fields.spent)) scope.spent.add(key)
  if (fields.romance) {
    const gender = GENDERS.find((candidate) => candidate === fields.romance?.text)
    if (gender) scope.romances.set(key, gender)
    else report(scope, fields.romance.place, `Write one of: ${GENDERS.join(', ')}.`)
  }
  return { met: fields.met, reminder: fields.reminder }
}

function namespaceOf({ kind }: Declaration): string {
  if (kind === 'chapter') return kind
  return kind === 'item' || kind === 'weapon' ? 'item' : 'name'
}

/** Fills the scope with every stat, flag, item and named condition. */
export function declareAll(scope: Scope, declarations: Declaration[]): void {
  const deferredFieldsByKey = new Map<string, DeferredFields>()
  for (const declaration of declarations) {
    const { kind, key, place, text } = declaration
    if (kind === 'chapter') continue
    if (!KEY.test(key)) {
      const advice = 'Use lowercase letters, digits and _, a letter first, and no condition word.'
      report(scope, place, `"${key}" cannot be a name. ${advice}`)
    }
    if (!(kind in NUMBERS)) readFields(scope, place.file, declaration.fields, [])
    if (kind === 'condition') {
      scope.conditions.set(key, { place, text })
    } else if (kind === 'flag') {
      scope.stats.set(key, { key, kind, min: 0, max: 1, initial: false, label: text })
    } else if (kind === 'item' || kind === 'weapon') {
      const label = compileLabel(scope, declaration)
      scope.items.set(key, { key, label, weapon: kind === 'weapon' })
    } else {
      deferredFieldsByKey.set(key, declareNumber(scope, declaration, kind))
    }
  }

  for (const named of scope.conditions.values()) {
    if (canHold(compileNamedCondition(scope, named), scope.stats)) continue
    report(scope, named.place, 'This condition contradicts itself. Mend or remove it.')
  }
  for (const [key, { met, reminder }] of deferredFieldsByKey) {
    const statDef = scope.stats.get(key)!
    if (met) statDef.met = compileCondition(scope, met)
    if (!reminder) continue
    const { paragraphs, passages } = compileLine(scope, reminder, { given: statDef.met })
    statDef.reminder = paragraphs[0]
    scope.reminderPassages.push(...passages)
  }
  reportDuplicates(
    scope,
    declarations.map((entry) => ({
      name: `${namespaceOf(entry)} "${entry.key}"`,
      place: entry.place,
    }))
  )
}
