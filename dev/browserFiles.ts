import type { Files } from '@modules/saves'

/** The autosave, for one, is kept under `ground-rent/auto.json`. */
export const storageKey = (name: string): string => `ground-rent/${name}`

/** Files kept in localStorage, refusing what a phone refuses, so that the same save code runs. */
export function browserFiles(
  // A browser that blocks storage throws on the first touch, which must fail a call, not the app.
  storage: () => Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> = () => localStorage
): Files {
  const find = (name: string): string | null => storage().getItem(storageKey(name))

  function textOf(name: string): string {
    const text = find(name)
    if (text === null) throw new Error(`${name} does not exist.`)
    return text
  }

  return {
    exists: async (name) => find(name) !== null,
    read: async (name) => textOf(name),
    write: async (name, text) => storage().setItem(storageKey(name), text),
    async move(from, to) {
      if (find(to) !== null) throw new Error(`${to} already exists.`)
      storage().setItem(storageKey(to), textOf(from))
      storage().removeItem(storageKey(from))
    },
    async delete(name) {
      textOf(name)
      storage().removeItem(storageKey(name))
    },
  }
}
