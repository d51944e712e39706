export interface Theme {
  dark: boolean
  ground: string
  panel: string
  text: string
  quiet: string
  red: string
  line: string
  selected: string
  /** The filled part of a stat's bar. */
  bar: string
  main: string
  onMain: string
  scrim: string
}

export type TextColor = 'text' | 'quiet' | 'red' | 'onMain'

const BLOOD = '#990000'
const MAIN_BUTTON = { main: BLOOD, onMain: '#ffffff' }
const ON_PAPER = {
  ...MAIN_BUTTON,
  dark: false,
  red: BLOOD,
  bar: BLOOD,
  selected: '#0a58a8',
  scrim: '#191616a6',
}

export const THEMES = {
  dark: {
    ...MAIN_BUTTON,
    dark: true,
    ground: '#0b0a0a',
    panel: '#1a1717',
    text: '#e9e4dc',
    quiet: '#a39b92',
    red: '#f0534a',
    line: '#3a3331',
    selected: '#5cb0ff',
    bar: '#f0534a',
    scrim: '#000000cc',
  },
  sepia: {
    ...ON_PAPER,
    ground: '#f1e6cf',
    panel: '#e8dabb',
    text: '#33281c',
    quiet: '#665742',
    line: '#c9b78f',
  },
  light: {
    ...ON_PAPER,
    ground: '#fcfbf9',
    panel: '#f1eeea',
    text: '#191616',
    quiet: '#625b56',
    line: '#d8d2cb',
  },
} satisfies Record<string, Theme>
