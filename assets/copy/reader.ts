export const READER = {
  menu: 'Menu',
  next: 'Next',
  saveToSlot: 'Save to Slot',
  restartChapter: 'Restart Chapter',
  choices: 'What do you do?',
  end: 'End',
  chapter: (order: number): string => `Chapter ${order}`,
}

export const LOOK_BACK = {
  title: 'Look Back',
  page: (back: number): string => (back === 1 ? '1 page back' : `${back} pages back`),
  none: 'This chapter’s earlier pages can’t be shown. You can look back again from the next chapter.',
  chosen: 'You chose',
  earlier: 'Earlier',
  later: 'Later',
  resume: 'Read On',
}
