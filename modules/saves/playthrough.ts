import * as v from 'valibot'
import { GENDERS, HISTORY_LIMIT, ORIENTATIONS, type Journey } from '@modules/story'
import { labelSchema, nameSchema } from './typedText'

export const MANUAL_SLOTS = ['m1', 'm2', 'm3', 'm4', 'm5'] as const
export const SLOTS = ['auto', ...MANUAL_SLOTS] as const

export type ManualSlot = (typeof MANUAL_SLOTS)[number]
export type Slot = (typeof SLOTS)[number]

export interface Playthrough extends Journey {
  id: string
  slot: Slot
  /** Empty until the reader renames the slot. */
  slotLabel: string
  createdAt: string
  savedAt: string
  /** The paragraph where the reader stopped, counted from 0. Absent at the top of a page. */
  paragraph?: number
  /** What the choice that led to this scene changed. Absent if it changed nothing. */
  changeLine?: string
}

const key = v.pipe(v.string(), v.nonEmpty())
const index = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text)))
)

// valibot's own record would accept an array, and silently drop a flag named `prototype`.
const statsSchema = v.custom<Journey['stats']>(
  (stats) =>
    typeof stats === 'object' &&
    stats !== null &&
    !Array.isArray(stats) &&
    Object.values(stats).every((value) => typeof value === 'boolean' || Number.isSafeInteger(value))
)

const progressSchema = v.object({
  sceneId: key,
  chapterId: key,
  stats: statsSchema,
  inventory: v.array(v.string()),
  history: v.pipe(v.array(v.string()), v.maxLength(HISTORY_LIMIT)),
})

export const playthroughSchema: v.GenericSchema<unknown, Playthrough> = v.pipe(
  v.object({
    id: key,
    slot: v.picklist(SLOTS),
    slotLabel: v.union([v.literal(''), labelSchema]),
    name: nameSchema,
    gender: v.picklist(GENDERS),
    orientation: v.picklist(ORIENTATIONS),
    ...progressSchema.entries,
    status: v.picklist(['active', 'ended']),
    endingTitle: v.optional(key),
    storyVersion: key,
    chapterStart: progressSchema,
    chapterChoices: v.nullable(v.array(v.string())),
    createdAt: timestamp,
    savedAt: timestamp,
    paragraph: v.fallback(v.optional(index), () => undefined),
    changeLine: v.fallback(v.optional(v.string()), () => undefined),
  }),
  v.check(({ status, endingTitle }) => (status === 'ended') === (endingTitle !== undefined))
)

/** Whether two saves are one playthrough at one point, whatever their slots, labels and times. */
export function isSameProgress(a: Playthrough, b: Playthrough): boolean {
  return (['id', 'sceneId', 'history', 'inventory', 'stats'] as const).every(
    (field) => JSON.stringify(a[field]) === JSON.stringify(b[field])
  )
}
