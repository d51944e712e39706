import {
  beginJourney,
  changeLine,
  changesBetween,
  choose,
  earlierPages,
  isDrawnTo,
  knownStats,
  plainText,
  restartChapter,
  viewPage,
  viewRecap,
} from '..'
import type { Choice, Journey } from '..'
import { choice, ending, memoryStory, scene } from '../../../test/stories/memoryStory'
import { sourceStory } from '../../../test/stories/sourceStory'

const rook = { name: 'Rook', gender: 'nonbinary', orientation: 'bi' } as const

const story = sourceStory(
  `flag met_yard: You have met the Yard.
faction yard: The Yard
  met: met_yard
## start
Morning.
- eat: Eat. -> later
  do: food +10, cash +4, gain flare, yard +5
- deal: Deal. -> later
  if: yard>=20
  locked: They don't know {name}.
- burn: Burn. -> later
  if: has flare`,
  {
    'two/chapter.txt': `chapter two: Later
  number: 2
  first: later
  recap: You ate.[if met_yard] You met the Yard.[/if]
## later
Noon. [if has flare]You have a flare.[/if]
- trade: Trade. -> last
  if: has flare
  do: lose flare, set met_yard, food +50, food -10
- wait: Wait. -> later
## last
Night.
ending: Quitclaim`,
  }
).repository

const play = (...ids: string[]) =>
  ids.reduce((journey, id) => choose(story, journey, id), beginJourney(story, rook))

describe('choosing', () => {
  it('clamps after each effect', () => {
    expect(play('eat').stats.food).toBe(100)
    expect(play('eat', 'trade').stats.food).toBe(90)
  })

  it('refuses a choice that is locked, hidden or on another page', () => {
    for (const id of ['deal', 'burn', 'trade']) expect(() => play(id)).toThrow('does not offer')
  })

  it('keeps the fields of a larger record', () => {
    expect(choose(story, { ...play(), slot: 'm1' }, 'eat').slot).toBe('m1')
  })

  it('ends at an ending, and restarts from the chapter snapshot', () => {
    const ended = play('eat', 'trade')
    expect(ended).toMatchObject({ status: 'ended', endingTitle: 'Quitclaim' })
    expect(restartChapter(story, ended)).toEqual(play('eat'))
  })

  it('keeps the last 500 choices', () => {
    const { history } = play('eat', ...Array(600).fill('wait'), 'trade')
    expect(history).toEqual([...Array(499).fill('wait'), 'trade'])
  })
})

describe('the page', () => {
  it('greys out a locked choice only when asked to', () => {
    expect(viewPage(story, play(), false).choices).toMatchObject([{ id: 'eat', enabled: true }])
    expect(viewPage(story, play(), true).choices).toMatchObject([
      { id: 'eat' },
      { id: 'deal', enabled: false, lockedReason: 'They don’t know Rook.' },
    ])
  })

  it('opens a chapter once', () => {
    expect(viewPage(story, play('eat'), true).opensChapter).toBe(true)
    expect(viewPage(story, play('eat', 'wait'), true).opensChapter).toBe(false)
  })

  it.each([
    [true, 'Choose b.', 'second', ['prize']],
    [false, 'Continue', 'first', []],
  ])('leaves a dead end (greyed choice: %s) by "%s"', (greyed, text, target, inventory) => {
    const shut: Partial<Choice> = {
      condition: { op: 'flag', key: 'never' },
      effects: [{ op: 'addItem', key: 'prize' }],
    }
    const deadEnd = memoryStory([
      scene('start', [
        choice('a', 'first', shut),
        choice('b', 'second', { ...shut, visibleWhenLocked: greyed }),
      ]),
      ending('first', 'First'),
      ending('second', 'Second'),
    ])
    const journey = beginJourney(deadEnd, rook)
    const { choices } = viewPage(deadEnd, journey, true)
    expect(choices).toMatchObject([{ enabled: true, text: [{ text }] }])
    expect(choose(deadEnd, journey, choices[0].id)).toMatchObject({ sceneId: target, inventory })
  })
})

describe('what the reader is told', () => {
  const changed = (before: Journey, after: Journey) =>
    changeLine(changesBetween(story, before, after))

  it('is the change after clamping, without flags or strangers', () => {
    expect(changed(play(), play('eat'))).toBe('Food +5 · Cash +$4 · Gained: railroad flare')
    expect(changed(play('eat'), play('eat', 'trade'))).toBe('Food −10 · Lost: railroad flare')
    expect(changed(play('eat'), play('eat', 'wait'))).toBe('')
  })

  it('includes a faction once it is met', () => {
    const yard = (journey: Journey) => knownStats(story, journey).find(({ key }) => key === 'yard')
    expect(yard(play('eat'))).toBeUndefined()
    expect(yard(play('eat', 'trade'))?.value).toBe(5)
  })

  it('includes a recap that follows their choices', () => {
    expect(viewRecap(story, play())).toEqual([])
    expect(viewRecap(story, play('eat', 'trade')).map(plainText)).toEqual([
      'You ate. You met the Yard.',
    ])
  })

  it('includes no earlier pages if the record is missing or does not fit', () => {
    expect(earlierPages(story, play('eat', 'wait'))).toHaveLength(1)
    expect(earlierPages(story, { ...play('eat', 'wait'), chapterChoices: null })).toEqual([])
    expect(earlierPages(story, { ...play('eat'), chapterChoices: ['wait', 'gone'] })).toEqual([])
  })
})

it.each([
  ['male', 'gay', ['male', 'nonbinary']],
  ['male', 'straight', ['female', 'nonbinary']],
  ['female', 'gay', ['female', 'nonbinary']],
  ['female', 'straight', ['male', 'nonbinary']],
  ['female', 'bi', ['male', 'female', 'nonbinary']],
  ['nonbinary', 'straight', ['male', 'female', 'nonbinary']],
] as const)('a %s, %s reader is drawn to %j', (gender, orientation, open) => {
  const companions = ['male', 'female', 'nonbinary'] as const
  expect(companions.filter((one) => isDrawnTo({ gender, orientation }, one))).toEqual(open)
})
