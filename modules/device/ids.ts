import { randomUUID } from 'expo-crypto'
import type { Ids } from '@modules/saves'

export const deviceIds: Ids = { next: randomUUID }
