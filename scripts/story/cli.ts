import path from 'node:path'
import { parseArgs } from 'node:util'
import type { Book, Fault, Place } from './book'
import { compileBook } from './compile'
import type { Size } from './measure'
import { isDraft, readSourceFiles } from './source/files'

export const SOURCE_OPTION = { source: { type: 'string', default: 'story' } } as const
export const SEED_OPTION = { seed: { type: 'string', default: '1' } } as const

/** Something for the writer to mend, shown without a stack trace. */
export class CommandError extends Error {}

function isHelpRequested(): boolean {
  const options = { help: { type: 'boolean', short: 'h' } } as const
  return parseArgs({ options, strict: false }).values.help === true
}

/** With `--help` or `-h`, prints `usage` and does not run `command`. */
export function runCommand(command: () => void, usage?: string): void {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', () => process.exit())
  try {
    if (usage && isHelpRequested()) console.log(usage)
    else command()
  } catch (error) {
    // Node gives a code to bad arguments and to files that it cannot read.
    if (!(error instanceof CommandError || (error instanceof Error && 'code' in error))) throw error
    console.error(error.message)
    process.exitCode = 1
  }
}

export function count(amount: number, noun: string): string {
  return `${amount.toLocaleString('en-US')} ${noun}${amount === 1 ? '' : 's'}`
}

export function describeSize({ words, scenes, decisions }: Size): string {
  return `${count(words, 'word')}, ${count(scenes, 'scene')}, ${count(decisions, 'decision')}`
}

function describePlace(source: string, { file, line }: Place): string {
  return path.join(source, file) + (line > 0 ? `:${line}` : '')
}

export function describeFaults(source: string, faults: Fault[]): string[] {
  const sorted = [...faults].sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line)
  return [...new Set(sorted.map((fault) => `${describePlace(source, fault)}: ${fault.message}`))]
}

export function refuseFaults(source: string, faults: Fault[]): void {
  const lines = describeFaults(source, faults)
  if (lines.length > 0)
    throw new CommandError([...lines, `${count(lines.length, 'fault')}.`].join('\n'))
}

/** The book without its drafts. Refuses one that has faults, with any that `checkMore` finds. */
export function loadBook(source: string, checkMore?: (book: Book) => Fault[]): Book {
  const { book, faults } = compileBook(readSourceFiles(source).filter((file) => !isDraft(file)))
  refuseFaults(source, [...faults, ...(checkMore?.(book) ?? [])])
  return book
}

export function wholeNumber(option: string, text: string, least = 0, most = 2 ** 31 - 1): number {
  const value = Number(text)
  if (/^\d+$/.test(text) && value >= least && value <= most) return value
  throw new CommandError(
    `--${option} takes a whole number from ${least} to ${most}, not "${text}".`
  )
}

export function oneOf<T extends string>(option: string, text: string, allowed: readonly T[]): T {
  const plain = (name: string): string => name.trim().toLowerCase().replaceAll('’', "'")
  const found = allowed.find((name) => plain(name) === plain(text))
  if (found) return found
  throw new CommandError(`--${option} cannot be "${text}". Use one of: ${allowed.join(', ')}.`)
}
