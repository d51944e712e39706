import { holds, type Effect } from '@modules/story'
import { READERS } from '../play/walk'
import type { Chart, Road, Stop } from './chart'
import type { Lack } from './lacks'

/** Something that the search has learned to want, and the choices that help or hinder it. */
export interface Wish {
  worth: number
  pulls: { road: Road; share: number }[]
}

export type Wishes = Map<string, Wish>

/** How much of the lack the effect makes good, from -1 to 1. */
function shareOf(effect: Effect, { atom, wanted, gap }: Lack, largestStep: number): number {
  if (effect.op.endsWith('Item') !== (atom.op === 'has')) return 0
  if (effect.op === 'add') return (Math.sign(gap) * effect.value) / (Math.abs(gap) + largestStep)
  const result =
    effect.op === 'set'
      ? holds(atom, {
          ...READERS[0],
          stats: { [atom.key]: effect.value },
          inventory: [],
          history: [],
        })
      : effect.op === 'flagOn' || effect.op === 'addItem'
  return result === wanted ? 1 : -1
}

/** Only what happens before `gate` can help to pass it. */
function pullsFor(chart: Chart, lack: Lack, gate: Stop): Wish['pulls'] {
  const { atom, wanted } = lack
  if (atom.op === 'chose') {
    return gate.roadsIn
      .filter(({ choice }) => (choice.id === atom.key) !== wanted)
      .map((road) => ({ road, share: -1 }))
  }
  const movers = (chart.movers.get(atom.key) ?? []).filter(({ road }) => road.to.rank <= gate.rank)
  const largestStep = movers.reduce(
    (most, { effect }) => Math.max(most, effect.op === 'add' ? Math.abs(effect.value) : 0),
    0
  )
  return movers.map(({ road, effect }) => ({ road, share: shareOf(effect, lack, largestStep) }))
}

export function wishForLack(chart: Chart, wishes: Wishes, lack: Lack, gate: Stop): Wish {
  const key = [gate.scene.id, lack.atom.op, lack.atom.key, lack.wanted, lack.gap > 0].join()
  if (!wishes.has(key)) wishes.set(key, { worth: 0, pulls: pullsFor(chart, lack, gate) })
  return wishes.get(key)!
}

export function wishForRoads(wishes: Wishes, key: string, roads: Road[]): Wish {
  if (!wishes.has(key))
    wishes.set(key, { worth: 0, pulls: roads.map((road) => ({ road, share: 1 })) })
  return wishes.get(key)!
}

export function markRewards({ rewarded }: Chart, wishes: Wishes): void {
  for (const road of rewarded.splice(0)) road.reward = 0
  for (const { worth, pulls } of wishes.values()) {
    for (const { road, share } of pulls) {
      road.reward += worth * share
      rewarded.push(road)
    }
  }
}
