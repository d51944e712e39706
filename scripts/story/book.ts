import type {
  Chapter,
  Choice,
  Condition,
  Effect,
  Scene,
  Story,
  StoryRepository,
} from '@modules/story'
import type { Scope } from './compile/scope'

export interface Place {
  file: string
  line: number
}

export interface Fault extends Place {
  message: string
  /** A file not yet written could mend it, so `story:check` lists it as a note. */
  looseEnd?: boolean
}

/** One arm of an `[if]`. */
export interface Passage {
  place: Place
  /** With the arms above it and the blocks around it. */
  shownWhen: Condition
  /** Its tag and first few words. */
  excerpt: string
}

export interface BookText {
  paragraphs: string[]
  passages: Passage[]
  words: number
  /** When it renders nothing. Absent if it always renders something. */
  blankWhen?: Condition
}

export interface BookChoice {
  place: Place
  choice: Choice
  /** Its `if:`, without the rest of its chain. */
  own?: Condition
  /** The id of its chain's first choice. The reader sees one option for each chain. */
  option: string
  /** Absent where it borrows the text above. */
  text?: BookText
}

export interface BookScene {
  place: Place
  scene: Scene
  /** The scene as it is hashed and shipped. */
  json: string
  text: BookText
  choices: BookChoice[]
}

export interface BookChapter {
  place: Place
  chapter: Chapter
  recap?: BookText
}

/** A condition, wherever it was written. */
export interface Reading {
  place: Place
  condition: Condition
  sceneId?: string
}

/** The compiled story, with what the checks and the writer's tools need to know of its source. */
export interface Book {
  story: Story
  repository: StoryRepository
  chapters: BookChapter[]
  scenes: Map<string, BookScene>
  flagPlaces: Map<string, Place>
  scope: Scope
}

export function passagesOf({ text, choices }: BookScene): Passage[] {
  return [...text.passages, ...choices.flatMap((choice) => choice.text?.passages ?? [])]
}

export function scenesWhere({ scenes }: Book, test: (scene: Scene) => boolean): BookScene[] {
  return [...scenes.values()].filter(({ scene }) => test(scene))
}

/** The target scene ids of the choices in `sceneId`. Empty if the book has no such scene. */
export function getTargetIds({ scenes }: Book, sceneId: string): string[] {
  const choices = scenes.get(sceneId)?.scene.choices ?? []
  return choices.map((choice) => choice.targetSceneId)
}

/** The keys of all effects in `book` whose operation is `op`. */
export function findEffectKeys({ scenes }: Book, op: Effect['op']): Set<string> {
  const choices = [...scenes.values()].flatMap(({ scene }) => scene.choices)
  const effects = choices.flatMap((choice) => choice.effects)
  return new Set(effects.filter((effect) => effect.op === op).map(({ key }) => key))
}
