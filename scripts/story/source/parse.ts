import { readFileSync } from 'node:fs'
import path from 'node:path'
import { generate } from 'peggy'
import type { Effect, StatKind } from '@modules/story'
import { lastAtMost } from '@modules/story/sorted'
import { tidyText, type SourceFile } from './files'

export interface Line {
  line: number
  text: string
}

export interface Field extends Line {
  name: string
}

export interface ParsedDeclaration extends Line {
  kind: StatKind | 'weapon' | 'item' | 'condition' | 'chapter'
  key: string
  fields: Field[]
}

export interface ParsedChoice extends Line {
  id: string
  isFallback: boolean
  target: string
  fields: Field[]
}

export interface ParsedScene {
  line: number
  id: string
  /** Blank lines included. */
  prose: Line[]
  choices: ParsedChoice[]
  endings: Line[]
  /** Lines among or after the choices that are neither choice nor field. */
  strays: Line[]
}

export interface ParsedFile {
  path: string
  declarations: ParsedDeclaration[]
  /** Lines before the first scene that declare nothing. */
  strays: Line[]
  scenes: ParsedScene[]
}

const parser = generate(readFileSync(path.join(__dirname, 'grammar.peggy'), 'utf8'), {
  allowedStartRules: ['File', 'Effects'],
})

export function parseFile(file: SourceFile): ParsedFile {
  const text = tidyText(file)
  const lineStarts = [0, ...Array.from(text.matchAll(/\n/g), ({ index }) => index + 1)]
  const lineAt = (offset: number): number => lastAtMost(lineStarts, offset) + 1
  return { path: file.path, ...parser.parse(text, { startRule: 'File', lineAt }) }
}

export function parseEffects(text: string): Effect[] | undefined {
  try {
    return parser.parse(text, { startRule: 'Effects' })
  } catch (error) {
    if (error instanceof parser.SyntaxError) return undefined
    throw error
  }
}
