import type { ReactElement } from 'react'
import { ABOUT } from '@assets/copy/about'
import { COMMON } from '@assets/copy/common'
import { AppText } from '@components/AppText'
import { Header } from '@components/Header'
import { Screen } from '@components/Screen'
import { ScrollColumn } from '@components/ScrollColumn'
import { Section } from '@components/Section'
import { Toggle } from '@components/Toggle'
import { useSetting } from '@hooks/useSetting'

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<Header title={ABOUT.title} />}>
      <ScrollColumn>
        <AppText variant="display" color="red" centered>
          {COMMON.title}
        </AppText>
        <AppText variant="body">{ABOUT.blurb}</AppText>
        <Section title={ABOUT.warnings}>
          <AppText variant="body">{ABOUT.warningsText}</AppText>
        </Section>
        <Section title={ABOUT.help}>
          <AppText variant="body" selectable>
            {ABOUT.helpText}
          </AppText>
        </Section>
        <Section title={ABOUT.privacy}>
          <AppText variant="body">{ABOUT.privacyText}</AppText>
          <Toggle
            label={ABOUT.crashReports}
            note={ABOUT.crashReportsNote}
            {...useSetting('crashReports')}
          />
        </Section>
        <Section title={ABOUT.credits}>
          {ABOUT.creditLines.map((line) => (
            <AppText key={line} variant="caption" color="quiet">
              {line}
            </AppText>
          ))}
        </Section>
      </ScrollColumn>
    </Screen>
  )
}
