import { useRef, useState, type ReactElement } from 'react'
import { Keyboard, type Text, type TextInput } from 'react-native'
import { SETUP } from '@assets/copy/setup'
import { AppText } from '@components/AppText'
import { Button } from '@components/Button'
import { FormColumn } from '@components/FormColumn'
import { Header } from '@components/Header'
import { OptionGroup } from '@components/OptionGroup'
import { Screen } from '@components/Screen'
import { TextButton } from '@components/TextButton'
import { TextField } from '@components/TextField'
import { moveFocus } from '@hooks/focus'
import { useAction } from '@hooks/useAction'
import { checkName, type NameProblem } from '@modules/saves'
import type { Gender, Orientation } from '@modules/story'
import { beginAtom } from '@state/index'
import { openReader, type ScreenProps } from '../routes'

export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactElement {
  const begin = useAction(beginAtom, () => openReader(navigation))
  const field = useRef<TextInput>(null)
  const genderHeading = useRef<Text>(null)
  const [name, setName] = useState('')
  const [gender, setGender] = useState<Gender>('nonbinary')
  const [orientation, setOrientation] = useState<Orientation>('bi')
  const [problem, setProblem] = useState<NameProblem>()

  /** The return key does not begin the game, because gender and orientation follow the name. */
  function submitName(): void {
    const result = checkName(name)
    if (!result.ok) return setProblem(result.problem)
    Keyboard.dismiss()
    moveFocus(genderHeading)
  }

  async function submit(): Promise<void> {
    Keyboard.dismiss()
    const outcome = await begin({ name, gender, orientation })
    setProblem(outcome.problem)
    if (outcome.problem) field.current?.focus()
  }

  return (
    <Screen
      header={<Header title={SETUP.title} />}
      bar={<Button main label={SETUP.begin} onPress={submit} />}
    >
      <FormColumn>
        <AppText variant="display" color="red" centered>
          {SETUP.question}
        </AppText>
        <TextField
          ref={field}
          label={SETUP.name}
          hint={SETUP.nameHint}
          error={problem && SETUP.nameProblems[problem]}
          value={name}
          onChangeText={setName}
          onChange={() => setProblem(undefined)}
          onSubmitEditing={submitName}
          returnKeyType="next"
          autoCapitalize="words"
          autoComplete="off"
        />
        <OptionGroup
          title={SETUP.gender}
          titleRef={genderHeading}
          labels={SETUP.genders}
          note={SETUP.pronouns(gender)}
          value={gender}
          onChange={setGender}
        />
        <OptionGroup
          title={SETUP.orientation}
          labels={SETUP.orientations}
          note={SETUP.orientationNote}
          value={orientation}
          onChange={setOrientation}
        />
        <TextButton label={SETUP.warnings} onPress={() => navigation.navigate('About')} />
      </FormColumn>
    </Screen>
  )
}
