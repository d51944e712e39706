import { parseArgs } from 'node:util'
import { writeBundle } from './bundle'
import {
  compileWithoutDrafts,
  count,
  describeSize,
  refuseFaults,
  runCommand,
  SOURCE_OPTION,
} from './cli'
import { sizeOf } from './measure'

runCommand(() => {
  const { source, out } = parseArgs({
    options: { ...SOURCE_OPTION, out: { type: 'string', default: 'assets/story' } },
  }).values
  const { book, faults } = compileWithoutDrafts(source)
  refuseFaults(source, faults)
  writeBundle(book, out)
  const size = describeSize(sizeOf(book, [...book.scenes.values()]))
  console.log(`Built ${size}, ${count(book.story.endingTitles.length, 'ending')} into ${out}.`)
})
