import type { Playthrough } from '@modules/saves'

export const QUESTIONS = {
  keep: 'Save to Slot First',
  unsaved: ({ name, status }: Playthrough): string =>
    `${name}’s ${status === 'ended' ? 'finished story' : 'latest progress'} is only in the autosave, which this will replace.`,
  newGame: { title: 'Start a new game?', confirm: 'Begin Without Saving' },
  load: { title: 'Load this save?', confirm: 'Load Without Saving' },
  restartChapter: {
    title: 'Restart this chapter?',
    message:
      'You will go back to its first page, and the choices you have made since will be undone.',
    confirm: 'Restart',
  },
  delete: { title: 'Delete this save?', message: 'This can’t be undone.', confirm: 'Delete' },
  overwrite: {
    title: 'Overwrite this save?',
    message: 'What is in this slot will be replaced.',
    confirm: 'Overwrite',
  },
  replaceAutosave: { title: 'Replace the autosave?', confirm: 'Replace' },
  unopened: {
    unreadable: 'It couldn’t be read just now, and may hold progress that you would lose.',
    newer: 'It is from a newer version of Ground Rent, and may hold progress that you would lose.',
  },
}
