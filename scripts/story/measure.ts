import type { Condition, StatDef } from '@modules/story'
import { findEffectKeys, getTargetIds, type Book, type BookScene } from './book'
import { canHold } from './checks/canHold'
import { linksInto } from './checks/links'
import { flood, groupBy, sum } from './collections'
import { allOf } from './logic'
import { pick, seededRandom, type Random } from './play/random'
import { READERS, walk } from './play/walk'
import { wordsShown } from './words'

export interface Size {
  words: number
  scenes: number
  decisions: number
}

const SAMPLES = 200

export function isDecision({ scope }: Book, { choices }: BookScene): boolean {
  const options = [...groupBy(choices, ({ option }) => option).values()].map(
    (chain): Condition => ({ op: 'or', children: chain.map(({ own }) => allOf(own)) })
  )
  return options.some((one, index) =>
    options.slice(index + 1).some((other) => canHold(allOf(one, other), scope.stats))
  )
}

export function sizeOf(book: Book, scenes: BookScene[]): Size {
  const texts = scenes.flatMap(({ text, choices }) => [text, ...choices.map((one) => one.text)])
  return {
    words: sum(texts.map((text) => text?.words ?? 0)),
    scenes: scenes.length,
    decisions: scenes.filter((scene) => isDecision(book, scene)).length,
  }
}

/** The scenes by which a reader comes into `part`, from outside it or from nowhere yet. */
function entriesOf(book: Book, part: Book): string[] {
  const links = linksInto(book)
  const ids = [...part.scenes.keys()]
  const next = (id: string): string[] => getTargetIds(part, id)
  const entries = ids.filter(
    (id) => links.get(id)?.some(({ from }) => !part.scenes.has(from.scene.id)) ?? true
  )
  const reached = flood(entries, next)
  for (const id of ids) {
    if (!reached.has(id)) entries.push(id)
    flood([id], next, reached)
  }
  return entries
}

function guessValue(def: StatDef, random: Random): number | boolean {
  if (def.kind === 'flag') return random() < 0.35
  const initial = Number(def.initial)
  const limit = random() < 0.75 ? def.max : def.min
  return Math.round(initial + (limit - initial) * random() ** 2)
}

/** The words on random ways through `scenes`, by entry scene. Each reader's past is made up. */
export function sampleWays(book: Book, scenes: BookScene[]): Map<string, number[]> {
  const part = { ...book, scenes: new Map(scenes.map((entry) => [entry.scene.id, entry])) }
  const story = { ...book.repository, getScene: (id: string) => part.scenes.get(id)?.scene }
  const setHere = findEffectKeys(part, 'flagOn')
  const past = book.story.statDefs.filter(({ key }) => !setHere.has(key))
  const random = seededRandom(1)

  function sample(sceneId: string): number {
    const start = {
      sceneId,
      stats: Object.fromEntries(past.map((def) => [def.key, guessValue(def, random)])),
      inventory: book.story.items.filter(() => random() < 0.35).map(({ key }) => key),
    }
    const pages: number[] = []
    walk(
      story,
      pick(random, READERS),
      (open, scene, facts) => {
        pages.push(wordsShown(scene, facts))
        return pages.length < scenes.length * 3 ? pick(random, open) : undefined
      },
      sceneId === story.firstSceneId ? undefined : start
    )
    return sum(pages)
  }

  return new Map(
    entriesOf(book, part).map((id) => [id, Array.from({ length: SAMPLES }, () => sample(id))])
  )
}
