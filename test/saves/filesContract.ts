import { createStores, type Files } from '@modules/saves'
import { playthroughAfter } from './book'

/** What the save code relies on. `open` gives an empty folder. */
export function describeFilesContract(name: string, open: () => Files) {
  describe(`the files contract: ${name}`, () => {
    let files: Files
    beforeEach(() => {
      files = open()
    })

    it('reads back what was written, in any script', async () => {
      expect(await files.exists('a.json')).toBe(false)
      await files.write('a.json', 'O’Brien 小明 अनु 𠮷\n')
      expect(await files.exists('a.json')).toBe(true)
      expect(await files.read('a.json')).toBe('O’Brien 小明 अनु 𠮷\n')
    })

    it('replaces the whole of a longer file, and keeps an empty one', async () => {
      await files.write('a.json', 'a long text')
      await files.write('a.json', '')
      expect(await files.exists('a.json')).toBe(true)
      expect(await files.read('a.json')).toBe('')
    })

    it('moves a file to a free name', async () => {
      await files.write('a.tmp', 'text')
      await files.move('a.tmp', 'a.new')
      expect(await files.exists('a.tmp')).toBe(false)
      expect(await files.read('a.new')).toBe('text')
    })

    it('refuses to move onto a file, and changes neither', async () => {
      await files.write('a.new', 'new')
      await files.write('a.json', 'old')
      await expect(files.move('a.new', 'a.json')).rejects.toThrow()
      expect([await files.read('a.new'), await files.read('a.json')]).toEqual(['new', 'old'])
    })

    it('deletes a file, then rejects reading, moving or deleting it', async () => {
      await files.write('a.json', 'text')
      await files.delete('a.json')
      await expect(files.read('a.json')).rejects.toThrow()
      await expect(files.move('a.json', 'b.json')).rejects.toThrow()
      await expect(files.delete('a.json')).rejects.toThrow()
      expect([await files.exists('a.json'), await files.exists('b.json')]).toEqual([false, false])
    })

    it('carries a save through a write, an overwrite and a delete', async () => {
      const later = playthroughAfter(['leave'])
      await createStores(files).saves.write('m1', playthroughAfter())
      await createStores(files).saves.write('m1', later)
      expect(await createStores(files).saves.read('m1')).toEqual({ state: 'ok', value: later })
      await createStores(files).saves.delete('m1')
      expect(await createStores(files).saves.read('m1')).toEqual({ state: 'empty' })
    })
  })
}
