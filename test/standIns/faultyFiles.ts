import type { Files } from '@modules/saves'
import { memoryFiles, type Disk } from './memoryFiles'

export interface Fault {
  /** How many operations succeed first. */
  after: number
  /** After a quit nothing more reaches the disk. After an error the next operation works. */
  kind: 'quit' | 'error'
  /**
   * How much of its text a write, or a move, leaves at its destination. A move leaves some only
   * on Android, which copies the file when it cannot rename it.
   */
  leaves: 'nothing' | 'empty' | 'half' | 'all'
}

/** Memory files that can fail, fill up, stall or be cut off. */
export function faultyFiles(disk: Disk = new Map()) {
  const real = memoryFiles(disk)
  let planned: Fault | undefined
  let stalled: Promise<void> | undefined

  const faults = {
    /** Writes fail half way. */
    diskFull: false,
    /** The files that cannot be read. */
    unreadable: new Set<string>(),
    hasQuit: false,
    /** How many planned faults have happened. */
    struck: 0,
    /** Every operation tried, such as `write auto.tmp`. */
    log: [] as string[],
    plan(fault?: Fault) {
      planned = fault && { ...fault }
    },
    /** Holds every operation until the returned function is called. */
    stall() {
      let release!: () => void
      stalled = new Promise((resolve) => (release = resolve))
      return release
    },
  }

  async function attempt(operation: keyof Files, name: string, text?: () => string | undefined) {
    await stalled
    if (faults.hasQuit) throw new Error('The app has quit.')
    faults.log.push(`${operation} ${name}`)

    let leaves: Fault['leaves']
    if (planned && planned.after-- === 0) {
      faults.struck++
      faults.hasQuit = planned.kind === 'quit'
      leaves = planned.leaves
    } else if (operation === 'write' && faults.diskFull) leaves = 'half'
    else if (operation === 'read' && faults.unreadable.has(name)) leaves = 'nothing'
    else return

    const whole = text?.()
    if (whole !== undefined && leaves !== 'nothing') {
      disk.set(name, whole.slice(0, whole.length * { empty: 0, half: 0.5, all: 1 }[leaves]))
    }
    throw new Error(`Could not ${operation} ${name}.`)
  }

  const files: Files = {
    exists: (name) => attempt('exists', name).then(() => real.exists(name)),
    read: (name) => attempt('read', name).then(() => real.read(name)),
    write: (name, text) => attempt('write', name, () => text).then(() => real.write(name, text)),
    delete: (name) => attempt('delete', name).then(() => real.delete(name)),
    async move(from, to) {
      await attempt('move', to, () => (disk.has(to) ? undefined : disk.get(from)))
      await real.move(from, to)
    },
  }
  return { files, faults }
}
