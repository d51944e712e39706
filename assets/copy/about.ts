export const ABOUT = {
  title: 'About',
  blurb:
    'An interactive horror novel, set over forty nights in a homeless camp in Baltimore. The streets are real. Every person, gang, firm, clinic and police unit is invented.',
  warnings: 'Content warnings',
  warningsText:
    'This story is for adults. It contains violence, addiction and references to self-harm. It also deals with homelessness, abuse by police, dementia and death, including your own.',
  help: 'If you need someone',
  helpText:
    'In the US, call or text 988 to reach the Suicide & Crisis Lifeline. It is free, confidential and open all night.',
  privacy: 'Privacy',
  privacyText:
    'There is no account, and the app never uses the network. Your saves are kept on this device, and in its backups if you have those turned on.',
  crashReports: 'Keep crash reports',
  crashReportsNote: 'The latest reports are kept with your saves. The app sends nothing.',
  credits: 'Credits',
  creditLines: [
    'The story is model-written: its text was composed by an AI language model.',
    'Pinyon Script © 2024 The Pinyon Project Authors, under the SIL Open Font License 1.1 (openfontlicense.org).',
    'OpenDyslexic © 2012–2016 Abelardo Gonzalez, under Creative Commons Attribution 3.0 (creativecommons.org/licenses/by/3.0). It is based on Bitstream Vera © 2003 Bitstream, Inc., under the Bitstream Vera license.',
  ],
}
