import { beginJourney } from '@modules/story'
import { pick, seededRandom } from '../../scripts/story/play/random'
import { READERS, walk } from '../../scripts/story/play/walk'
import flagsBySceneId from '../../test/fixtures/first-edition-chapter-10.json'
import { bundledStory } from '../story'

// Chapters 11 and 12 assume that chapter 10 has set exactly one outcome flag for each neighbor.
const EXPECTED_COUNTS = { verna: 1, commodore: 1, deuce: 1, chela: 1, renny: 1, dennis: 1, pim: 1 }
const OUTCOMES = ['mended', 'exploited', 'found_out', 'lost']
const PLAYS_PER_SCENE = 20
const [READER] = READERS

function createSave(sceneId, flags) {
  const { stats, inventory } = beginJourney(bundledStory, READER)
  for (const flag of flags) stats[flag] = true
  return { sceneId, stats, inventory }
}

/** Returns the stats at the end of chapter 10. `walk` updates `save.stats` in place. */
function finishChapterTen(save, seed) {
  const random = seededRandom(seed)
  const pickChoice = (choices, scene) =>
    scene.chapterId === 'joint-and-several' ? pick(random, choices) : undefined
  walk(bundledStory, READER, pickChoice, save)
  return save.stats
}

function countOutcomes(stats) {
  const counts = {}
  for (const neighbor of Object.keys(EXPECTED_COUNTS)) {
    counts[neighbor] = OUTCOMES.filter((outcome) => stats[`${neighbor}_${outcome}`]).length
  }
  return counts
}

// The fixture has each scene of the first edition's chapter 10, which ran in another order, with
// the flags that one playthrough had set between the chapter's start and that scene.
it('gives each neighbor one outcome from a first-edition save at any scene of chapter 10', () => {
  for (const [sceneId, flags] of Object.entries(flagsBySceneId)) {
    for (let seed = 1; seed <= PLAYS_PER_SCENE; seed++) {
      const counts = countOutcomes(finishChapterTen(createSave(sceneId, flags), seed))
      expect({ sceneId, seed, counts }).toEqual({ sceneId, seed, counts: EXPECTED_COUNTS })
    }
  }
})
