import type { Choice } from '@modules/story'
import { getTargetIds, type Book, type BookChoice, type Fault } from '../book'
import { flood, groupBy } from '../collections'
import { isFaulty } from '../compile/conditions'
import { atomsOf } from '../logic'
import {
  advanceBounds,
  getInitialBounds,
  isGuaranteed,
  serializeBounds,
  UNKNOWN_BOUNDS,
  type Bounds,
} from './bounds'
import { linksInto, scenesLeadingTo } from './links'

/** A loop whose exit is not proved within this many states is reported. */
const MAX_STATE_COUNT = 20_000

/** A strongly connected set of scenes. */
interface Loop {
  headerId: string
  sceneIds: Set<string>
  /** Every scene that leads to the loop, its own included. */
  ancestorIds: Set<string>
  /** The stats, flags and items read by the conditions of the choices in it or into it. */
  conditionKeys: Set<string>
}

interface LoopState {
  key: string
  sceneId: string
  bounds: Bounds
}

/** An option of the state `sourceKey`, and every state inside the loop that it can lead to. */
interface Transition {
  sourceKey: string
  successors: LoopState[]
}

/**
 * One cycle for each header, which is the target of a back edge in a depth-first search.
 * Every cycle in the book passes through a header.
 */
function findCyclesByHeader(book: Book): Map<string, string[]> {
  const cycles = new Map<string, string[]>()
  const statuses = new Map<string, 'open' | 'closed'>()
  const stack: string[] = []

  function openScene(sceneId: string): void {
    statuses.set(sceneId, 'open')
    stack.push(sceneId)
    for (const targetId of getTargetIds(book, sceneId)) {
      if (statuses.get(targetId) !== 'open' || cycles.has(targetId)) continue
      cycles.set(targetId, [...stack.slice(stack.indexOf(targetId)), targetId])
    }
  }

  for (const rootId of [book.story.firstSceneId, ...book.scenes.keys()]) {
    if (!statuses.has(rootId)) openScene(rootId)
    while (stack.length > 0) {
      const nextId = getTargetIds(book, stack.at(-1)!).find((id) => !statuses.has(id))
      if (nextId === undefined) statuses.set(stack.pop()!, 'closed')
      else openScene(nextId)
    }
  }
  return cycles
}

function createState(sceneId: string, bounds: Bounds): LoopState {
  return { key: sceneId + serializeBounds(bounds), sceneId, bounds }
}

/** The options that are certain to be offered in `state`, each as the arms that it can take. */
function findCertainOptions(book: Book, { sceneId, bounds }: LoopState): BookChoice[][] {
  const { stats } = book.scope
  const chains = groupBy(book.scenes.get(sceneId)!.choices, ({ option }) => option)
  return [...chains.values()].flatMap((chain) => {
    const lastIndex = chain.findIndex(({ own }) => !own || isGuaranteed(own, true, bounds, stats))
    if (lastIndex < 0) return []
    const arms = chain.slice(0, lastIndex + 1)
    return [arms.filter(({ own }) => !own || !isGuaranteed(own, false, bounds, stats))]
  })
}

function getSuccessor(book: Book, loop: Loop, state: LoopState, choice: Choice): LoopState {
  const effects = choice.effects.filter(({ key }) => loop.conditionKeys.has(key))
  const bounds = advanceBounds(state.bounds, choice.id, effects, book.scope.stats)
  return createState(choice.targetSceneId, bounds)
}

function listTransitions(book: Book, loop: Loop, state: LoopState): Transition[] {
  return findCertainOptions(book, state).map((arms) => ({
    sourceKey: state.key,
    successors: arms
      .filter(({ choice }) => loop.sceneIds.has(choice.targetSceneId))
      .map(({ choice }) => getSuccessor(book, loop, state, choice)),
  }))
}

/**
 * Whether a reader can leave `loop` from each of `initialStates`. A state is proved when it has a
 * certain option whose every arm leaves the loop or leads to a proved state.
 */
function proveExit(book: Book, loop: Loop, initialStates: LoopState[]): boolean {
  const stack = [...initialStates]
  const transitionsInto = new Map<string, Transition[]>(initialStates.map(({ key }) => [key, []]))
  const provedKeys = new Set<string>()

  function getProvedSourceKeys(transitions: Transition[]): string[] {
    return transitions
      .filter(({ successors }) => successors.every(({ key }) => provedKeys.has(key)))
      .map(({ sourceKey }) => sourceKey)
  }

  while (stack.length > 0 && transitionsInto.size <= MAX_STATE_COUNT) {
    const state = stack.pop()!
    const transitions = listTransitions(book, loop, state)
    flood(
      getProvedSourceKeys(transitions),
      (key) => getProvedSourceKeys(transitionsInto.get(key)!),
      provedKeys
    )
    if (initialStates.every(({ key }) => provedKeys.has(key))) return true
    if (provedKeys.has(state.key)) continue
    for (const transition of transitions) {
      for (const successor of transition.successors) {
        if (!transitionsInto.has(successor.key)) {
          transitionsInto.set(successor.key, [])
          stack.push(successor)
        }
        transitionsInto.get(successor.key)!.push(transition)
      }
    }
  }
  return false
}

/**
 * A superset of the states in which a playthrough is at `loop.headerId`.
 * Empty if it is unreachable, or if the search exceeds MAX_STATE_COUNT.
 */
function findHeaderStates(book: Book, loop: Loop): LoopState[] {
  const { stats } = book.scope
  const start = createState(
    book.story.firstSceneId,
    getInitialBounds(book.scope, loop.conditionKeys)
  )
  const states = new Map([[start.key, start]])
  for (const state of states.values()) {
    if (states.size > MAX_STATE_COUNT) return []
    for (const choice of book.scenes.get(state.sceneId)?.scene.choices ?? []) {
      if (!loop.ancestorIds.has(choice.targetSceneId)) continue
      if (choice.condition && isGuaranteed(choice.condition, false, state.bounds, stats)) continue
      const successor = getSuccessor(book, loop, state, choice)
      states.set(successor.key, successor)
    }
  }
  return [...states.values()].filter(({ sceneId }) => sceneId === loop.headerId)
}

/** Tries first without the story before the loop, which is cheaper and usually enough. */
function hasGuaranteedExit(book: Book, loop: Loop): boolean {
  if (proveExit(book, loop, [createState(loop.headerId, UNKNOWN_BOUNDS)])) return true
  const headerStates = findHeaderStates(book, loop)
  return headerStates.length > 0 && proveExit(book, loop, headerStates)
}

/** Reports each loop that has no exit, or none that is certain to open. */
export function checkLoops(book: Book): Fault[] {
  const cycles = findCyclesByHeader(book)
  if (cycles.size === 0) return []
  const links = linksInto(book)
  return [...cycles].flatMap(([headerId, cycle]) => {
    const ancestorIds = scenesLeadingTo(links, [headerId])
    const sceneIds = flood([headerId], (id) =>
      getTargetIds(book, id).filter((targetId) => ancestorIds.has(targetId))
    )
    const choices = [...sceneIds].flatMap((id) => book.scenes.get(id)!.choices)
    const location = book.scenes.get(headerId)!.place
    const path = cycle.join(' -> ')
    if (choices.every(({ choice }) => sceneIds.has(choice.targetSceneId))) {
      const message = `This loop has no way out: ${path}. Add a choice that leaves it.`
      return { ...location, message }
    }

    const incomingLinks = [...sceneIds].flatMap((id) => links.get(id)!)
    const conditions = [...choices, ...incomingLinks].flatMap(
      ({ choice }) => choice.condition ?? []
    )
    // A faulty condition is already reported, and may be the exit.
    if (conditions.some(isFaulty)) return []
    const conditionKeys = new Set(conditions.flatMap(atomsOf).map(({ key }) => key))
    if (hasGuaranteedExit(book, { headerId, sceneIds, ancestorIds, conditionKeys })) return []
    const advice = 'Add a way out with no "if:", or one that choices in the loop always unlock.'
    return { ...location, message: `This loop could trap the reader: ${path}. ${advice}` }
  })
}
