import { useSetAtom, type WritableAtom } from 'jotai'
import { useErrorBoundary } from 'react-error-boundary'
import { notify } from '@components/Notices'
import type { Outcome } from '@state/index'

/** Runs an action and shows its notice. React's boundaries miss a handler's errors unless told. */
export function useAction<Args extends unknown[], Problem = never>(
  action: WritableAtom<null, Args, Promise<Outcome<Problem>> | void>,
  onDone?: () => void
): (...args: Args) => Promise<Outcome<Problem>> {
  const run = useSetAtom(action)
  const { showBoundary } = useErrorBoundary()
  return async (...args) => {
    try {
      const outcome = (await run(...args)) ?? { done: true }
      if (outcome.notice) notify(outcome.notice)
      if (outcome.done) onDone?.()
      return outcome
    } catch (error) {
      showBoundary(error)
      return { done: false }
    }
  }
}
