import { parseMarkup } from '@modules/story/parseMarkup'
import { listFaults, onePage } from '../../../test/stories/sourceStory'

describe('several faults in one text', () => {
  it.each([
    ['{they} is {foo}.\n\n[if nerve>=5]open', ['"{they} is"', '{foo}', 'never closed']],
    ['[if gender=male]open\n\n{they} is', ['never closed', '"{they} is"']],
    [
      'Text. [if has flare]a\n[if not has flare]b',
      ['2: This [if] is never', '3: This [if] is never'],
    ],
    ['a[/if] {foo} *b', ['has no [if]', '{foo}', 'italic is not closed']],
    ['a[else if nerv>=3]b', ['"nerv"', 'has no [if]']],
    ['[if has flare]a[else]b[else]{foo}[/if]', ['follows an [else]', '{foo}']],
    [
      'Text. [if nerve>=50 and nerve<=40]{foo}[if has flare]a[/if][/if]',
      ['can never show', '{foo}'],
    ],
    ['Text. [if has flare]*a\n[else if nerve>=5]*b[/if]', ['2: This italic', '3: This italic']],
    [
      'Hi. [IF nerve>=40]Brave.[endif] [ if nerve>=4]x[/ if] {name',
      ['"[IF nerve>=40]"', '"[endif]"', '"[ if nerve>=4]"', '"[/ if]"', 'this "{"'],
    ],
  ])('are all reported for %j', (prose, expectedMessages) => {
    expect(listFaults(onePage(prose))).toEqual(
      expectedMessages.map((message) => expect.stringContaining(message))
    )
  })
})

it('throws on invalid markup when no handlers are given', () => {
  expect(() => parseMarkup('[if has flare]open')).toThrow('never closed')
})

describe('text that can render blank', () => {
  it.each([
    ['- e: [if nerve>=90]E[/if] -> end', '3: "e"'],
    ['- e: [if has flare]E[else] [/if] -> end', '3: "e"'],
    ['- e: *[if has flare][if nerve>=90]E[/if][else]F[/if]* -> end', '3: "e"'],
    ['- e: {E|} -> end', '3: "e"'],
    ['- e: \u200B -> end', '3: "e"'],
    ['- e: [if has flare]E[/if] -> end\n  if: has flare\n  locked: No.', '3: "e"'],
    ['- e: [if has flare]E[/if] -> end\n  if: has flare\n- else f -> end', '5: "f"'],
  ])('is rejected in the option %j', (choices, expectedLocation) => {
    expect(listFaults(onePage('Text.', choices))).toEqual([
      expect.stringContaining(`a.txt:${expectedLocation} could be shown with no text`),
    ])
  })

  it('is rejected in a locked reason', () => {
    const choices = '- e: E -> end\n  if: has flare\n  locked: [if nerve>=90]No.[/if]'
    expect(listFaults(onePage('Text.', choices))).toEqual([
      expect.stringContaining('a.txt:3: "e" could be shown locked with no reason'),
    ])
  })

  it('is rejected in a page', () => {
    expect(listFaults(onePage('[if nerve>=90]A.[/if]\n\n[if has flare]B.[/if]'))).toEqual([
      expect.stringContaining('a.txt:1: "start" could be shown with no text'),
    ])
  })
})

it.each([
  '- e: [if has flare]E[else]F[/if] -> end',
  '- e: [if nerve>=50]E[/if][if nerve<=49]F[/if] -> end',
  '- e: [if nerve>=50]E[/if] -> end\n  if: nerve>=60',
  '- e: {name} -> end',
  '- e: E -> end\n  if: has flare\n  locked: [if not has flare]No.[/if]',
])('accepts the option %j, which is never shown blank', (choices) => {
  expect(listFaults(onePage('Text.', choices))).toEqual([])
})
