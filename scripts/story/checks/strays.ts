const LOOKALIKES: [RegExp, string][] = [
  [
    /^ ?[-–—*•] ?(?:else\b|[\w-]+:|.*(?:->|→))/,
    'This is not quite a choice. Write "- id: Text -> target" or "- else id -> target" on one line, with only lowercase letters, digits and _ in the id. If it is prose, put \\ in front.',
  ],
  [/^ ?(?:if|do|locked):/, 'Indent this line, directly under its choice.'],
  [/^ ?(?:flag|condition) \w+:/, 'Move this declaration above the first scene of the file.'],
  [/^ ?# [a-z][a-z\d-]*$/, 'Start a scene with "## id". If this is prose, put \\ in front.'],
]

/** What to tell the writer of a line that was probably not meant as prose. */
export function lookalikeFault(text: string): string | undefined {
  return LOOKALIKES.find(([pattern]) => pattern.test(text))?.[1]
}

export const STRAY_IN_HEAD =
  'This line is in no scene and declares nothing. Put it under a "## id", or write "flag key: meaning" or another declaration, with its fields indented.'

export const STRAY_IN_FOOT =
  'Text cannot follow the choices or the ending. Move it above them, or start a scene with "## id".'
