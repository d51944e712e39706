import { parseArgs } from 'node:util'
import { scenesWhere } from './book'
import {
  count,
  loadBook,
  refuseFaults,
  runCommand,
  SEED_OPTION,
  SOURCE_OPTION,
  wholeNumber,
} from './cli'
import { HINTS_FILE, readByEnding, ROUTES_FILE, writeRoutes } from './play/routes'
import { findRoutes } from './search/findRoutes'
import { ROUTES_USAGE } from './usage'

runCommand(() => {
  const { source, seed } = parseArgs({ options: { ...SOURCE_OPTION, ...SEED_OPTION } }).values
  const book = loadBook(source)
  const hints = readByEnding(source, HINTS_FILE)
  for (const title of hints.keys()) {
    if (!book.story.endingTitles.includes(title))
      console.log(`note: ${HINTS_FILE} names "${title}", which is not an ending in the book.`)
  }
  const { routes, faults } = findRoutes(book, {
    known: readByEnding(source, ROUTES_FILE),
    hints,
    seed: wholeNumber('seed', seed),
  })
  writeRoutes(source, routes)
  for (const [title, found] of routes) console.log(`${title}: ${count(found.length, 'route')}`)
  refuseFaults(source, faults)
  const sceneCount = scenesWhere(book, (scene) => scene.isEnding).length
  console.log('Every reader can reach every ending.')
  console.log(`Every ending scene has a route (${count(sceneCount, 'scene')}).`)
}, ROUTES_USAGE)
