/** The index of the last entry of `sorted` that is at most `value`, or -1. */
export function lastAtMost<T extends number | string>(sorted: T[], value: T): number {
  let low = 0
  let high = sorted.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (sorted[middle] <= value) low = middle + 1
    else high = middle
  }
  return low - 1
}
