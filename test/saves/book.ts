import type { Playthrough } from '@modules/saves'
import { beginJourney, choose, type Scene, type Story } from '@modules/story'
import { choice, ending, flag, memoryStory, scene, stat } from '../stories/memoryStory'

export const ROOK = { name: 'Rook', gender: 'nonbinary', orientation: 'bi' } as const

const two = { chapterId: 'two' }
const food = (value: number) => ({ effects: [{ op: 'add', key: 'food', value } as const] })

/** camp ⟲ → alley → (chapter two) cellar ⟲ ⇄ stairs → dawn or dark */
export const SCENES = [
  scene(
    'camp',
    [
      choice('forage', 'camp', food(10)),
      choice('leave', 'alley', {
        effects: [
          { op: 'addItem', key: 'flare' },
          { op: 'flagOn', key: 'left_camp' },
        ],
      }),
      choice('strike', 'alley', {
        condition: { op: 'has', key: 'flare' },
        visibleWhenLocked: true,
        lockedReason: 'You have nothing that burns.',
      }),
    ],
    { paragraphs: ['The camp wakes.', 'Water boils.', 'Nobody speaks.'] }
  ),
  scene('alley', [choice('descend', 'cellar', food(-20))]),
  scene('cellar', [choice('wait', 'cellar', food(-5)), choice('climb', 'stairs', food(-10))], two),
  scene('stairs', [choice('back', 'cellar'), choice('open', 'dawn'), choice('stay', 'dark')], {
    ...two,
    paragraphs: ['Thirteen steps.', 'A door.', 'Light under it.'],
  }),
  ending('dawn', 'Dawn', two),
  ending('dark', 'Dark', two),
]

export const TO_CELLAR = ['leave', 'descend']
export const TO_STAIRS = [...TO_CELLAR, 'climb']
export const TO_DAWN = [...TO_STAIRS, 'open']

export function book(scenes: Scene[] = SCENES, rest: Partial<Story> = {}) {
  return memoryStory(scenes, {
    statDefs: [stat('food', { initial: 75 }), flag('left_camp')],
    items: [{ key: 'flare', label: 'railroad flare', weapon: true }],
    ...rest,
  })
}

export function playthroughAfter(choices: string[] = [], rest: Partial<Playthrough> = {}) {
  const story = book()
  const start: Playthrough = {
    ...beginJourney(story, ROOK),
    id: '7b0e7f0c-5d0a-4c53-9d3e-2f6a1c8b4e91',
    slot: 'm1',
    slotLabel: '',
    createdAt: '2026-10-30T20:00:00.000Z',
    savedAt: '2026-10-30T21:00:00.000Z',
  }
  return { ...choices.reduce((at, id) => choose(story, at, id), start), ...rest }
}

export const fileText = (data: unknown, format = 1) => JSON.stringify({ format, data })
