import { createStores, type Files } from '@modules/saves'
import type { StoryRepository } from '@modules/story'
import { memoryFiles } from './memoryFiles'

/** Moves on by `step` at every look, like an unhurried reader. Set `step` to 0 for fast taps. */
export function testClock() {
  const clock = {
    time: Date.parse('2026-10-31T21:00:00.000Z'),
    step: 1000,
    now: () => (clock.time += clock.step),
  }
  return clock
}

let idsGiven = 0

/** The real stores over files in memory. To relaunch, call it again with the same files. */
export function testServices(
  story: StoryRepository,
  files: Files = memoryFiles(),
  clock = testClock()
) {
  const haptics = { taps: 0, tap: () => void haptics.taps++ }
  const ids = { next: () => `00000000-0000-4000-8000-${String(++idsGiven).padStart(12, '0')}` }
  return { story, ...createStores(files), ids, haptics, clock }
}
