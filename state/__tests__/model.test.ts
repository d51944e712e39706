import * as fc from 'fast-check'
import { MANUAL_SLOTS, SLOTS, type Playthrough } from '@modules/saves'
import * as state from '..'
import { playthroughAfter, ROOK } from '../../test/saves/book'
import { launch, onDisk, type App } from '../../test/saves/launch'
import { expectedStates, hasEnded } from '../../test/saves/model'
import type { Move, Replies, Save, Slots } from '../../test/saves/model'

const KINDS = ['begin', 'scroll', 'save', 'save', 'restart', 'load', 'delete', 'rename'] as const

const anyStep = fc.record({
  kind: fc.oneof(fc.constant('choose' as const), fc.constantFrom(...KINDS)),
  slot: fc.constantFrom(...SLOTS),
  number: fc.nat(5),
  replies: fc.record({
    unsaved: fc.constantFrom('keep', 'confirm', 'cancel'),
    pick: fc.constantFrom(...MANUAL_SLOTS),
    overwrite: fc.boolean(),
  }),
  trouble: fc.constantFrom('none', 'none', 'none', 'relaunch', 'diskFull', 'quit', 'error'),
  after: fc.oneof(fc.nat(8), fc.nat(40)),
  leaves: fc.constantFrom('nothing', 'empty', 'half', 'all'),
})

type Step = typeof anyStep extends fc.Arbitrary<infer T> ? T : never

/** Also checks that the scene, stats and snapshot are those that the choices lead to. */
function summary(playthrough: Playthrough): Save {
  const { name, history, slotLabel, paragraph = 0 } = playthrough
  const place = ({ sceneId, stats, inventory, chapterStart: start, status }: Playthrough) =>
    JSON.stringify([sceneId, stats, inventory, status, start.sceneId, start.stats, start.history])
  if (place(playthrough) !== place(playthroughAfter(history))) {
    throw new Error(`${history} does not lead to ${place(playthrough)}`)
  }
  return { name, path: history, label: slotLabel, paragraph }
}

async function stored({ disk }: App) {
  const slots: Slots = {}
  for (const slot of SLOTS) {
    const saved = await onDisk(disk, slot)
    if (typeof saved !== 'string') slots[slot] = summary(saved)
    else if (saved !== 'empty') throw new Error(`${slot} is ${saved}`)
  }
  return slots
}

/** The slots as the reader is shown them: the autosave can be ahead of its file. */
async function inHand(app: App): Promise<Slots> {
  await app.set(state.refreshSavesAtom)
  const rows = app.get(state.saveListAtom)
  return Object.fromEntries(
    rows.flatMap((row) => (row.state === 'ready' ? [[row.slot, summary(row.playthrough)]] : []))
  )
}

/** Turns a random step into a move that is open to the reader, opening Reader if it needs that. */
async function moveFor(app: App, { auto }: Slots, step: Step, count: number): Promise<Move> {
  const { kind, slot, number } = step
  if (kind === 'load' || kind === 'delete') return { kind, slot }
  if (kind === 'rename') return { kind, slot: step.replies.pick, label: `Label ${count}` }
  if (kind === 'begin' || !auto || (hasEnded(auto) && kind !== 'save')) {
    return { kind: 'begin', name: [...String(count)].map((digit) => 'abcdefghij'[+digit]).join('') }
  }
  if (app.shown()?.slot !== 'auto') await app.answering([], state.continueAtom)
  if (kind === 'scroll') return { kind, paragraph: number % app.page().paragraphs.length }
  if (kind !== 'choose') return { kind }
  const open = app.page().choices.filter(({ enabled }) => enabled)
  return { kind, id: open[number % open.length].id }
}

async function make(app: App, move: Move, { unsaved, pick, overwrite }: Replies) {
  const picking: state.Answer[] = [pick, overwrite ? 'confirm' : 'cancel']
  const answers = [unsaved, ...picking]
  switch (move.kind) {
    case 'begin':
      return app.answering(answers, state.beginAtom, { ...ROOK, name: move.name })
    case 'choose':
      return app.play(move.id)
    case 'scroll':
      app.set(state.markParagraphAtom, app.page().key, move.paragraph)
      return app.idle()
    case 'save':
      return app.answering(picking, state.saveToSlotAtom)
    case 'restart':
      return app.answering(answers, state.restartChapterAtom)
    case 'load':
      return app.answering(answers, state.loadAtom, move.slot)
    case 'delete':
      return app.answering(answers, state.deleteSaveAtom, move.slot)
    case 'rename':
      return app.answering([], state.renameSaveAtom, move.slot, move.label)
  }
}

it('holds what a simple model says through thousands of actions, quits and faults', async () => {
  const seen = { actions: 0, faults: 0, behind: 0, endings: 0 }

  async function run(steps: Step[]) {
    let app = await launch()
    let slots: Slots = {}
    let files: Slots = {}

    for (const [count, step] of steps.entries()) {
      const { trouble, after, leaves, replies } = step
      const move = await moveFor(app, slots, step, count)
      const states = expectedStates(slots, move, replies)

      Object.assign(app.faults, { diskFull: trouble === 'diskFull', struck: 0 })
      if (trouble === 'quit' || trouble === 'error')
        app.faults.plan({ kind: trouble, after, leaves })
      const outcome = await make(app, move, replies)
      const troubled = app.faults.diskFull || app.faults.struck > 0
      app.faults.diskFull = false
      app.faults.plan()

      // A slot that could not be read counts as holding neither the progress nor a label.
      const wary = expectedStates(slots, move, replies, { trustSlots: false })
      const goals = [states.at(-1)!, wary.at(-1)!]
      const allowed = troubled ? [...states, ...wary] : [goals[0]]
      const oldAutosave = files.auto
      files = await stored(app)
      if (outcome && outcome.done && ['save', 'rename'].includes(move.kind)) {
        expect(goals.map((goal) => goal[replies.pick])).toContainEqual(files[replies.pick])
      }

      // The autosave's file may lag only while the reader is being told so.
      const behind = app.get(state.failedWritesAtom).includes('autosave')
      const lagging = behind ? allowed.map((one) => ({ ...one, auto: oldAutosave })) : []
      expect([...allowed, ...lagging]).toContainEqual(files)

      const relaunches = trouble === 'quit' || trouble === 'relaunch'
      if (relaunches) app = await launch(app.disk)
      slots = await inHand(app)
      expect(relaunches || !behind ? [files] : allowed).toContainEqual(slots)
      if (move.kind === 'choose' && !relaunches) expect(slots).toEqual(states.at(-1))

      seen.actions++
      seen.faults += Number(troubled)
      seen.behind += Number(behind)
      seen.endings += Number(move.kind === 'choose' && hasEnded(states.at(-1)!.auto!))
    }
  }

  const anyReading = fc.array(anyStep, { maxLength: 200, size: 'max' })
  await fc.assert(fc.asyncProperty(fc.noBias(anyReading), run), { seed: 1031, numRuns: 30 })

  expect(seen.actions).toBeGreaterThan(2500)
  expect(seen.faults).toBeGreaterThan(500)
  expect(seen.behind).toBeGreaterThan(150)
  expect(seen.endings).toBeGreaterThan(50)
}, 120_000)
