import { smartypantsu } from 'smartypants'
import { TAG } from '@modules/story/parseMarkup'

const MARK = new RegExp(`\\\\.|${TAG.source}|["'*]`, 'g')
const ELISION =
  /^(?:\d\ds?|till?|em|cause|cuz|tis|twas|bout|round|n|fore|im|scuse|cept|nother|kay|fraid|stead|specially|spect|sup)\b/i

const curled = new Map<string, string>()

/**
 * The library can't see through markup, and misreads quotes beside dashes, dots and other quotes.
 * So it is shown each mark between plain stand-ins for its neighbours: a space or a letter.
 */
function curl(before: string, mark: string, following: string): string {
  const after = following.replace(/^["'*]+/, '')[0] ?? ' '
  const startsWord = /[\p{L}\p{N}${]/u.test(after) && (mark === '"' || /[—–-]/.test(before))
  const elides = mark === "'" && ELISION.test(following)
  const left = (/[\s([“‘]/.test(before) || startsWord) && !elides ? ' ' : 'a'
  const sample = `a${left}${mark}${/\s/.test(after) ? ' ' : 'a'}a`
  if (!curled.has(sample)) curled.set(sample, smartypantsu(sample, 'q')[2])
  return curled.get(sample)!
}

/** Keeps the markup's length, so that offsets into it still give source lines. */
export function curlQuotes(markup: string): string {
  const beforeBlocks: string[] = []
  let before = ' '
  let end = 0
  return markup.replace(MARK, (mark, offset: number) => {
    if (offset > end) before = markup[offset - 1]
    end = offset + mark.length
    if (mark === '"' || mark === "'") return curl(before, mark, markup.slice(end, end + 12))
    if (mark.startsWith('[if')) beforeBlocks.push(before)
    else if (mark.startsWith('[else')) before = beforeBlocks.at(-1) ?? before
    else if (mark === '[/if]') beforeBlocks.pop()
    else if (mark !== '*') before = mark[1]
    return mark
  })
}
