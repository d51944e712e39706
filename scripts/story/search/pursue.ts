import { beginJourney, type Identity } from '@modules/story'
import { highest, sum } from '../collections'
import { pick } from '../play/random'
import { READERS, type Walk } from '../play/walk'
import { attempt, succeeded, type Attempt, type Obstacle, type Search } from './attempt'
import { markProspects, type Chart } from './chart'
import type { Goal, Preference } from './goal'
import { distanceOf, findLacks } from './lacks'
import { markRewards, wishForLack, wishForRoads, type Wishes } from './wishes'

/** A need counts this many times more whenever it is missed. */
const INSISTENCE = 1.3
/** The means to an end counts for less than the end. */
const DISCOUNT = 0.7
const NOISES = [0.001, 0.01, 0.1, 0.5]
/** How much of the closest playthrough an attempt keeps. */
const KEPT_SHARES = [0, 0, 0.5, 0.8, 0.95]

/** Arriving counts most, then getting further, then lacking less. */
function isAsClose(one: Attempt, other: Attempt): boolean {
  const reach = ({ arrived, obstacle }: Attempt): number =>
    arrived ? Infinity : (obstacle?.stop.rank ?? -1)
  const distance = ({ obstacle, unmet }: Attempt): number =>
    distanceOf(obstacle?.lacks ?? []) + sum(unmet.map(({ lacks }) => distanceOf(lacks) || 1))
  return reach(one) === reach(other) ? distance(one) <= distance(other) : reach(one) > reach(other)
}

function insist(chart: Chart, wishes: Wishes, need: Obstacle & { preference?: Preference }): void {
  const { stop, lacks, preference } = need
  const missed = lacks.map((lack) => wishForLack(chart, wishes, lack, stop))
  if (preference && 'roads' in preference) {
    missed.push(wishForRoads(wishes, preference.text, preference.roads))
  }
  for (const wish of missed) wish.worth = Math.max(1, wish.worth * INSISTENCE)
}

function learn(chart: Chart, wishes: Wishes, { obstacle, unmet, regrets }: Attempt): void {
  for (const need of obstacle ? [obstacle, ...unmet] : unmet) insist(chart, wishes, need)
  for (const { stop, lacks, loss } of regrets) {
    for (const lack of lacks) {
      const wish = wishForLack(chart, wishes, lack, stop)
      wish.worth = Math.max(wish.worth, (DISCOUNT * loss) / lacks.length)
    }
  }
}

function lackedIdentity({ obstacle, regrets }: Attempt): boolean {
  return [obstacle, ...regrets].some((one) =>
    one?.lacks.some(({ atom }) => atom.key === 'gender' || atom.key === 'orientation')
  )
}

function takeHints({ chart, random }: Search, goal: Goal, reader: Identity): Wishes {
  const wishes: Wishes = new Map()
  const stop = highest(goal.stops, ({ rank }) => rank)!
  for (const preference of goal.hints ?? []) {
    const start = beginJourney(chart.book.repository, reader)
    const lacks = 'condition' in preference ? findLacks(preference.condition, start, random) : []
    insist(chart, wishes, { stop, lacks, preference })
  }
  return wishes
}

/**
 * Returns the closest of at most `tries` playthroughs. Whatever one of them lacks, at the goal or
 * at a locked choice on the way, becomes a wish that steers the next toward the choices that
 * supply it. Some attempts start afresh, and the rest vary the closest so far.
 */
export function pursue(search: Search, goal: Goal, tries: number, from?: Walk): Attempt {
  const { chart, random } = search
  let reader = goal.reader ?? pick(random, READERS)
  const wishes = takeHints(search, goal, reader)
  let closest: Attempt | undefined

  for (let tried = 0; !closest || (tried < tries && !succeeded(closest)); tried++) {
    markRewards(chart, wishes)
    markProspects(chart, goal.stops)
    const share = tried < 4 ? 0 : pick(random, KEPT_SHARES)
    const steps = closest ? closest.walk.steps.filter(() => random() < share) : (from?.steps ?? [])
    const kept = new Set(steps.map((step) => step.choice))
    const latest = attempt(search, goal, { reader, kept, noise: pick(random, NOISES) })
    if (!closest || isAsClose(latest, closest)) closest = latest
    learn(chart, wishes, latest)
    if (!goal.reader && lackedIdentity(latest)) reader = pick(random, READERS)
  }
  return closest
}

/** Wishes can lead a search astray, so a hard goal gets several, each longer than the last. */
export function pursueHard(search: Search, goal: Goal, from?: Walk): Attempt {
  let closest = pursue(search, goal, 30, from)
  for (const tries of [60, 60, 150, 150, 400, 1000]) {
    if (succeeded(closest)) break
    const latest = pursue(search, goal, tries)
    if (isAsClose(latest, closest)) closest = latest
  }
  return closest
}
