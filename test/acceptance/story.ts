import type { Scene, Story } from '@modules/story'
import { choice, ending, flag, memoryStory, scene, stat } from '../stories/memoryStory'

const two = { chapterId: 'two' }

export const SCENES = [
  scene(
    'camp',
    [
      choice('eat', 'street', {
        text: 'Eat.',
        effects: [
          { op: 'add', key: 'food', value: 10 },
          { op: 'addItem', key: 'flare' },
          { op: 'flagOn', key: 'fed' },
        ],
      }),
      choice('leave', 'street', { text: 'Leave.' }),
      choice('call', 'street', {
        text: 'Call the Yard.',
        condition: { op: 'gte', key: 'yard', value: 20 },
        visibleWhenLocked: true,
        lockedReason: 'They owe you nothing.',
      }),
    ],
    {
      paragraphs: [
        '{name} is up. {They} [if gender=nonbinary]eat[else]eats[/if] first, so feed {them}.',
        'It is *cold*.',
      ],
    }
  ),
  scene('street', [choice('walk', 'bridge', { text: 'Walk.' })]),
  scene(
    'bridge',
    [
      choice('cross', 'corner', {
        text: 'Cross.',
        effects: [
          { op: 'add', key: 'food', value: -30 },
          { op: 'add', key: 'nerve', value: 5 },
          { op: 'removeItem', key: 'flare' },
        ],
      }),
    ],
    two
  ),
  scene(
    'corner',
    [choice('wait', 'doorway', { text: 'Wait.' }), choice('board', 'bus', { text: 'Board.' })],
    two
  ),
  scene('doorway', [choice('return', 'corner', { text: 'Return.' })], two),
  ending('bus', 'Quitclaim', two),
  ending('frost', 'Exposure', two),
]

export function smallStory(scenes: Scene[] = SCENES, rest: Partial<Story> = {}) {
  const met = { op: 'flag', key: 'fed' } as const
  return memoryStory(scenes, {
    chapters: [
      {
        id: 'one',
        order: 1,
        title: 'Notice',
        firstSceneId: 'camp',
        recap: 'You [if fed]have eaten[else]are hungry[/if].',
      },
      { id: 'two', order: 2, title: 'Arrears', firstSceneId: 'bridge' },
    ].filter(({ id }) => scenes.some(({ chapterId }) => chapterId === id)),
    statDefs: [
      stat('nerve', { kind: 'attribute', initial: 30 }),
      stat('food', { initial: 95 }),
      stat('jar', { max: 1600, initial: 1200, money: true, met }),
      stat('verna', {
        kind: 'relationship',
        min: -100,
        initial: -15,
        reminder: 'Keeps the pot.',
        met,
      }),
      stat('yard', { kind: 'faction', min: -100, initial: 5 }),
      flag('fed'),
    ],
    items: [{ key: 'flare', label: 'railroad flare', weapon: true }],
    ...rest,
  })
}
