import { File, Paths } from 'expo-file-system'
import { describeFilesContract } from '../../../test/saves/filesContract'
import { deviceFiles } from '../files'

// This meets Expo's Jest mock, so it proves the wiring and nothing about a phone's storage.
describeFilesContract('expo-file-system', () => {
  Paths.document.list().forEach((file) => file.delete())
  return deviceFiles
})

it('keeps files in the document directory, which the system never clears', async () => {
  await deviceFiles.write('auto.json', 'text')
  expect(await new File(Paths.document, 'auto.json').text()).toBe('text')
})
