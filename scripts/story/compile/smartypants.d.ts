declare module 'smartypants' {
  /** With `attributes` of "q" it changes quotation marks and nothing else. */
  export function smartypantsu(text: string, attributes: string): string
}
