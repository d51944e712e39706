import { GENDERS, ORIENTATIONS } from '@modules/story'

const COMMON_OPTIONS = `  --source directory The story to work on (default: story)
  -h, --help         Show this help

See docs/story-commands.md for more.`

export const BUILD_USAGE = `Usage: npm run story:build -- [options]
Checks the book, replays its routes and compiles it.

  --out directory    Where to write it (default: assets/story)
${COMMON_OPTIONS}`

export const CHECK_USAGE = `Usage: npm run story:check -- [options] [paths]
Checks and counts the files under the paths, drafts included.

${COMMON_OPTIONS}`

export const ROUTES_USAGE = `Usage: npm run story:routes -- [options]
Finds a playthrough to every ending scene and records it in routes.json.

  --seed n           Another number gives another search (default: 1)
${COMMON_OPTIONS}`

export const READ_USAGE = `Usage: npm run story:read -- [options]
Prints one playthrough.

  --seed n           Another number gives another playthrough (default: 1)
  --ending title     Finish at this ending
  --prefer a,b,c     Scene ids, scene-id/choice_id pairs, or conditions that hold at the end
  --name text        The reader's name (default: Rook)
  --gender g         ${GENDERS.join(', ')} (default: nonbinary)
  --orientation o    ${ORIENTATIONS.join(', ')} (default: bi)
  --chapter id       Print only this chapter, by id or number
  --ids              Show scene and choice ids
${COMMON_OPTIONS}`

export const REPORT_USAGE = `Usage: npm run story:report -- [options]
Measures the book and lists what no reader was found to see.

  --plays n          How many random playthroughs (default: 2000)
  --seed n           Another number gives other playthroughs (default: 1)
${COMMON_OPTIONS}`
