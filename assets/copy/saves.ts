import { LABEL_LIMIT, type LabelProblem, type Slot } from '@modules/saves'

export const SAVES = {
  title: 'Saves',
  slot: (slot: Slot): string => (slot === 'auto' ? 'Autosave' : `Slot ${slot.slice(1)}`),
  empty: 'Empty slot',
  ended: (title: string): string => `Ended: ${title}`,
  help: 'The story saves itself after every choice. To keep a place for later, open Menu while you read and choose Save to Slot.',
  today: 'Today',
  yesterday: 'Yesterday',
  savedAt: (day: string, time: string): string => `${day} at ${time}`,
  options: 'Options',
  optionsFor: (slot: string): string => `Options for ${slot}`,
  rename: 'Rename',
  delete: 'Delete',
}

export const UNOPENABLE = {
  damaged: { title: 'Damaged', detail: 'This save can’t be opened. You can delete it.' },
  unreadable: {
    title: 'Couldn’t be read',
    detail: 'The save has been left as it is, and may open if you try again.',
  },
  newer: { title: 'From a newer version', detail: 'Update Ground Rent to open this save.' },
}

export const STRANDED = "This save can't continue after the update"

export const RENAME = {
  title: 'Rename this save',
  label: 'Label',
  hint: `Up to ${LABEL_LIMIT} characters.`,
  problems: {
    empty: 'Enter a label.',
    tooLong: `A label can have up to ${LABEL_LIMIT} characters.`,
  } satisfies Record<LabelProblem, string>,
}
