import { createStores, DEFAULT_SETTINGS } from '..'
import { playthroughAfter } from '../../../test/saves/book'
import { faultyFiles } from '../../../test/standIns/faultyFiles'
import { memoryFiles, type Disk } from '../../../test/standIns/memoryFiles'
import { parseJson } from '../json'
import type { Stores } from '../services'

interface Operation {
  run(stores: Stores): Promise<unknown>
  /** The value that it leaves, given the one before. Undefined is no file. */
  leaves(before: any): unknown
}

const saving = (playthrough: ReturnType<typeof playthroughAfter>): Operation => ({
  run: ({ saves }) => saves.write('m1', playthrough),
  leaves: () => playthrough,
})
const setting = (changes: object): Operation => ({
  run: ({ settings }) => settings.update(changes),
  leaves: (before = DEFAULT_SETTINGS) => ({ ...before, ...changes }),
})
const finding = (title: string): Operation => ({
  run: ({ endings }) => endings.add([title]),
  leaves: (before = []) => (before.includes(title) ? before : [...before, title]),
})
const report = { at: '2026-10-31T21:00:00.000Z', storyVersion: '1', message: 'Oh' }

const SUBJECTS: Record<string, [(stores: Stores) => Promise<any>, Record<string, Operation>]> = {
  'a slot': [
    ({ saves }) => saves.read('m1'),
    {
      save: saving(playthroughAfter()),
      overwrite: saving(playthroughAfter(['forage', 'leave'])),
      rename: saving(playthroughAfter([], { slotLabel: 'Before the bridge' })),
      delete: { run: ({ saves }) => saves.delete('m1'), leaves: () => undefined },
    },
  ],
  settings: [
    ({ settings }) => settings.read(),
    { font: setting({ font: 'sans' }), theme: setting({ theme: 'sepia' }) },
  ],
  'the endings found': [
    ({ endings }) => endings.read(),
    { dawn: finding('Dawn'), dark: finding('Dark') },
  ],
  'the crash queue': [
    ({ crashes }) => crashes.read(),
    {
      add: {
        run: ({ crashes }) => crashes.add(report),
        leaves: (before = []) => [...before, report].slice(-20),
      },
      clear: { run: ({ crashes }) => crashes.clear(), leaves: () => undefined },
    },
  ],
}

/** Runs an operation once for each way that each of its steps can fail, and with none failing. */
async function* everyInterruption(start: Disk, { run }: Operation) {
  for (const kind of ['quit', 'error'] as const) {
    for (const leaves of ['nothing', 'empty', 'half', 'all'] as const) {
      for (let after = 0, struck = true; struck; after++) {
        const disk = new Map(start)
        const { files, faults } = faultyFiles(disk)
        faults.plan({ after, kind, leaves })
        const succeeded = await run(createStores(files)).then(
          () => true,
          () => false
        )
        struck = faults.struck > 0
        yield { disk, succeeded, struck, how: `${kind} at ${faults.log[after]} leaving ${leaves}` }
      }
    }
  }
}

const describeValue = (value: unknown) =>
  JSON.stringify(value === undefined ? { state: 'empty' } : { state: 'ok', value }, sortedKeys)

function sortedKeys(_key: string, value: any) {
  const isRecord = value && typeof value === 'object' && !Array.isArray(value)
  return isRecord ? Object.fromEntries(Object.entries(value).sort(byName)) : value
}

const byName = ([a]: [string, unknown], [b]: [string, unknown]) => (a < b ? -1 : 1)

/** Which files exist, which are whole, and which hold the same text: all that the code can see. */
function layoutOf(disk: Disk) {
  const files = [...disk].sort(byName)
  const texts = files.map(([, text]) => text)
  const isWhole = (text: string) => parseJson(text) !== undefined
  return files
    .map(([name, text]) => `${name}:${isWhole(text) ? texts.indexOf(text) : 'torn'}`)
    .join()
}

// Whatever an interruption leaves is interrupted in turn, until no new layout of files appears.
// That covers a second quit during recovery, and a third.
it.each(Object.keys(SUBJECTS))(
  '%s: whole and old, or whole and new',
  async (subject) => {
    const [read, operations] = SUBJECTS[subject]
    const reopen = (disk: Disk) => read(createStores(memoryFiles(disk)))
    const layouts = new Map<string, Disk>([['', new Map()]])
    const wrong: string[] = []

    for (const [layout, start] of layouts) {
      const { value: before } = await reopen(start)
      for (const [name, operation] of Object.entries(operations)) {
        const [oldState, newState] = [before, operation.leaves(before)].map(describeValue)
        for await (const { disk, succeeded, struck, how } of everyInterruption(start, operation)) {
          const found = JSON.stringify(await reopen(disk), sortedKeys)
          const allowed = succeeded ? [newState] : struck ? [oldState, newState] : []
          if (!allowed.includes(found)) wrong.push(`[${layout}] ${name}, ${how}: ${found}`)
          else if (!layouts.has(layoutOf(disk))) layouts.set(layoutOf(disk), disk)
        }
      }
    }

    expect(wrong.slice(0, 3)).toEqual([])
    expect(layouts.size).toBeGreaterThanOrEqual(15)
  },
  60_000
)
