export const COMMON = {
  title: 'Ground Rent',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  home: 'Home',
  newGame: 'New Game',
  endingsFound: (found: number, total: number): string => `${found} of ${total} endings found`,
}

export const CRASH = {
  title: 'Something went wrong',
  message: 'Your saves have been kept.\nGo Home to carry on.',
}

export function dotted(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}
