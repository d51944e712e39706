import type { ReactElement } from 'react'
import { SETTINGS } from '@assets/copy/settings'
import { Header } from '@components/Header'
import { OptionGroup } from '@components/OptionGroup'
import { Screen } from '@components/Screen'
import { ScrollColumn } from '@components/ScrollColumn'
import { Section } from '@components/Section'
import { Toggle } from '@components/Toggle'
import { useSetting } from '@hooks/useSetting'
import { LINE_SPACINGS, TEXT_SIZES } from '@modules/saves'
import { Sample } from './Sample'
import { Stepper } from './Stepper'

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<Header title={SETTINGS.title} />}>
      <Sample />
      <ScrollColumn>
        <OptionGroup
          title={SETTINGS.font}
          labels={SETTINGS.fonts}
          fontOf={(font) => font}
          {...useSetting('font')}
        />
        <Section title={SETTINGS.text}>
          <Stepper
            label={SETTINGS.textSize}
            steps={TEXT_SIZES}
            format={SETTINGS.points}
            {...useSetting('textSize')}
          />
          <Stepper
            label={SETTINGS.lineSpacing}
            steps={LINE_SPACINGS}
            format={(spacing) => spacing.toFixed(1)}
            {...useSetting('lineSpacing')}
          />
        </Section>
        <OptionGroup title={SETTINGS.theme} labels={SETTINGS.themes} {...useSetting('theme')} />
        <Section title={SETTINGS.choices}>
          <Toggle
            label={SETTINGS.showLocked}
            note={SETTINGS.showLockedNote}
            {...useSetting('showLocked')}
          />
          <Toggle
            label={SETTINGS.confirmChoice}
            note={SETTINGS.confirmChoiceNote}
            {...useSetting('confirmChoice')}
          />
        </Section>
      </ScrollColumn>
    </Screen>
  )
}
