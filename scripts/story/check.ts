import path from 'node:path'
import { parseArgs } from 'node:util'
import {
  CommandError,
  count,
  describeFaults,
  describeSize,
  refuseFaults,
  runCommand,
  SOURCE_OPTION,
} from './cli'
import { spread } from './collections'
import { compileBook } from './compile'
import { sampleWays, sizeOf } from './measure'
import { readSourceFiles } from './source/files'
import { CHECK_USAGE } from './usage'

runCommand(() => {
  const { values, positionals } = parseArgs({ options: SOURCE_OPTION, allowPositionals: true })
  const { source } = values
  const files = readSourceFiles(source)

  function filesUnder(given: string): string[] {
    const found = files
      .map((file) => file.path)
      .filter((file) => !path.relative(given, path.join(source, file)).startsWith('..'))
    if (found.length === 0) throw new CommandError(`"${given}" holds no .txt file of ${source}.`)
    return found
  }

  const wanted = new Set((positionals.length > 0 ? positionals : [source]).flatMap(filesUnder))
  // Of two scenes with one id the later is kept, and it should be the one being checked.
  files.sort((a, b) => Number(wanted.has(a.path)) - Number(wanted.has(b.path)))
  const { book, faults } = compileBook(files)
  const found = faults.filter(({ file }) => wanted.has(file))
  const scenes = [...book.scenes.values()].filter(({ place }) => wanted.has(place.file))

  console.log(`${describeSize(sizeOf(book, scenes))} in ${count(wanted.size, 'file')}.`)
  for (const [entry, words] of sampleWays(book, scenes)) {
    const { least, median, most } = spread(words)
    console.log(
      `One way from ${entry}: shortest ${least}, typical ${median}, longest ${most} words.`
    )
  }
  const notes = found.filter((fault) => fault.looseEnd)
  for (const note of describeFaults(source, notes)) console.log(`note: ${note}`)
  refuseFaults(
    source,
    found.filter((fault) => !fault.looseEnd)
  )
  console.log('No faults.')
}, CHECK_USAGE)
