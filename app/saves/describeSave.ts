import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { dotted } from '@assets/copy/common'
import { SAVES, STRANDED, UNOPENABLE } from '@assets/copy/saves'
import type { SaveEntry } from '@state/index'

interface SaveDescription {
  label: string
  title: string
  detail?: string
}

function dayOf(date: Date): string {
  if (isToday(date)) return SAVES.today
  if (isYesterday(date)) return SAVES.yesterday
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy')
}

export function savedTime(savedAt: string): string {
  const date = new Date(savedAt)
  return SAVES.savedAt(dayOf(date), format(date, 'p'))
}

export function formatSaveTitle(entry: Extract<SaveEntry, { state: 'ready' }>): string {
  return dotted(entry.playthrough.name, entry.chapter.title)
}

export function describeSave(entry: SaveEntry): SaveDescription {
  const slot = SAVES.slot(entry.slot)
  if (!('playthrough' in entry)) {
    return {
      label: slot,
      ...(entry.state === 'empty' ? { title: SAVES.empty } : UNOPENABLE[entry.state]),
    }
  }
  const { slotLabel, name, endingTitle, savedAt } = entry.playthrough
  const label = slotLabel || slot
  if (entry.state === 'stranded') return { label, title: name, detail: STRANDED }
  return {
    label,
    title: formatSaveTitle(entry),
    detail: dotted(endingTitle && SAVES.ended(endingTitle), savedTime(savedAt)),
  }
}
