import { bundledStory } from '@config/story'
import { registerPreview } from './registerPreview'

registerPreview(bundledStory)
