import * as fc from 'fast-check'
import { GENDERS, ORIENTATIONS, type Condition, type Effect } from '@modules/story'
import { choice, ending, flag, memoryStory, scene, stat } from './memoryStory'

export const STAT_DEFS = [stat('food', { max: 4 }), stat('yard', { min: -2, max: 2 }), flag('fed')]

const number = { key: fc.constantFrom('food', 'yard'), value: fc.integer({ min: -5, max: 5 }) }

export const anyCondition = fc.letrec((tie) => ({
  condition: fc.oneof(
    { maxDepth: 3 },
    fc.record({ op: fc.constantFrom('gte', 'lte', 'eq'), ...number }),
    fc.constantFrom(
      { op: 'flag', key: 'fed' },
      { op: 'has', key: 'cup' },
      { op: 'chose', key: 'c0' },
      { op: 'chose', key: 'c1' },
      ...GENDERS.map((value) => ({ op: 'eq', key: 'gender', value }))
    ),
    fc.record({ op: fc.constant('not'), children: fc.tuple(tie('condition')) }),
    {
      weight: 3,
      arbitrary: fc.record({
        op: fc.constantFrom('and', 'or'),
        children: fc.array(tie('condition'), { minLength: 2, maxLength: 3 }),
      }),
    }
  ),
})).condition as fc.Arbitrary<Condition>

const anyEffect = fc.oneof(
  fc.record({ op: fc.constantFrom('add', 'set'), ...number }),
  fc.record({ op: fc.constantFrom('flagOn', 'flagOff'), key: fc.constant('fed') }),
  fc.record({ op: fc.constantFrom('addItem', 'removeItem'), key: fc.constant('cup') })
) as fc.Arbitrary<Effect>

/** Two chapters, each entered only at its first scene. */
const TARGETS = {
  a1: ['a1', 'a2'],
  a2: ['a1', 'a2', 'b1'],
  b1: ['b1', 'b2'],
  b2: ['b1', 'b2', 'end'],
}

const anyScene = (id: string, targets: string[]) =>
  fc
    .array(
      fc.record({
        targetSceneId: fc.constantFrom(...targets),
        condition: fc.option(anyCondition, { nil: undefined, freq: 2 }),
        visibleWhenLocked: fc.boolean(),
        effects: fc.array(anyEffect, { maxLength: 4 }),
      }),
      { minLength: 1, maxLength: 4 }
    )
    .map((choices) =>
      scene(
        id,
        choices.map((rest, index) => choice(`c${index}`, rest.targetSceneId, rest)),
        {
          chapterId: id[0],
          paragraphs: ['[if fed]{They} ate.[else if food>=2]Food.[/if] [if chose c0]First.[/if]'],
        }
      )
    )

export const anyStory = fc
  .tuple(...Object.entries(TARGETS).map(([id, targets]) => anyScene(id, targets)))
  .map((scenes) =>
    memoryStory([...scenes, ending('end', 'End', { chapterId: 'b' })], {
      statDefs: STAT_DEFS,
      items: [{ key: 'cup', label: 'cup', weapon: false }],
    })
  )

export const anyReader = fc.record({
  name: fc.constant('Rook'),
  gender: fc.constantFrom(...GENDERS),
  orientation: fc.constantFrom(...ORIENTATIONS),
})
