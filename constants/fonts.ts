import { PinyonScript_400Regular } from '@expo-google-fonts/pinyon-script/400Regular'

export const BUNDLED_FONTS = {
  PinyonScript: PinyonScript_400Regular,
  OpenDyslexic: require('../assets/fonts/OpenDyslexic-Regular.otf'),
  'OpenDyslexic-Italic': require('../assets/fonts/OpenDyslexic-Italic.otf'),
  'OpenDyslexic-Bold': require('../assets/fonts/OpenDyslexic-Bold.otf'),
}
