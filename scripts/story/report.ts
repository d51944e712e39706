import { parseArgs } from 'node:util'
import { loadBook, runCommand, SEED_OPTION, SOURCE_OPTION, wholeNumber } from './cli'
import { readByEnding, ROUTES_FILE } from './play/routes'
import { surveyBook } from './survey'
import { printReport } from './survey/print'
import { REPORT_USAGE } from './usage'

runCommand(() => {
  const { source, plays, seed } = parseArgs({
    options: { ...SOURCE_OPTION, ...SEED_OPTION, plays: { type: 'string', default: '2000' } },
  }).values
  const book = loadBook(source)
  const routes = readByEnding(source, ROUTES_FILE)
  const survey = surveyBook(
    book,
    routes,
    wholeNumber('plays', plays, 1, 20_000),
    wholeNumber('seed', seed)
  )
  console.log(printReport(source, book, survey))
}, REPORT_USAGE)
