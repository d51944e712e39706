import { registerApp } from '@app/register'
import { bundledStory } from '@config/story'
import { deviceHaptics } from '@modules/device/haptics'
import { deviceIds } from '@modules/device/ids'
import { createStores } from '@modules/saves'
import { browserFiles } from './browserFiles'

registerApp({
  story: bundledStory,
  ...createStores(browserFiles()),
  ids: deviceIds,
  haptics: deviceHaptics,
  clock: Date,
})
