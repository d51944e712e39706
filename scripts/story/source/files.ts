import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

export interface SourceFile {
  /** From the story's folder, with forward slashes. */
  path: string
  text: string
}

export function readSourceFiles(folder: string): SourceFile[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /^[^.].*\.txt$/i.test(path.basename(name)))
    .map((name) => name.split(path.sep).join('/'))
    .sort()
    .map((name) => ({ path: name, text: readFileSync(path.join(folder, name), 'utf8') }))
}

export function isDraft({ text }: SourceFile): boolean {
  return DRAFT_LINE.test(text)
}

const DRAFT_LINE = /^(\s*)draft[^\S\r\n]*(?=[\r\n]|$)/i

/** Evens out whatever differs between editors, and keeps every line's number. */
export function tidyText({ text }: SourceFile): string {
  return `${text}\n`
    .normalize()
    .replace(DRAFT_LINE, '$1')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replaceAll(' \n', '\n')
}
