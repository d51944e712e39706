import { createStores, type Slot } from '@modules/saves'
import * as state from '@state/index'
import { storageAtom } from '@state/writes'
import { faultyFiles } from '../standIns/faultyFiles'
import { memoryFiles, type Disk } from '../standIns/memoryFiles'
import { testClock, testServices } from '../standIns/services'
import { book, ROOK } from './book'

/** What a fresh start would find in a slot: the playthrough, or why there is none. */
export async function onDisk(disk: Disk, slot: Slot) {
  const stored = await createStores(memoryFiles(new Map(disk))).saves.read(slot)
  return stored.state === 'ok' ? stored.value : stored.state
}

/** One run of the app with no screens, not yet launched. */
export function install(disk: Disk = new Map(), story = book(), clock = testClock()) {
  const { files, faults } = faultyFiles(disk)
  const services = testServices(story, files, clock)
  const store = state.createAppStore(services)
  const { get, set } = store
  const page = () => get(state.pageAtom)!

  /** Waits for background writes, without retrying any. */
  const idle = () => get(storageAtom).inTurn(async () => {})

  /** Runs an action, answering its questions in order and cancelling any further ones. */
  async function answering(answers: state.Answer[], action: any, ...args: unknown[]) {
    const questions: state.Question[] = []
    const stop = store.sub(state.questionAtom, () => {
      const question = get(state.questionAtom)
      if (!question) return
      const answer = answers[questions.push(question) - 1] ?? 'cancel'
      queueMicrotask(() => set(state.answerAtom, question, answer))
    })
    const outcome = (await set(action, ...args)) as state.Outcome<string>
    stop()
    await idle()
    return { ...outcome, questions, asked: questions.map(({ kind }) => kind) }
  }

  function tap(choiceId: string) {
    const { key } = page()
    set(state.selectChoiceAtom, key, choiceId)
    set(state.confirmChoiceAtom, key)
  }

  async function play(...choiceIds: string[]) {
    choiceIds.forEach(tap)
    await idle()
  }

  async function rows() {
    await set(state.refreshSavesAtom)
    return Object.fromEntries(get(state.saveListAtom).map((entry) => [entry.slot, entry.state]))
  }

  const shown = () => get(state.playthroughAtom)!
  return { disk, faults, services, clock, get, set, page, shown, idle, answering, tap, play, rows }
}

export type App = ReturnType<typeof install>

export async function launch(...args: Parameters<typeof install>) {
  const app = install(...args)
  await app.set(state.launchAtom)
  await app.idle()
  return app
}

/** A fresh install on which Rook has begun and made these choices. */
export async function reading(...choiceIds: string[]) {
  const app = await launch()
  await app.answering([], state.beginAtom, ROOK)
  await app.play(...choiceIds)
  return app
}
