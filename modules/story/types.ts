export type Gender = 'male' | 'female' | 'nonbinary'
export type Orientation = 'gay' | 'straight' | 'bi'

export type Condition =
  | { op: 'gte' | 'lte'; key: string; value: number }
  | { op: 'eq'; key: string; value: number | string }
  | { op: 'flag' | 'has' | 'chose'; key: string }
  | { op: 'not' | 'and' | 'or'; children: Condition[] }

export type Effect =
  | { op: 'add' | 'set'; key: string; value: number }
  | { op: 'flagOn' | 'flagOff' | 'addItem' | 'removeItem'; key: string }

export interface Choice {
  /** Unique within its scene. */
  id: string
  text: string
  condition?: Condition
  visibleWhenLocked: boolean
  lockedReason?: string
  effects: Effect[]
  targetSceneId: string
}

export interface Scene {
  id: string
  chapterId: string
  paragraphs: string[]
  choices: Choice[]
  isEnding: boolean
  endingTitle?: string
}

export interface Chapter {
  id: string
  /** The number the reader sees. Alternative chapters share one. */
  order: number
  title: string
  firstSceneId: string
  /** "The story so far", in paragraph markup. */
  recap?: string
}

export type StatKind = 'attribute' | 'resource' | 'relationship' | 'faction' | 'flag'

export interface StatDef {
  key: string
  kind: StatKind
  min: number
  max: number
  initial: number | boolean
  label: string
  /** Shown as dollars. */
  money?: boolean
  /** One line of markup that describes an ally or faction. `knownStats` renders it. */
  reminder?: string
  /** An ally or faction stays out of sight until this holds. */
  met?: Condition
}

export interface ItemDef {
  key: string
  label: string
  weapon: boolean
}

export interface Story {
  id: string
  version: string
  firstSceneId: string
  chapters: Chapter[]
  statDefs: StatDef[]
  items: ItemDef[]
  endingTitles: string[]
}

export interface Identity {
  name: string
  gender: Gender
  orientation: Orientation
}

/** Everything that a choice can change. */
export interface Progress {
  sceneId: string
  chapterId: string
  /** Holds every number, and only the flags that are on. */
  stats: Record<string, number | boolean>
  inventory: string[]
  /** The ids of the last 500 choices, oldest first. */
  history: string[]
}

/** A reader's way through the story: all that the rules read and return. */
export interface Journey extends Identity, Progress {
  status: 'active' | 'ended'
  endingTitle?: string
  storyVersion: string
  chapterStart: Progress
  /** The choices made since `chapterStart`. Null from a story update until the next chapter. */
  chapterChoices: string[] | null
}
