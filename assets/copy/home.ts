export const HOME = {
  title: 'Ground\nRent',
  tagline: 'They cannot enter a home uninvited.\nYou do not have one.',
  continue: 'Continue',
  autosaveUnopened: 'Your autosave can’t be opened. See Saves.',
}
