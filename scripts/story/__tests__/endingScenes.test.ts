import { onePage, sourceStory } from '../../../test/stories/sourceStory'
import { checkEndings } from '../checks/endings'
import { describeFaults } from '../cli'
import { findRoutes } from '../search/findRoutes'

/** The scenes "win", on line 1, and "end" share the title "Done". */
const createBook = (gate) =>
  sourceStory(
    `## win\nWon.\nending: Done\n${onePage('Text.', `- win: Win. -> win\n  if: ${gate}`)}`
  )

const ROUTES_TO_END = new Map([['Done', ['start/go']]])

it('rejects an unreached ending scene that shares its title with a reached one', () => {
  expect(describeFaults('', checkEndings(createBook('nerve>=90'), ROUTES_TO_END))).toEqual([
    expect.stringContaining('a.txt:1: No recorded playthrough reaches "win"'),
  ])
})

it('names the gate that blocks an ending scene', () => {
  expect(describeFaults('', findRoutes(createBook('nerve>=90')).faults)).toEqual([
    expect.stringMatching(/^a\.txt:1: Found no way to "win".* needed nerve>=90/),
  ])
})

it('accepts an ending scene that only one reader can reach', () => {
  const book = createBook('gender=female and orientation=bi')
  const { routes } = findRoutes(book, { known: ROUTES_TO_END })
  expect(routes.get('Done')).toEqual(['start/go', 'start/win'])
  expect(checkEndings(book, routes)).toEqual([])
})

it('keeps a known route to an ending scene', () => {
  const known = new Map([['Done', ['start/go', 'removed/choice start/win']]])
  expect(findRoutes(createBook('nerve>=30'), { known }).routes).toEqual(known)
})
