import type { Place } from '../book'
import { groupBy } from '../collections'
import { didYouMean, report, type Scope } from '../compile/scope'

type Use = 'flag' | 'number' | 'item'

function usageOf(scope: Scope, key: string): string | undefined {
  const kind = scope.stats.get(key)?.kind
  if (kind === 'flag') return `a flag. Write "${key}", "set ${key}" or "clear ${key}"`
  if (kind) return `a number. Write "${key}>=1", "${key} +1" or the like`
  if (scope.items.has(key)) return `an item. Write "has ${key}", "gain ${key}" or "lose ${key}"`
  if (scope.conditions.has(key)) return `a named condition. Read it as "${key}"; nothing sets it`
  return undefined
}

/** What is wrong with using `key` so, if anything. */
export function misuse(scope: Scope, key: string, use: Use): string | undefined {
  const kind = scope.stats.get(key)?.kind
  const fits =
    use === 'item' ? scope.items.has(key) : kind && (kind === 'flag') === (use === 'flag')
  if (fits) return undefined
  const usage = usageOf(scope, key)
  if (usage) return `"${key}" is ${usage}.`
  const known = use === 'item' ? scope.items : scope.stats
  return `Unknown ${use} "${key}". Declare it or mend the name.${didYouMean(key, known.keys())}`
}

/** Reports at every use of an id, so that each writer sees the clash in their own file. */
export function reportDuplicates(scope: Scope, uses: { name: string; place: Place }[]): void {
  for (const [name, clash] of groupBy(uses, (use) => use.name)) {
    if (clash.length === 1) continue
    clash.forEach(({ place }, index) => {
      const other = clash[index === 0 ? 1 : 0].place
      report(scope, place, `The ${name} is also at ${other.file}:${other.line}. Rename one.`)
    })
  }
}
