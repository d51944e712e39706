import { plainText, renderText, type Facts } from '..'

const facts: Facts = {
  name: 'Rook',
  gender: 'nonbinary',
  orientation: 'bi',
  stats: { nerve: 30, yard: -5, bitten: true },
  inventory: ['flare'],
  history: ['wait', 'run'],
}

const read = (markup: string, changed: Partial<Facts> = {}) =>
  renderText(markup, { ...facts, ...changed }).map(plainText)

it.each([
  ['male', 'Rook: he, him, his. He, Him, His.'],
  ['female', 'Rook: she, her, her. She, Her, Her.'],
  ['nonbinary', 'Rook: they, them, their. They, Them, Their.'],
] as const)('gives a %s reader their pronouns', (gender, text) => {
  expect(read('{name}: {they}, {them}, {their}. {They}, {Them}, {Their}.', { gender })).toEqual([
    text,
  ])
})

it.each([
  ['nerve>=30', 'nerve>=31'],
  ['yard<=-5', 'yard <= -6'],
  ['nerve=30', 'nerve=29'],
  ['bitten', 'constructor'],
  ['has flare', 'has rope'],
  ['chose run', 'chose wait'],
  ['gender=nonbinary', 'orientation=gay'],
  ['bitten or bitten and fed', '(bitten or bitten) and fed'],
  ['not (fed and fed)', 'not fed and fed'],
])('"%s" holds and "%s" does not', (yes, no) => {
  expect(read(`[if ${yes}]yes[/if][if ${no}]no[/if]`)).toEqual(['yes'])
})

it.each([
  ['[if fed]a[else if bitten][if fed]b[else]c[/if][else]d[/if]', ['c']],
  ['One. [if fed]Two.[/if] Three [if fed]more[/if].', ['One. Three.']],
  ['[if fed]Nothing.[/if] ', []],
  ['A [if bitten]b.\n\nC[/if] d.', ['A b.', 'C d.']],
  ['A [if fed]b.\n\nC[/if] d.', ['A d.']],
  ['A *.38* \\* \\[if\\]', ['A .38 * [if]']],
])('renders %j', (markup, paragraphs) => {
  expect(read(markup)).toEqual(paragraphs)
})

it('carries italics across tokens and blocks', () => {
  expect(renderText('Say *[if bitten]no[/if], {name}* now', facts)).toEqual([
    [
      { text: 'Say ', italic: false },
      { text: 'no, Rook ', italic: true },
      { text: 'now', italic: false },
    ],
  ])
})

it.each(['*Rook*', '{they}', '[if fed]x[/if]', '$&', "O'Brien"])(
  'keeps the name %s as text',
  (name) => {
    expect(renderText('Hi {name}.', { ...facts, name })).toEqual([
      [{ text: `Hi ${name}.`, italic: false }],
    ])
  }
)
