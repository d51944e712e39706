import { readFileSync } from 'node:fs'
import { beginJourney, choose, isDrawnTo, knownStats, plainText, viewPage } from '@modules/story'
import {
  compileSource,
  DECLARATIONS,
  onePage,
  sourceStory,
} from '../../../test/stories/sourceStory'
import { bundleFiles } from '../bundle'
import { sizeOf } from '../measure'
import { READERS } from '../play/walk'

function read(prose: string, reader = READERS[0]) {
  const story = sourceStory(`condition brave: nerve>=30\n${onePage(prose)}`).repository
  return viewPage(story, beginJourney(story, reader), true).paragraphs.map(plainText).join('\n')
}

it.each([
  ['"[if brave]Yes[else]No[/if]," she says.', '“Yes,” she says.'],
  ['[if not brave]"Yes."[else]"No."[/if]', '“No.”'],
  ['[if brave]"Yes."[/if][if not brave]"No."[/if]', '“Yes.”'],
  ['[if not brave]He nods.[/if]"Hello."', '“Hello.”'],
  ['[if not brave]He nods.[else]"...no."[/if]', '“...no.”'],
  ['"Go[if brave] now[/if]" and "{name}"', '“Go now” and “Rook”'],
  ["{name}'s cup. {They}{'s|'re} here.", 'Rook’s cup. He’s here.'],
  ['"*Dad*" and *"Mom"* and the *Sun*\'s', '“Dad” and “Mom” and the Sun’s'],
  ["\"'Til '87, get 'em, nothin'.\"", '“’Til ’87, get ’em, nothin’.”'],
  [
    '"Wait—" he says. "Wait"—he turns—"no." "—and so."',
    '“Wait—” he says. “Wait”—he turns—“no.” “—and so.”',
  ],
  ["\"'Empty,' he said, 'since 1987.'\"", '“‘Empty,’ he said, ‘since 1987.’”'],
  ['"$96" for a 6\\" nail', '“$96” for a 6" nail'],
])('curls %s', (prose, shown) => {
  expect(read(prose)).toBe(shown)
})

it.each([
  '- and then nothing.',
  '-5 degrees.',
  '#4 is the bus.',
  '$96 a year.',
  'He was hear [sic].',
  'Note: none.',
])('keeps %s as prose', (prose) => {
  expect(read(`Before.\n\n${prose}\n\nAfter.`)).toBe(`Before.\n${prose}\nAfter.`)
})

it('keeps escaped markup as prose', () => {
  expect(read('\\- eggs: two \\* \\{x\\} \\[if\\] a -\\> b')).toBe('- eggs: two * {x} [if] a -> b')
})

it('joins wrapped lines, drops comments and lets a block span paragraphs', () => {
  expect(read('One\n// note\ntwo.\n\n[if brave]\nThree.\n\nFour.\n[/if]\n\nFive.')).toBe(
    'One two.\nThree.\nFour.\nFive.'
  )
})

it.each(READERS)('expands shorthands for a $orientation $gender reader', (reader) => {
  expect(read('{eats|eat} [if drawn_to deuce]yes[else]no[/if]', reader)).toBe(
    `${reader.gender === 'nonbinary' ? 'eat' : 'eats'} ${isDrawnTo(reader, 'male') ? 'yes' : 'no'}`
  )
})

describe('an else chain', () => {
  const book = sourceStory(`## start
One [if has flare]two[else]three[/if] *four*.
- strong: Shove it. -> end
  if: nerve>=50
- else fair -> end
  if: nerve>=20
- else weak: Lean. -> end
  do: gain flare
## end
{name} {is not|are not}.
ending: End`)

  it.each([
    [60, 'strong', 'Shove it.'],
    [20, 'fair', 'Shove it.'],
    [19, 'weak', 'Lean.'],
  ])('offers one option at nerve %i', (nerve, id, text) => {
    const journey = { ...beginJourney(book.repository, READERS[0]), stats: { nerve } }
    expect(viewPage(book.repository, journey, true).choices).toMatchObject([
      { id, text: [{ text }] },
    ])
    expect(choose(book.repository, journey, id).history).toEqual([id])
  })

  it('is no decision, and its borrowed text counts once', () => {
    expect(sizeOf(book, [...book.scenes.values()])).toEqual({ words: 10, scenes: 2, decisions: 0 })
  })
})

describe('the compiled story', () => {
  const source = `${onePage('"One\ntwo."\n\nThree.', '- pay: Pay. -> end\n  if: cash>=1\n  do: cash -1')}\n`

  it.each([
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte-order mark', (text) => `\uFEFF${text.trimStart()}`],
    ['trailing spaces', (text) => text.replaceAll('\n', ' \t\n')],
    ['tabs', (text) => text.replaceAll('  ', '\t')],
    ['no last newline', (text) => text.trimEnd()],
  ])('is the same with %s', (_name, save) => {
    const saved = sourceStory(save(source), { 'chapter.txt': save(DECLARATIONS) })
    expect(bundleFiles(saved)).toEqual(bundleFiles(sourceStory(source)))
  })

  it('takes its version from its content', () => {
    const versionOf = (text: string) => sourceStory(text).story.version
    expect(versionOf(`// A comment.\n${source}`)).toBe(versionOf(source))
    expect(versionOf(source.replace('Three', 'Four'))).not.toBe(versionOf(source))
  })
})

it.each([
  [0, 'Keeps the pot.'],
  [50, 'Keeps a bowl for Rook.'],
])('renders a conditional reminder when the stat is %i', (value, expectedReminder) => {
  const { repository } = sourceStory(`relationship verna: Verna
  reminder: Keeps [if verna>=50]a bowl for {name}[else]the pot[/if].
${onePage('Text.')}`)
  const journey = beginJourney(repository, { ...READERS[0], name: 'Rook' })

  const stats = knownStats(repository, { ...journey, stats: { verna: value } })

  expect(stats.find(({ key }) => key === 'verna')?.reminder).toBe(expectedReminder)
})

it("compiles the writing guide's examples as one book", () => {
  const guide = readFileSync('docs/writing.md', 'utf8')
  const examples = Array.from(guide.matchAll(/```story\r?\n(.*?)```/gs), ([, example]) => example)
  const [scenes, chain, prose, declarations, ...untested] = examples
  const { faults } = compileSource(scenes, {
    'chapter.txt': declarations,
    'rest.txt': `attribute muscle: Muscle
attribute health: Health
item crowbar: crowbar
flag job_cook: You cooked.
## notice-water
A door.
${chain}
## door-gives
${prose}
- on: On. -> rope
  do: set job_cook, gain flare, gain crowbar
## door-holds
It holds.
ending: Exposure`,
  })
  expect(faults).toEqual([])
  expect(untested).toEqual([])
})
