import { listFaults, onePage } from '../../../test/stories/sourceStory'

function expectFault(text: string, line: number, words: string, others?: Record<string, string>) {
  const faults = listFaults(text, others)
  expect(faults).toEqual([expect.stringContaining(words)])
  expect(faults[0]).toContain(`a.txt:${line}: `)
}

it.each([
  ['[if nerv>=3]a[/if]', 'Did you mean "nerve"?'],
  ['[if has rope]a[/if]', 'Unknown item "rope"'],
  ['[if bitten]a[/if]', 'Unknown flag "bitten"'],
  ['[if nerve]a[/if]', '"nerve" is a number'],
  ['[if flare]a[/if]', '"flare" is an item'],
  ['[if gender=man]a[/if]', 'Unknown gender'],
  ['[if drawn_to nerve]a[/if]', 'needs a relationship'],
  ['[if chose go]a[/if]', 'No choice "go" leads straight to "start"'],
  ['[if nerve>3]a[/if]', 'found ">"'],
  ['[if nerve>=101 or has flare]a[/if]', 'range of nerve, 0 to 100'],
  ['[if nerve>=50 and nerve<=40]a[/if]', 'can never show'],
  ['[if has flare][if not has flare]a[/if][/if]', 'can never show'],
  ['[if nerve>=20]a[else if nerve>=50]b[/if]', 'can never show'],
  ['[if has flare]a', 'never closed'],
  ['a[/if]', 'has no [if]'],
  ['[if has flare]a[else]b[else]c[/if]', 'follows an [else]'],
  ['[if has flare]a[elif nerve>=3]b[/if]', 'is not a tag'],
  ['{name', 'Readers would see this "{"'],
  ['Words. // later', 'Give a comment its own line'],
  ['{nmae}', 'Unknown token'],
  ['*open', 'italic is not closed'],
  ['[if has flare]*a[/if] b', 'italic is not closed'],
  ['**bold**', 'There is no bold'],
  ['2 * 3 * 4', 'for an asterisk'],
  ['{they} is here', '"{they} is"'],
  ['{They} never walks', '"{They} never walks"'],
  ["{they}'s here", '"{they}’s"'],
  ["{they} *doesn't*", '"{they} doesn’t"'],
  ["{they}'re here", '"{they}’re"'],
  ['{they} know', '"{they} know"'],
  ['Where is {they}?', '"Where is {they}"'],
  ['[if gender=male]a[else]{they} is[/if]', '"{they} is"'],
  ['{they} {are|is}', 'Write {is|are}'],
  ['{their}s', 'hiss'],
  ['- eggs: two', 'not quite a choice'],
  ['- Run. -> end', 'not quite a choice'],
  ['flag late: Too late.', 'above the first scene'],
  ['Caf\uFFFD', 'not UTF-8'],
])('faults the prose %s', (prose, words) => {
  const faults = listFaults(onePage(prose)).filter((fault) => fault.startsWith('a.txt:2: '))
  expect(faults).toEqual([expect.stringContaining(words)])
})

it.each([
  '[if not gender=nonbinary]{they} is[else]{they} are[/if]',
  "[if gender=male or gender=female][if has flare]{they}'s lit[/if][/if]",
  "{They} always {walks|walk}, {they}{'s|'re} sure {they} walked and {they}'d know.",
  'Did {they} have it? {Does|Do} {they} know? The thing is {they} left.',
  '{they} [if gender=nonbinary]are[else]is[/if]',
])('accepts %s', (prose) => {
  expect(listFaults(onePage(`Text. ${prose}`))).toEqual([])
})

it.each([
  ['- a: A. -> edn', 3, 'There is no scene "edn"'],
  ['- a: A. -> end\n  if: cash>=5 and cash<=4', 3, 'can never be offered'],
  ['- a: A. -> end\n- else b -> end', 4, 'can never be offered'],
  ['- else b -> end', 3, 'no choice above it'],
  ['- a: A. -> end\n  if: has flare\n  locked: No.\n- else b -> end', 3, 'Remove its "locked:"'],
  ['- a: A. -> end\n  locked: No.', 3, 'is never locked'],
  ['- a: A. -> end\n  do: cash -4', 3, 'Add "cash>=4"'],
  ['- a: A. -> end\n  if: cash>=4\n  do: cash -3, cash -3', 3, 'Add "cash>=6"'],
  ['- a: A. -> end\n  if: has flare or nerve>=9\n  do: lose flare', 3, 'Add "has flare"'],
  ['- a: A. -> end\n  do: set nerve', 4, '"nerve" is a number'],
  ['- a: A. -> end\n  do: gain rope', 4, 'Unknown item'],
  ['- a: A. -> end\n  do: nerve = 200', 4, 'cannot be 200'],
  ['- a: A. -> end\n  do: nerve 5', 4, 'Cannot read "nerve 5"'],
  ['- a: A. -> end\n  do: nerve +1\n  do: food +1', 5, 'given twice'],
  ['- a: A. -> end\n  when: has flare', 4, 'means nothing here'],
  ['- a: A. -> end\nif: has flare', 4, 'Indent this line'],
  ['- a: A. -> end\nMore prose.', 4, 'cannot follow the choices'],
])('faults the choice %j', (choices, line, words) => {
  expectFault(onePage('Text.', choices), line, words)
})

it.each([
  '- a: A. -> end\n  do: cash = 0',
  '- a: A. -> end\n  do: cash +5, cash -4',
  '- a: A. -> end\n  if: cash<=3\n- else b -> end\n  do: cash -4',
])('accepts the spending in %j', (choices) => {
  expect(listFaults(onePage('Text.', choices))).toEqual([])
})

it.each([
  ['Stray words.', 1, 'in no scene'],
  ['flag Bad: x', 1, 'cannot be a name'],
  ['condition odd: not odd', 1, 'depends on itself'],
  ['condition odd: has flare and not has flare', 1, 'contradicts itself'],
  ['attribute wits: Wits\n  initial: 200', 1, 'in its range'],
  ['resource jar: Jar\n  range: lots', 2, 'Cannot read "lots"'],
  ['item cup: *cup*', 1, 'Markup does not work here'],
])('faults the declaration %j', (head, line, words) => {
  expectFault(`${head}\n${onePage('Text.')}`, line, words)
})

describe('the shape of the book', () => {
  it('has no scene that nothing leads to', () => {
    expectFault(
      `## lost\nText.\n- again: Again. -> lost\n- on: On. -> end\n${onePage('Text.')}`,
      1,
      'leads to "lost"'
    )
  })

  it('has no loop without a way out', () => {
    const loop = '## a\nText.\n- on: On. -> b\n## b\nText.\n- on: On. -> a\n'
    expectFault(loop + onePage('Text.', '- in: In. -> a'), 1, 'no way out: a -> b -> a')
  })

  it('has no scene that could offer nothing', () => {
    expectFault('## start\nText.', 1, 'no choice')
    expectFault(
      '## start\nText.\n- a: A. -> end\n  if: nerve>=50\n## end\nText.\nending: End',
      1,
      'no choice'
    )
  })

  it('enters a chapter only at its first scene', () => {
    expectFault(
      onePage('Text.', '- a: A. -> two-b\n- b: B. -> two-a'),
      3,
      'Link to its first scene',
      {
        'two/all.txt':
          'chapter two: Two\n  number: 2\n  first: two-a\n## two-a\nText.\n- on: On. -> two-b\n## two-b\nText.\nending: End',
      }
    )
  })

  it('has no empty chapter', () => {
    const faults = listFaults(onePage('Text.'), {
      'two/chapter.txt': 'chapter two: Two\n  number: 2\n  first: two-a',
    })
    expect(faults).toEqual([expect.stringContaining('chapter.txt:1: The first scene, "two-a"')])
  })

  it('reads no flag that is never set', () => {
    expectFault(`flag fed: Fed.\n${onePage('Text.\n\nMore\n[if fed]a[/if]')}`, 6, 'never set')
  })

  it('rejects a condition on an item that no choice gains', () => {
    expectFault(`item rope: rope\n${onePage('Text. [if has rope]a[/if]')}`, 3, 'never gained')
  })

  it('reports a duplicate at both places', () => {
    const faults = listFaults(`flag fed: Fed.\n${onePage('Text.', '- go: Go. -> end')}`, {
      'b.txt': 'flag fed: Also.\n## end\nText.\nending: End',
    })
    expect(faults).toEqual([
      'a.txt:1: The name "fed" is also at b.txt:1. Rename one.',
      'a.txt:4: The choice id "go" is also at a.txt:5. Rename one.',
      'a.txt:5: The choice id "go" is also at a.txt:4. Rename one.',
      'a.txt:7: The scene id "end" is also at b.txt:2. Rename one.',
      'b.txt:1: The name "fed" is also at a.txt:1. Rename one.',
      'b.txt:2: The scene id "end" is also at a.txt:7. Rename one.',
    ])
  })
})
