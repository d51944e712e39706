import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import * as v from 'valibot'
import type { Choice, Identity } from '@modules/story'
import type { Book, BookChoice, Fault } from '../book'
import { CommandError, describeFaults } from '../cli'
import { groupBy, highest, tally } from '../collections'
import { walk, type Walk } from './walk'

/** Lists of text, by ending title. */
export type ByEnding = Map<string, string[]>

/** Each route is its decisions in order: "scene-id/choice_id scene-id/choice_id …". */
export const ROUTES_FILE = 'routes.json'
export const HINTS_FILE = 'hints.json'

const ByEndingJson = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.record(v.string(), v.array(v.string()))
)

export function readByEndingOrFault(source: string, name: string): ByEnding | Fault {
  const file = path.join(source, name)
  if (!existsSync(file)) return new Map()
  const result = v.safeParse(ByEndingJson, readFileSync(file, 'utf8'))
  if (result.success) return new Map(Object.entries(result.output))
  const advice = 'It should read { "Ending title": ["…"] }. Mend or delete it.'
  return { file: name, line: 0, message: `${result.issues[0].message}. ${advice}` }
}

export function readByEnding(source: string, name: string): ByEnding {
  const read = readByEndingOrFault(source, name)
  if (read instanceof Map) return read
  throw new CommandError(describeFaults(source, [read])[0])
}

export function writeRoutes(source: string, routes: ByEnding): void {
  const json = JSON.stringify(Object.fromEntries(routes), null, 2)
  writeFileSync(path.join(source, ROUTES_FILE), `${json}\n`)
}

export function routeOf({ steps }: Walk): string {
  return steps
    .filter((step) => step.isDecision)
    .map(({ scene, choice }) => `${scene.id}/${choice.id}`)
    .join(' ')
}

function optionOf(choices: BookChoice[], id?: string): string | undefined {
  return choices.find(({ choice }) => choice.id === id)?.option
}

/**
 * Takes the recorded option wherever it is offered, and otherwise the first that it has taken least.
 * Any playthrough that arrives is proof, so a route outlives edits that leave its way open.
 */
export function replay(book: Book, reader: Identity, route: string): Walk {
  const decisions = groupBy(
    route.split(' ').map((decision) => decision.split('/')),
    ([sceneId]) => sceneId
  )
  const taken = new Map<Choice, number>()
  return walk(book.repository, reader, (open, scene) => {
    if (open.length < 2) return open[0]
    const { choices } = book.scenes.get(scene.id)!
    const recorded = optionOf(choices, decisions.get(scene.id)?.shift()?.[1])
    const choice =
      open.find(({ id }) => optionOf(choices, id) === recorded) ??
      highest(open, (one) => -(taken.get(one) ?? 0))!
    tally(taken, choice)
    return choice
  })
}
