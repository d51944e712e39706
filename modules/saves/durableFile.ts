import type { Files } from './files'
import { parseJson } from './json'

export interface DurableFile {
  /** Null if there is no file. */
  read(): Promise<string | null>
  write(json: string): Promise<void>
  delete(): Promise<void>
}

/**
 * A JSON file that holds the whole old text or the whole new one, wherever the app is stopped.
 * A phone cannot move one file over another in a single step, so a write is committed by moving
 * it to a free name, `.new`, which outranks `.json`. Calls must not overlap.
 */
export function durableFile(files: Files, name: string): DurableFile {
  const draft = `${name}.tmp`
  const committed = `${name}.new`
  const settled = `${name}.json`

  async function remove(file: string): Promise<void> {
    if (await files.exists(file)) await files.delete(file)
  }

  async function hasCommit(): Promise<boolean> {
    if (!(await files.exists(committed))) return false
    // When Android cannot rename, it copies and then deletes, and the copy can be cut short.
    return !(await files.exists(draft)) || parseJson(await files.read(committed)) !== undefined
  }

  async function settle(): Promise<void> {
    await remove(settled)
    await files.move(committed, settled)
  }

  return {
    async read() {
      if (await hasCommit()) return files.read(committed)
      return (await files.exists(settled)) ? files.read(settled) : null
    },

    async write(json) {
      if (await hasCommit()) await settle()
      else await remove(committed)
      await files.write(draft, json)
      await files.move(draft, committed)
      // The text is safe from here on. If settling fails, the next write finishes it.
      await settle().catch(() => undefined)
    },

    async delete() {
      if (!(await hasCommit())) await remove(committed)
      // The newest copy goes last, so that an older one never takes its place.
      for (const file of [draft, settled, committed]) await remove(file)
    },
  }
}
