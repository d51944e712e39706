import { registerApp } from '@app/register'
import { bundledStory } from '@config/story'
import { deviceFiles } from '@modules/device/files'
import { deviceHaptics } from '@modules/device/haptics'
import { deviceIds } from '@modules/device/ids'
import { createStores } from '@modules/saves'

registerApp({
  story: bundledStory,
  ...createStores(deviceFiles),
  ids: deviceIds,
  haptics: deviceHaptics,
  clock: Date,
})
