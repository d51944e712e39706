import { onePage, sourceStory } from '../../../test/stories/sourceStory'
import { checkEndings } from '../checks/endings'
import { seededRandom } from '../play/random'
import { succeeded } from '../search/attempt'
import { chartBook } from '../search/chart'
import { findRoutes } from '../search/findRoutes'
import { endingStops, readPreference } from '../search/goal'
import { pursue } from '../search/pursue'
import { surveyBook } from '../survey'
import { unshown } from '../survey/coverage'
import { emptyDecisions, unreadFlags } from '../survey/waste'

const times = (count: number, write: (n: number) => string) =>
  Array.from({ length: count }, (_, n) => write(n)).join('\n')

/** Thirty nights, each spent saving, learning a neighbor's story or idling. Then the count. */
const longNight = (gate: string) => `resource minutes: Minutes
${times(30, (n) => `flag knows_${n}: A story.`)}
## start
Text.
- on: On. -> night-0
${times(30, (n) => {
  const next = n < 29 ? `night-${n + 1}` : 'count-0'
  return `## night-${n}
Text.
- idle: Idle. -> ${next}
- save: Save. -> ${next}
  do: cash +10
- listen: Listen. -> ${next}
  do: set knows_${n}
## count-${n}
Text.
- tell: Speak. -> count-${n + 1}
  if: knows_${n}
  do: minutes +${n % 2 ? 5 : 1}
- else silent -> count-${n + 1}`
})}
## count-30
Text.
- win: Wait. -> paid
  if: ${gate}
- else lose -> short
## paid
Text.
ending: Paid
## short
Text.
ending: Short`

const TIGHT = 'cash>=150 and minutes>=70'
const messages = (faults) => faults.map(({ message }) => message)

describe('routes', () => {
  const book = sourceStory(longNight(TIGHT))
  const { routes, faults } = findRoutes(book)

  it('are found to an ending that needs nearly every choice right', () => {
    expect(faults).toEqual([])
    expect(checkEndings(book, routes)).toEqual([])
  })

  it('are needed before an ending counts as reachable', () => {
    expect(checkEndings(book, new Map())).toHaveLength(2)
  })

  it('outlive a new scene and a new option, and are kept as they are', () => {
    const edited = sourceStory(
      longNight(TIGHT)
        .replace('-> night-0', '-> extra\n## extra\nText.\n- a: A. -> extra\n- b: B. -> night-0')
        .replace('- idle:', '- pace: Pace. -> night-1\n- idle:')
    )
    expect(checkEndings(edited, routes)).toEqual([])
    expect(findRoutes(edited, { known: routes, seed: 2 }).routes).toEqual(routes)
  })

  it('do not pass a gate that no playthrough can meet', () => {
    const shut = sourceStory(longNight('cash>=310'))
    expect(messages(checkEndings(shut, routes))).toEqual([
      expect.stringContaining('"Paid" for any reader'),
    ])
    expect(messages(findRoutes(shut).faults)).toEqual([
      expect.stringContaining('got to "count-30" and needed cash>=310 (off by 10)'),
    ])
  })

  it('must serve every gender and orientation', () => {
    expect(
      messages(checkEndings(sourceStory(longNight(`${TIGHT} and drawn_to deuce`)), routes))
    ).toEqual([expect.stringContaining('straight male, gay female')])
  })

  it('go round a loop as often as a later gate needs', () => {
    const grind = sourceStory(`## start
Text.
- leave: Leave. -> gate
- work: Work. -> shift
## shift
Text.
- back: Back. -> start
  do: cash +5
## gate
Text.
- pay: Pay. -> rich
  if: cash>=100
- beg: Beg. -> poor
## rich
Text.
ending: Rich
## poor
Text.
ending: Poor`)
    expect(checkEndings(grind, findRoutes(grind).routes)).toEqual([])
  })
})

it('follows a hint from the first try', () => {
  const chart = chartBook(sourceStory(longNight('cash>=290 and knows_3')))
  const arrives = (...hints: string[]) => {
    const goal = {
      stops: endingStops(chart, 'Paid'),
      hints: hints.map((hint) => readPreference(chart, hint)),
    }
    return succeeded(pursue({ chart, random: seededRandom(1) }, goal, 1))
  }
  expect(arrives()).toBe(false)
  expect(arrives('cash>=290', 'night-3/listen')).toBe(true)
})

describe('the survey', () => {
  it('tells the rare from the impossible', () => {
    const source = longNight(TIGHT).replace(
      '## short\nText.',
      '## short\nText. [if cash>=300]Rare.[/if] [if cash>=301]Never.[/if]'
    )
    const { pieces, randomWalks } = surveyBook(sourceStory(source), new Map(), 50, 1)
    expect(randomWalks.filter(({ last }) => last.endingTitle === 'Paid')).toEqual([])
    expect(messages(unshown(pieces))).toEqual(['[if cash>=301]Never.'])
  })

  it('finds flags that nothing reads', () => {
    const book = sourceStory(
      `flag a: A.\nflag b: B.\n${onePage('Text. [if b]B.[/if]', '- on: On. -> start\n  do: set a, set b')}`
    )
    expect(messages(unreadFlags(book))).toEqual(['a'])
  })

  it('finds decisions that decide nothing', () => {
    const source = onePage('Text.', '- stay: Stay. -> end\n  do: gain flare')
    expect(messages(emptyDecisions(sourceStory(source)))).toEqual(['start'])
    expect(
      emptyDecisions(sourceStory(source.replace('Done.', 'Done. [if chose go]Gone.[/if]')))
    ).toEqual([])
    expect(emptyDecisions(sourceStory(source.replace('gain flare', 'nerve +1')))).toEqual([])
  })
})
