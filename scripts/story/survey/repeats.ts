import type { Book, Fault } from '../book'
import { count } from '../cli'
import { tally } from '../collections'
import type { Walk } from '../play/walk'

/** Each scene that a single playthrough visits more than once, with how many of `walks` do so. */
export function findRepeatedScenes(book: Book, walks: Walk[]): Fault[] {
  const walkCounts = new Map<string, number>()
  for (const { steps } of walks) {
    const visitCounts = new Map<string, number>()
    for (const { scene } of steps) {
      if (tally(visitCounts, scene.id) === 2) tally(walkCounts, scene.id)
    }
  }
  return [...walkCounts].map(([sceneId, walkCount]) => ({
    ...book.scenes.get(sceneId)!.place,
    message: `${sceneId} (${count(walkCount, 'random play')})`,
  }))
}
