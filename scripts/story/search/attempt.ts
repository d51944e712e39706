import type { Choice, Facts, Identity, Scene } from '@modules/story'
import { highest, tally } from '../collections'
import { pick, type Random } from '../play/random'
import { walk, type Walk } from '../play/walk'
import { promiseOf, type Chart, type Road, type Stop } from './chart'
import type { Goal, Preference } from './goal'
import { distanceOf, findLacks, type Lack } from './lacks'

export interface Search {
  chart: Chart
  random: Random
  /** Sees every page of every playthrough tried. */
  observe?: (scene: Scene, facts: Facts) => void
}

export interface Tactics {
  reader: Identity
  /** Choices to make again, whatever they promise. */
  kept: Set<Choice>
  /** How far chance may outweigh promise. */
  noise: number
}

export interface Obstacle {
  stop: Stop
  lacks: Lack[]
}

export interface Attempt {
  walk: Walk
  arrived: boolean
  /** The goal's own condition if it arrived, or else the locked choice that turned it away. */
  obstacle?: Obstacle
  unmet: (Obstacle & { preference: Preference })[]
  /** Locked choices that promised more than the best open one, and by how much. */
  regrets: (Obstacle & { loss: number })[]
}

export function succeeded({ arrived, obstacle, unmet }: Omit<Attempt, 'walk'>): boolean {
  return arrived && obstacle?.lacks.length === 0 && unmet.length === 0
}

/** Above the rounding error of two equal promises. */
const LEAST_LOSS = 1e-3

/** Plays once, following the prospects marked on the chart. */
export function attempt(search: Search, goal: Goal, { reader, kept, noise }: Tactics): Attempt {
  const { chart, random, observe } = search
  const result: Omit<Attempt, 'walk'> = { arrived: false, unmet: [], regrets: [] }
  const taken = new Map<Road, number>()

  function arrive(stop: Stop, facts: Facts): void {
    const lacks = findLacks(goal.condition, facts, random)
    if (result.arrived && distanceOf(lacks) >= distanceOf(result.obstacle!.lacks)) return
    result.arrived = true
    result.obstacle = { stop, lacks }
    result.unmet = (goal.preferences ?? []).flatMap((preference) => {
      const lacking =
        'condition' in preference ? findLacks(preference.condition, facts, random) : []
      const met =
        'roads' in preference
          ? preference.roads.some((road) => taken.has(road))
          : lacking.length === 0
      return met ? [] : { preference, stop, lacks: lacking }
    })
  }

  function noteLocks(stop: Stop, locked: Road[], bestOpen: number, facts: Facts): void {
    const better = locked.filter(
      (road) => promiseOf(road) > bestOpen + LEAST_LOSS && !taken.has(road)
    )
    if (better.length === 0) return
    const road = pick(random, better)
    const lacks = findLacks(road.choice.condition, facts, random)
    if (bestOpen > -Infinity) result.regrets.push({ stop, lacks, loss: promiseOf(road) - bestOpen })
    else if (!result.arrived) result.obstacle = { stop, lacks }
  }

  // What follows a rare state is often rare too, so an observer is shown the rest of the book.
  function wander(open: Choice[]): Choice | undefined {
    return observe && succeeded(result) ? pick(random, open) : undefined
  }

  function picker(open: Choice[], scene: Scene, facts: Facts): Choice | undefined {
    observe?.(scene, facts)
    const stop = chart.stops.get(scene.id)!
    if (stop.prospect === -Infinity) return wander(open)
    if (goal.stops.includes(stop)) arrive(stop, facts)

    const onward = stop.roads.filter(
      (road) => open.includes(road.choice) && road.to.prospect > -Infinity
    )
    if (open.length < stop.roads.length) {
      const locked = stop.roads.filter((road) => !open.includes(road.choice))
      // Going round a loop again is no way on.
      const fresh = onward.filter((road) => !taken.has(road))
      noteLocks(stop, locked, Math.max(...fresh.map(promiseOf)), facts)
    }
    const road =
      onward.find((one) => kept.has(one.choice) && one.to.rank === stop.rank && !taken.has(one)) ??
      onward.find((one) => kept.has(one.choice) && !taken.has(one)) ??
      highest(onward, (one) => promiseOf(one) + noise * (random() - (taken.get(one) ?? 0) ** 2))
    if (!road) return wander(open)
    tally(taken, road)
    return road.choice
  }

  const played = walk(chart.book.repository, reader, picker)
  return { ...result, walk: played }
}
