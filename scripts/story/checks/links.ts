import { posix } from 'node:path'
import { getTargetIds, type Book, type BookChoice, type BookScene, type Fault } from '../book'
import { flood, groupBy } from '../collections'
import { didYouMean } from '../compile/scope'
import { atomsOf } from '../logic'

export interface Link extends Pick<BookChoice, 'place' | 'choice'> {
  from: BookScene
}

type LinksInto = Map<string, Link[]>

export function linksInto({ scenes }: Book): LinksInto {
  const links = [...scenes.values()].flatMap((from) =>
    from.choices.map(({ place, choice }) => ({ place, choice, from }))
  )
  return groupBy(links, ({ choice }) => choice.targetSceneId)
}

/** `ids`, and every scene from which some chain of choices leads to one of them. */
export function scenesLeadingTo(links: LinksInto, ids: string[]): Set<string> {
  return flood(ids, (id) => links.get(id)?.map(({ from }) => from.scene.id) ?? [])
}

function checkFirstScenes({ chapters, scenes }: Book): Fault[] {
  return chapters
    .map(({ place, chapter }) => ({ place, id: chapter.id, first: chapter.firstSceneId }))
    .filter(({ id, first }) => first && scenes.get(first)?.scene.chapterId !== id)
    .map(({ place, first }) => ({
      ...place,
      message: `The first scene, "${first}", is not in this chapter. Write it, link in its draft, or start this file with "draft".`,
      looseEnd: !scenes.has(first),
    }))
}

function checkTarget({ scenes, repository }: Book, { from, choice, place }: Link): Fault[] {
  const id = choice.targetSceneId
  const target = scenes.get(id)?.scene
  if (!target) {
    const advice = `Write it, link in its draft or mend the id.${didYouMean(id, scenes.keys())}`
    return [{ ...place, message: `There is no scene "${id}". ${advice}`, looseEnd: true }]
  }
  const chapter = repository.getChapter(target.chapterId)
  if (!chapter || chapter.id === from.scene.chapterId || chapter.firstSceneId === id) return []
  const advice = `Link to its first scene, "${chapter.firstSceneId}".`
  return [{ ...place, message: `"${id}" is in the middle of chapter "${chapter.id}". ${advice}` }]
}

/** The head of each run of scenes that is cut off from the book's start. */
function findOrphans(book: Book, links: LinksInto): BookScene[] {
  const { story, scenes } = book
  const next = (id: string): string[] => getTargetIds(book, id)
  const reached = flood([story.firstSceneId], next)
  const all = [...scenes.values()]
  return [...all.filter(({ scene }) => !links.has(scene.id)), ...all].filter(({ scene }) => {
    const isOrphan = !reached.has(scene.id)
    flood([scene.id], next, reached)
    return isOrphan
  })
}

function checkChose(book: Book, links: LinksInto, orphans: BookScene[]): Fault[] {
  const entries = new Set([
    ...orphans.map(({ scene }) => scene.id),
    ...book.story.chapters.map((chapter) => chapter.firstSceneId),
  ])
  return book.scope.readings.flatMap(({ place, condition, sceneId }): Fault[] => {
    const asked = atomsOf(condition).filter(({ op }) => op === 'chose')
    if (asked.length === 0) return []
    if (!sceneId) return [{ ...place, message: '"chose" works only in a scene. Use a flag.' }]
    const ways = links.get(sceneId) ?? []
    const ids = new Set(ways.map(({ choice }) => choice.id))
    return asked
      .filter(({ key }) => !ids.has(key))
      .map(({ key }) => ({
        ...place,
        message: `No choice "${key}" leads straight to "${sceneId}". Use a flag, or a choice that does (${[...ids].join(', ') || 'none yet'}).`,
        looseEnd:
          entries.has(sceneId) ||
          ways.some((way) => posix.dirname(way.place.file) !== posix.dirname(place.file)),
      }))
  })
}

export function checkLinks(book: Book): Fault[] {
  const links = linksInto(book)
  const orphans = findOrphans(book, links)
  return [
    ...checkFirstScenes(book),
    ...[...links.values()].flat().flatMap((link) => checkTarget(book, link)),
    ...orphans.map(({ scene, place }) => ({
      ...place,
      message: `Nothing in the book leads to "${scene.id}". Link to it, or keep it in a draft.`,
      looseEnd: true,
    })),
    ...checkChose(book, links, orphans),
  ]
}
