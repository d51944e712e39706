import { browserFiles } from '../../../dev/browserFiles'
import { describeFilesContract } from '../../../test/saves/filesContract'
import { faultyFiles } from '../../../test/standIns/faultyFiles'
import { memoryFiles } from '../../../test/standIns/memoryFiles'

describeFilesContract('memory', memoryFiles)
describeFilesContract('faulty, with no fault planned', () => faultyFiles().files)
describeFilesContract('browser', () => {
  const items = new Map<string, string>()
  return browserFiles(() => ({
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  }))
})
