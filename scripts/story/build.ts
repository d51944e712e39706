import { parseArgs } from 'node:util'
import { writeBundle } from './bundle'
import { checkEndings } from './checks/endings'
import { loadBook, count, describeSize, runCommand, SOURCE_OPTION } from './cli'
import { sizeOf } from './measure'
import { readByEndingOrFault, ROUTES_FILE } from './play/routes'
import { BUILD_USAGE } from './usage'

runCommand(() => {
  const { source, out } = parseArgs({
    options: { ...SOURCE_OPTION, out: { type: 'string', default: 'assets/story' } },
  }).values
  const routes = readByEndingOrFault(source, ROUTES_FILE)
  const book = loadBook(source, (compiled) =>
    routes instanceof Map ? checkEndings(compiled, routes) : [routes]
  )
  writeBundle(book, out)
  const size = describeSize(sizeOf(book, [...book.scenes.values()]))
  console.log(`Built ${size}, ${count(book.story.endingTitles.length, 'ending')} into ${out}.`)
}, BUILD_USAGE)
