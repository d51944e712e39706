import * as fc from 'fast-check'
import { beginJourney, choose, earlierPages, restartChapter, viewPage, type Journey } from '..'
import { anyReader, anyStory } from '../../../test/stories/arbitraries'

/** Plays a random story, and hands over every journey on the way with the choice made from it. */
function forEveryPlay(check: (story, trail: Journey[], chosen: string[]) => void) {
  fc.assert(
    fc.property(
      anyStory,
      anyReader,
      fc.array(fc.nat(), { minLength: 12, maxLength: 30 }),
      (story, reader, picks) => {
        const trail = [beginJourney(story, reader)]
        const chosen: string[] = []
        for (const pick of picks) {
          const journey = trail.at(-1)!
          if (journey.status === 'ended') break
          const before = JSON.stringify(journey)
          const open = viewPage(story, journey, true).choices.filter(({ enabled }) => enabled)
          expect(open).not.toEqual([])
          chosen.push(open[pick % open.length].id)
          trail.push(choose(story, journey, chosen.at(-1)!))
          expect(JSON.stringify(journey)).toBe(before)
        }
        check(story, trail, chosen)
      }
    ),
    { seed: 1, numRuns: 60 }
  )
}

const chapterEntry = (trail: Journey[]) =>
  trail.findLastIndex(({ chapterId }) => chapterId !== trail.at(-1)!.chapterId) + 1

it('keeps numbers in range, items single and only the flags that are on', () => {
  forEveryPlay((story, trail) => {
    for (const { stats, inventory } of trail) {
      for (const { key, min, max } of story.getNumberDefs()) {
        expect(stats[key]).toBeGreaterThanOrEqual(min)
        expect(stats[key]).toBeLessThanOrEqual(max)
      }
      expect(Object.values(stats)).not.toContain(false)
      expect([...new Set(inventory)]).toEqual(inventory)
    }
  })
})

it('restarts a chapter exactly as it was entered', () => {
  forEveryPlay((story, trail) => {
    expect(restartChapter(story, trail.at(-1)!)).toEqual(trail[chapterEntry(trail)])
  })
})

it('looks back, from a save, at the pages as they were read', () => {
  forEveryPlay((story, trail, chosen) => {
    const entry = chapterEntry(trail)
    const pages = earlierPages(story, JSON.parse(JSON.stringify(trail.at(-1))))
    expect(pages).toMatchObject(trail.slice(entry, -1).map((past) => viewPage(story, past, false)))
    expect(pages.map((page) => page.chosen.id)).toEqual(chosen.slice(entry))
  })
})
