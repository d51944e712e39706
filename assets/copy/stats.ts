import { PRONOUNS, type Identity } from '@modules/story'
import { dotted } from './common'
import { SETUP } from './setup'

export const STATS = {
  title: 'Stats',
  identity: ({ gender, orientation }: Identity): string =>
    dotted(SETUP.genders[gender], `${PRONOUNS[gender].they}/${PRONOUNS[gender].them}`, orientation),
  onScale: (value: string, min: number, max: number): string =>
    `${value}, on a scale from ${min} to ${max}`,
  recap: 'The story so far',
  attributes: 'Attributes',
  resources: 'Resources',
  weapons: 'Weapons',
  belongings: 'Belongings',
  none: 'None',
  allies: 'Allies',
  noAllies: 'People appear here as you get to know them.',
  factions: 'Factions',
  noFactions: 'Nobody has taken an interest in you yet.',
}
