import type { BookScene } from '../book'
import { BLANK_TEXT_ADVICE, canRenderBlank } from '../checks/blankText'
import { reportDuplicates } from '../checks/names'
import { lookalikeFault, STRAY_IN_FOOT } from '../checks/strays'
import type { ParsedScene } from '../source/parse'
import { compileChoices } from './choices'
import { report, type Scope } from './scope'
import { compileLabel, compileText } from './text'

export function compileScene(
  scope: Scope,
  file: string,
  chapterId: string,
  parsed: ParsedScene
): BookScene {
  const { id, endings } = parsed
  const fault = (line: number, message: string): void => report(scope, { file, line }, message)
  const prose = parsed.prose.filter((line) => !lookalikeFault(line.text))
  const strays = [...parsed.prose.filter((line) => lookalikeFault(line.text)), ...parsed.strays]
  const text = compileText(scope, file, prose, { sceneId: id })
  const choices = compileChoices(scope, file, parsed)
  const [endingTitle] = endings.map((ending) =>
    compileLabel(scope, { place: { file, line: ending.line }, text: ending.text })
  )

  strays.forEach((stray, index) => {
    const underAnother = strays[index - 1]?.line === stray.line - 1 && stray.text.startsWith(' ')
    if (!underAnother) fault(stray.line, lookalikeFault(stray.text) ?? STRAY_IN_FOOT)
  })
  if (!/^[a-z\d][a-z\d-]*$/.test(id)) {
    fault(parsed.line, `"${id}" is not a scene id. Use lowercase letters, digits and "-".`)
  }
  if (!prose.some((line) => line.text)) {
    fault(parsed.line, `"${id}" has no text. Write some.`)
  } else if (canRenderBlank(scope, text)) {
    fault(parsed.line, `"${id}" could be shown with no text. ${BLANK_TEXT_ADVICE}`)
  }
  if (endings.length > 0) {
    if (endings.length + choices.length > 1) {
      fault(endings[0].line, 'A scene has one "ending:" or its choices. Remove the rest.')
    }
  } else if (strays.length === 0 && choices.every((choice) => choice.own)) {
    const advice = 'Give it a choice with no "if:", an "else" with none, or an "ending:".'
    fault(parsed.line, `"${id}" could leave the reader with no choice. ${advice}`)
  }
  reportDuplicates(
    scope,
    choices.map(({ choice, place }) => ({ name: `choice id "${choice.id}"`, place }))
  )

  const scene = {
    id,
    chapterId,
    paragraphs: text.paragraphs,
    choices: choices.map(({ choice }) => choice),
    isEnding: endings.length > 0,
    endingTitle,
  }
  return { place: { file, line: parsed.line }, scene, json: JSON.stringify(scene), text, choices }
}
