import { describeFaults } from '../../scripts/story/cli'
import { compileBook } from '../../scripts/story/compile'

export const DECLARATIONS = `
attribute nerve: Nerve
  initial: 30
resource food: Food
  initial: 95
resource cash: Cash
  range: 0 to 999
  money: yes
  spent: yes
relationship deuce: Deuce
  romance: male
weapon flare: railroad flare
chapter one: Notice
  number: 1
  first: start
`

/** `text` becomes a.txt, in a chapter that begins at the scene "start". */
export function compileSource(text: string, otherFiles: Record<string, string> = {}) {
  const files = { 'chapter.txt': DECLARATIONS, 'a.txt': text, ...otherFiles }
  return compileBook(Object.entries(files).map(([path, source]) => ({ path, text: source })))
}

export function listFaults(text: string, otherFiles?: Record<string, string>) {
  return describeFaults('', compileSource(text, otherFiles).faults)
}

export function sourceStory(text: string, otherFiles?: Record<string, string>) {
  const { book, faults } = compileSource(text, otherFiles)
  if (faults.length > 0) throw new Error(JSON.stringify(faults, null, 2))
  return book
}

/** One scene and an ending. The prose is on line 2 and the choices follow it directly. */
export function onePage(prose: string, choices = '') {
  return `## start\n${prose}\n${choices}\n- go: Go. -> end\n  do: gain flare\n## end\nDone.\nending: Done`
}
