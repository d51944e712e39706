import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32'
import { mersenne } from 'pure-rand/generator/mersenne'

/** Gives numbers from 0 up to 1. */
export type Random = () => number

export function seededRandom(seed: number): Random {
  const generator = mersenne(seed)
  return () => uniformFloat32(generator)
}

export function pick<T>(random: Random, values: readonly T[]): T {
  return values[Math.floor(random() * values.length)]
}
