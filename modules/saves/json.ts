/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    // Trimming also drops the byte order mark that some editors add.
    return JSON.parse(text.trimStart())
  } catch {
    return undefined
  }
}
