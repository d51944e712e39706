import { NAME_LIMIT, type NameProblem } from '@modules/saves'
import { PRONOUNS, type Gender } from '@modules/story'

export const SETUP = {
  title: 'Character Setup',
  question: 'Who are you?',
  name: 'Name',
  nameHint: 'What your neighbors will call you.',
  nameProblems: {
    empty: 'Enter a name to begin.',
    tooLong: `A name can have up to ${NAME_LIMIT} characters.`,
    badCharacter: 'Use only letters, spaces, hyphens and apostrophes.',
    noLetter: 'A name needs at least one letter.',
  } satisfies Record<NameProblem, string>,
  gender: 'Gender',
  genders: { male: 'Male', female: 'Female', nonbinary: 'Nonbinary' },
  pronouns: (gender: Gender): string => `Pronouns: ${Object.values(PRONOUNS[gender]).join('/')}`,
  orientation: 'Orientation',
  orientations: { gay: 'Gay', straight: 'Straight', bi: 'Bi' },
  orientationNote: 'Decides which romances are open. You can always decline.',
  warnings: 'Read the content warnings',
  begin: 'Begin',
}
