import * as fc from 'fast-check'
import { enabledChoices } from '@modules/story'
import { applyEffects } from '@modules/story/effects'
import { compileSource, listFaults, onePage } from '../../../test/stories/sourceStory'
import { checkLoops } from '../checks/loops'
import { flood } from '../collections'

/** The scene "pit" is on line 1. `choices` may be followed by further scenes. */
const createLoopSource = (choices) =>
  `## pit\nPit.\n${choices}\n${onePage('Text.', '- enter: Enter. -> pit')}`

const WAIT = '- wait: Wait. -> pit'

it.each([
  ['its only exit is gated', `${WAIT}\n- out: Out. -> end\n  if: nerve>=90`],
  ['its exit excludes a gender', `${WAIT}\n- out: Out. -> end\n  if: not gender=male`],
  ['a failed test repeats', '- out: Out. -> end\n  if: nerve>=90\n- else fail -> pit'],
  ['an earlier arm hides the exit', '- stay: Out. -> pit\n  if: nerve<=50\n- else out -> end'],
  [
    'its effects move away from the gate',
    `${WAIT}\n  do: nerve -5\n- out: Out. -> end\n  if: nerve>=90`,
  ],
  [
    'its effects can overshoot the gate',
    `${WAIT}\n  do: nerve +5\n- out: Out. -> end\n  if: nerve=52`,
  ],
  [
    'the choice that unlocks the exit is gated',
    `${WAIT}\n- dig: Dig. -> pit\n  if: nerve>=90\n  do: gain flare\n- out: Out. -> end\n  if: has flare`,
  ],
  [
    'another scene undoes the unlocking effect',
    `- dig: Dig. -> rain\n  do: nerve = 90\n- out: Out. -> end\n  if: nerve>=90
## rain\nRain.\n- back: Back. -> pit\n  do: nerve -1`,
  ],
])('rejects a loop where %s', (_description, choices) => {
  expect(listFaults(createLoopSource(choices))).toEqual([
    expect.stringContaining('a.txt:1: This loop could trap the reader: pit -> '),
  ])
})

it('rejects a gated inner loop of a loop that has an exit', () => {
  const choices = `- out: Out. -> end\n- down: Down. -> well
## well\nWell.\n- wait: Wait. -> well\n- up: Up. -> pit\n  if: nerve>=90`
  expect(listFaults(createLoopSource(choices))).toEqual([
    expect.stringContaining('a.txt:5: This loop could trap the reader: well -> well'),
  ])
})

it.each([
  ['the exit is unconditional', `${WAIT}\n- out: Out. -> end`],
  [
    'every arm of a chain exits',
    `${WAIT}\n- out: Out. -> end\n  if: nerve>=90\n- else crawl -> end`,
  ],
  [
    'the exit is in another scene',
    '- on: On. -> rim\n## rim\nRim.\n- back: Back. -> pit\n- out: Out. -> end',
  ],
  ['repetition meets the gate', `${WAIT}\n  do: cash +1\n- out: Out. -> end\n  if: cash>=999`],
  [
    'a fallback unlocks the exit',
    '- out: Out. -> end\n  if: has flare\n- else dig -> pit\n  do: gain flare',
  ],
  ['the previous choice unlocks the exit', `${WAIT}\n- out: Out. -> end\n  if: chose wait`],
  [
    'the looping arm exhausts itself',
    '- pay: Pay. -> pit\n  if: cash>=5\n  do: cash -5\n- else out -> end',
  ],
])('accepts a loop where %s', (_description, choices) => {
  expect(listFaults(createLoopSource(choices))).toEqual([])
})

it('accepts a hub whose exit needs all of twenty questions asked', () => {
  const flags = Array.from({ length: 20 }, (_, index) => `asked_${index}`)
  const questions = flags.map((flag) => `- ${flag}: Ask. -> pit\n  do: set ${flag}`).join('\n')
  const source = createLoopSource(`${questions}\n- out: Out. -> end\n  if: ${flags.join(' and ')}`)
  const declarations = flags.map((flag) => `flag ${flag}: Asked.`).join('\n')
  expect(listFaults(source, { 'flags.txt': declarations })).toEqual([])
})

describe('an exit that needs an item from before the loop', () => {
  const source = createLoopSource(`${WAIT}\n- out: Out. -> end\n  if: has flare`)
  const ENTER = '- enter: Enter. -> pit'
  const TAKE = '- take: Take. -> pit\n  do: gain flare'

  it('is accepted if every way in gains the item', () => {
    expect(listFaults(source.replace(ENTER, TAKE))).toEqual([])
  })

  it('is rejected if one way in does not', () => {
    expect(listFaults(source.replace(ENTER, `${TAKE}\n${ENTER}`))).toEqual([
      expect.stringContaining('could trap the reader'),
    ])
  })
})

it('reports only the misspelling in a misspelled exit condition', () => {
  const choices = `${WAIT}\n  do: nerve +5\n- out: Out. -> end\n  if: nerv>=90`
  expect(listFaults(createLoopSource(choices))).toEqual([expect.stringContaining('"nerv"')])
})

it('accepts no loop in which an exhaustive search finds a trapped state', () => {
  const anyChoice = fc.record({
    isFallback: fc.boolean(),
    target: fc.constantFrom('pit', 'pit', 'end'),
    condition: fc.constantFrom(
      '',
      '',
      'n>=2',
      'n<=1',
      'n=2',
      'not n=0',
      'has flare or n>=3',
      'n<=2 and not has flare'
    ),
    effect: fc.constantFrom('n +1', 'n -1', 'n +2', 'n = 2', 'gain flare', 'lose flare'),
  })
  const printChoice = ({ isFallback, target, condition, effect }, index) =>
    `- ${isFallback ? 'else ' : ''}c${index}: Go. -> ${target}\n  do: ${effect}${condition && `\n  if: ${condition}`}`

  function listNextStates(story, state) {
    if (state === 'exit') return []
    const facts = JSON.parse(state)
    return enabledChoices(story.getScene('pit'), facts).map(({ targetSceneId, effects }) =>
      targetSceneId === 'end' ? 'exit' : JSON.stringify(applyEffects(story, facts, effects))
    )
  }

  fc.assert(
    fc.property(
      fc.array(anyChoice, { minLength: 2, maxLength: 4 }),
      fc.nat(3),
      (choices, initial) => {
        const source = createLoopSource([...choices.map(printChoice), WAIT].join('\n'))
        const { book } = compileSource(source, {
          'n.txt': `resource n: N\n  range: 0 to 3\n  initial: ${initial}`,
        })
        const findReachable = (from) =>
          flood([from], (state) => listNextStates(book.repository, state))
        const states = findReachable(JSON.stringify({ stats: { n: initial }, inventory: [] }))
        const hasTrappedState = [...states].some((state) => !findReachable(state).has('exit'))
        fc.pre(hasTrappedState)
        expect(checkLoops(book)).toHaveLength(1)
      }
    ),
    { seed: 1, numRuns: 300 }
  )
})
