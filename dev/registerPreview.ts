import { registerApp } from '@app/register'
import { deviceHaptics } from '@modules/device/haptics'
import { deviceIds } from '@modules/device/ids'
import { createStores } from '@modules/saves'
import type { StoryRepository } from '@modules/story'
import { browserFiles } from './browserFiles'

/** Registers the app with `story` and with stores backed by localStorage. */
export function registerPreview(story: StoryRepository): void {
  registerApp({
    story,
    ...createStores(browserFiles()),
    ids: deviceIds,
    haptics: deviceHaptics,
    clock: Date,
  })
}
