import { File, Paths } from 'expo-file-system'
import type { Files } from '@modules/saves'

// Moving a File changes the path it points to, so each call makes its own.
const file = (name: string): File => new File(Paths.document, name)

/** The app's document directory. Each call is async so that a native throw becomes a rejection. */
export const deviceFiles: Files = {
  exists: async (name) => file(name).exists,
  read: async (name) => file(name).text(),
  write: async (name, text) => file(name).write(text),
  move: async (from, to) => file(from).move(file(to)),
  delete: async (name) => file(name).delete(),
}
