import type { Files } from '@modules/saves'

export type Disk = Map<string, string>

/**
 * Files in a map, refusing what expo-file-system's Swift and Kotlin refuse. To damage a slot:
 * `disk.set('m2.json', '{')`.
 */
export function memoryFiles(disk: Disk = new Map()): Files {
  function textOf(name: string) {
    const text = disk.get(name)
    if (text === undefined) throw new Error(`No such file: ${name}`)
    return text
  }

  return {
    exists: async (name) => disk.has(name),
    read: async (name) => textOf(name),
    write: async (name, text) => void disk.set(name, text),
    async move(from, to) {
      if (disk.has(to)) throw new Error(`Destination already exists: ${to}`)
      disk.set(to, textOf(from)).delete(from)
    },
    async delete(name) {
      if (!disk.delete(name)) throw new Error(`No such file: ${name}`)
    },
  }
}
