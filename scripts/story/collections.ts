export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0)
}

export function groupBy<T, K>(values: Iterable<T>, keyOf: (value: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>()
  for (const value of values) {
    const key = keyOf(value)
    const group = groups.get(key)
    if (group) group.push(value)
    else groups.set(key, [value])
  }
  return groups
}

/** Counts one more of `key`, and returns its new count. */
export function tally<K>(counts: Map<K, number>, key: K): number {
  const count = (counts.get(key) ?? 0) + 1
  counts.set(key, count)
  return count
}

export function highest<T>(values: T[], scoreOf: (value: T) => number): T | undefined {
  const scores = values.map(scoreOf)
  return values[scores.indexOf(Math.max(...scores))]
}

export function spread(values: number[]): { least: number; median: number; most: number } {
  const sorted = [...values].sort((a, b) => a - b)
  return { least: sorted[0], median: sorted[sorted.length >> 1], most: sorted[sorted.length - 1] }
}

/** The nearest-rank percentile of `values`, for `percent` in (0, 100]. */
export function getPercentile(values: number[], percent: number): number {
  const sorted = [...values].sort((a, b) => a - b)
  return sorted[Math.ceil((sorted.length * percent) / 100) - 1]
}

/** Adds to `reached` everything that `next` leads to from `starts`. */
export function flood<T>(starts: T[], next: (from: T) => T[], reached = new Set<T>()): Set<T> {
  const queue = [...starts]
  for (const value of queue) {
    if (reached.has(value)) continue
    reached.add(value)
    queue.push(...next(value))
  }
  return reached
}
