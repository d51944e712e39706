import * as fc from 'fast-check'
import { beginJourney, choose, enabledChoices, GENDERS, holds } from '@modules/story'
import { parseCondition } from '@modules/story/parseCondition'
import { anyCondition, anyReader, anyStory, STAT_DEFS } from '../../../test/stories/arbitraries'
import { compileSource } from '../../../test/stories/sourceStory'
import { canHold } from '../checks/canHold'
import { checkEndings } from '../checks/endings'
import { printCondition } from '../logic'
import { sampleWays } from '../measure'
import { walk } from '../play/walk'

const SEEDED = { seed: 1, numRuns: 150 }

it('prints a condition so that the app reads the same one', () => {
  fc.assert(
    fc.property(anyCondition, (condition) => {
      expect(parseCondition(printCondition(condition))).toEqual(condition)
    }),
    SEEDED
  )
})

it('calls a condition impossible exactly when no reader meets it', () => {
  const everyone = [
    GENDERS,
    [0, 1, 2, 3, 4],
    [-2, -1, 0, 1, 2],
    [true, false],
    ['cup', ''],
    ['c0', 'c1', 'c2'],
  ]
    .reduce((rows, values) => rows.flatMap((row) => values.map((value) => [...row, value])), [[]])
    .map(([gender, food, yard, fed, item, id]) => ({
      gender,
      stats: { food, yard, fed },
      inventory: [item],
      history: [id],
    }))
  const stats = new Map(STAT_DEFS.map((def) => [def.key, def]))
  fc.assert(
    fc.property(anyCondition, (condition) => {
      expect(canHold(condition, stats)).toBe(everyone.some((facts) => holds(condition, facts)))
    }),
    SEEDED
  )
})

it('walks a story exactly as the app plays it', () => {
  fc.assert(
    fc.property(
      anyStory,
      anyReader,
      fc.array(fc.nat(), { minLength: 10 }),
      (story, reader, picks) => {
        let journey = beginJourney(story, reader)
        walk(story, reader, (open, scene, facts) => {
          expect([scene.id, facts.stats, facts.inventory]).toEqual([
            journey.sceneId,
            journey.stats,
            journey.inventory,
          ])
          expect(open).toEqual(enabledChoices(scene, journey))
          const choice = open[picks[journey.history.length] % open.length]
          if (choice) journey = choose(story, journey, choice.id)
          return choice
        })
      }
    ),
    SEEDED
  )
})

it('places every fault of a half-written file, and can still measure and play it', () => {
  const scraps = fc.constantFrom(
    ...'\n## start\n;\n## b\n;\n##\n;\n- a: ;\n- else b;- ; -> b\n; -> start\n;\n  if: ;\n  do: ;\n  locked: ;\nending: '.split(
      ';'
    ),
    ...'\nflag f: x\n;\ncondition c: ;\nchapter two: T\n;\nflag nerve:;\n  first: b\n;\nresource f: F\n;\n  spent: yes\n'.split(
      ';'
    ),
    ...'[if f];[if c];[if ;[else];[else if ;[/if];];[;{;};|;{they};*;\\;";\';\n;\n\n; ;c;f -1;nerve>=;9;not ;(;drawn_to ;//'.split(
      ';'
    )
  )
  fc.assert(
    fc.property(fc.array(scraps, { maxLength: 40, size: 'max' }), (pieces) => {
      const { book, faults } = compileSource(pieces.join(''))
      for (const { line } of faults) expect(line).toBeGreaterThan(0)
      expect(() => sampleWays(book, [...book.scenes.values()])).not.toThrow()
      const routes = new Map(book.story.endingTitles.map((title) => [title, ['start/a']]))
      expect(() => checkEndings(book, routes)).not.toThrow()
    }),
    SEEDED
  )
})
