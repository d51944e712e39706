import { MANUAL_SLOTS, type ManualSlot, type Slot } from '@modules/saves'

/** A save, as simply as it can be told: who is playing, and every choice they have made. */
export interface Save {
  name: string
  path: string[]
  label: string
  paragraph: number
}

/** What each slot should hold. */
export type Slots = Partial<Record<Slot, Save>>

/** How the reader answers whatever an action asks. */
export interface Replies {
  unsaved: 'keep' | 'confirm' | 'cancel'
  pick: ManualSlot
  overwrite: boolean
}

export type Move =
  | { kind: 'begin'; name: string }
  | { kind: 'choose'; id: string }
  | { kind: 'scroll'; paragraph: number }
  | { kind: 'save' | 'restart' }
  | { kind: 'load' | 'delete'; slot: Slot }
  | { kind: 'rename'; slot: ManualSlot; label: string }

export const hasEnded = ({ path }: Save) => ['open', 'stay'].includes(path.at(-1)!)

function unsavedIn(slots: Slots) {
  const { auto } = slots
  if (!auto) return undefined
  const copies = MANUAL_SLOTS.map((slot) => `${slots[slot]?.name} ${slots[slot]?.path}`)
  return copies.includes(`${auto.name} ${auto.path}`) ? undefined : auto
}

/** Each state that the slots should pass through, in order, starting with the one before. */
export function expectedStates(
  before: Slots,
  move: Move,
  replies: Replies,
  { trustSlots = true } = {}
) {
  const states = [before]
  const put = (slot: Slot, save?: Save) => states.push({ ...states.at(-1), [slot]: save })
  const auto = before.auto!
  const unsaved = unsavedIn(trustSlots ? before : { auto })

  function keep(spared?: Slot) {
    const old = before[replies.pick]
    if (replies.pick === spared || (old && !replies.overwrite)) return false
    return put(replies.pick, {
      ...auto,
      label: trustSlots && old?.name === auto.name ? old.label : '',
    })
  }

  function agrees(atRisk: Save | undefined, spared?: Slot) {
    return replies.unsaved === 'keep' && atRisk ? keep(spared) : replies.unsaved === 'confirm'
  }

  switch (move.kind) {
    case 'begin':
      if (unsaved && !agrees(unsaved)) break
      put('auto', { name: move.name, path: [], label: '', paragraph: 0 })
      break
    case 'choose':
      put('auto', { ...auto, path: [...auto.path, move.id], paragraph: 0 })
      break
    case 'scroll':
      put('auto', { ...auto, paragraph: move.paragraph })
      break
    case 'save':
      keep()
      break
    case 'restart': {
      const path = auto.path.slice(0, auto.path.indexOf('descend') + 1)
      if (agrees(unsaved)) put('auto', { ...auto, path, paragraph: 0 })
      break
    }
    case 'load': {
      const save = before[move.slot]
      if (!save || hasEnded(save) || move.slot === 'auto') break
      if (!unsaved || agrees(unsaved, move.slot)) put('auto', { ...save, label: '' })
      break
    }
    case 'delete':
      if (agrees(move.slot === 'auto' ? unsaved : undefined)) put(move.slot)
      break
    case 'rename':
      if (before[move.slot]) put(move.slot, { ...before[move.slot]!, label: move.label })
  }
  return states
}
