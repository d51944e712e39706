import { openBundle, type StoryRepository } from '@modules/story'

// `npm run story:build` writes this module. An import would fail lint and types until it has run.
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const bundledStory: StoryRepository = openBundle(require('@assets/story'))
