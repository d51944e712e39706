import { parseArgs } from 'node:util'
import { writeBundle } from './bundle'
import { checkEndings } from './checks/endings'
import { loadBook, count, describeSize, refuseFaults, runCommand, SOURCE_OPTION } from './cli'
import { sizeOf } from './measure'
import { readByEnding, ROUTES_FILE } from './play/routes'

runCommand(() => {
  const { source, out } = parseArgs({
    options: { ...SOURCE_OPTION, out: { type: 'string', default: 'assets/story' } },
  }).values
  const book = loadBook(source)
  refuseFaults(source, checkEndings(book, readByEnding(source, ROUTES_FILE)))
  writeBundle(book, out)
  const size = describeSize(sizeOf(book, [...book.scenes.values()]))
  console.log(`Built ${size}, ${count(book.story.endingTitles.length, 'ending')} into ${out}.`)
})
