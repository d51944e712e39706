import { beginJourney } from '@modules/story'
import { onePage, sourceStory } from '../../../test/stories/sourceStory'
import { READERS } from '../play/walk'
import { wordsShown } from '../words'

it('counts what each reader is shown, whoever was counted before', () => {
  const { repository } = sourceStory(
    onePage(
      '{name} waits. [if has flare]Lit [if nerve>=50]and very steady[/if][else]In the dark[/if].'
    )
  )
  const start = beginJourney(repository, READERS[0])
  const readers = [
    start,
    { ...start, inventory: ['flare'] },
    { ...start, inventory: ['flare'], stats: { nerve: 50 } },
    { ...start, name: 'Mary Jo Rook' },
    start,
  ]
  const scene = repository.getScene('start')!
  expect(readers.map((facts) => wordsShown(scene, facts))).toEqual([6, 4, 7, 8, 6])
})
