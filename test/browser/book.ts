// The novel keeps changing, so tests find their pages by playing its recorded routes.
import { createStores, type Playthrough, type Settings, type Slot } from '@modules/saves'
import { beginJourney, choose, plainText, viewPage, type Identity, type Page } from '@modules/story'
import { loadBook } from '../../scripts/story/cli'
import { readByEnding, replay, ROUTES_FILE } from '../../scripts/story/play/routes'
import { memoryFiles, type Disk } from '../standIns/memoryFiles'

const STORY_DIRECTORY = process.env.PREVIEW_STORY_DIRECTORY ?? 'story'
const book = loadBook(STORY_DIRECTORY)

export const story = book.repository
export const READER: Identity = { name: 'Rook', gender: 'nonbinary', orientation: 'bi' }

export interface Stop {
  save: Playthrough
  page: Page
  /** The position of the choice that the route takes, or -1 at the ending. */
  taken: number
}

function choicesTo(title: string) {
  for (const route of readByEnding(STORY_DIRECTORY, ROUTES_FILE).get(title) ?? []) {
    const { steps, last } = replay(book, READER, route)
    if (last.endingTitle === title) return steps.map(({ choice }) => choice.id)
  }
  throw new Error(`No recorded route reaches "${title}". Run "npm run story:routes".`)
}

/** Every page from the first to that ending. */
export function routeTo(title = 'Paid in Full'): Stop[] {
  const now = new Date().toISOString()
  const ids = choicesTo(title)
  const saves: Playthrough[] = [
    {
      ...beginJourney(story, READER),
      id: title,
      slot: 'auto',
      slotLabel: '',
      createdAt: now,
      savedAt: now,
    },
  ]
  for (const id of ids) saves.push(choose(story, saves.at(-1)!, id))
  return saves.map((save, at) => {
    const page = viewPage(story, save, true)
    return { save, page, taken: page.choices.findIndex(({ id }) => id === ids[at]) }
  })
}

export const textOf = ({ page }: Stop) => page.paragraphs.map(plainText)

/** The first of the stops that score highest. */
export function best(route: Stop[], score: (stop: Stop) => number) {
  return route.reduce((leader, stop) => (score(stop) > score(leader) ? stop : leader))
}

export const lockedCount = ({ page }: Stop) => page.choices.filter(({ enabled }) => !enabled).length

export interface Device {
  saves?: Partial<Record<Slot, Playthrough>>
  settings?: Partial<Settings>
  /** Files that the save code would never write. */
  files?: Record<string, string>
}

export async function diskOf({ saves = {}, settings, files = {} }: Device) {
  const disk: Disk = new Map(Object.entries(files))
  const stores = createStores(memoryFiles(disk))
  for (const [slot, save] of Object.entries(saves)) {
    await stores.saves.write(slot as Slot, save)
    if (save.endingTitle) await stores.endings.add([save.endingTitle])
  }
  if (settings) await stores.settings.update(settings)
  return disk
}
