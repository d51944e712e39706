import * as v from 'valibot'
import { durableFile } from './durableFile'
import type { Files } from './files'
import { parseJson } from './json'
import { createQueue } from './queue'

export const FORMAT = 1

const envelopeSchema = v.object({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
})

export type Stored<T> =
  | { state: 'ok'; value: T }
  /** An `unreadable` or `newer` file may be perfectly good. */
  | { state: 'empty' | 'damaged' | 'unreadable' | 'newer' }

export interface StoredValue<T> {
  /** Never rejects. */
  read(): Promise<Stored<T>>
  write(value: T): Promise<void>
  /** Rejects, and leaves the file alone, if it is unreadable or newer. */
  update(change: (stored: T | undefined) => T): Promise<T>
  delete(): Promise<void>
}

/** A value in a durable file, checked on the way in and out. Calls take effect in order. */
export function storedValue<T>(
  files: Files,
  name: string,
  schema: v.GenericSchema<unknown, T>
): StoredValue<T> {
  const file = durableFile(files, name)
  const inTurn = createQueue()

  function decode(text: string | null): Stored<T> {
    if (text === null) return { state: 'empty' }
    const envelope = v.safeParse(envelopeSchema, parseJson(text))
    if (!envelope.success) return { state: 'damaged' }
    if (envelope.output.format > FORMAT) return { state: 'newer' }
    const data = v.safeParse(schema, envelope.output.data, { abortEarly: true })
    return data.success ? { state: 'ok', value: data.output } : { state: 'damaged' }
  }

  function read(): Promise<Stored<T>> {
    return file.read().then(decode, () => ({ state: 'unreadable' }))
  }

  async function write(value: T): Promise<void> {
    await file.write(JSON.stringify({ format: FORMAT, data: v.parse(schema, value) }))
  }

  return {
    read: () => inTurn(read),
    write: (value) => inTurn(() => write(value)),
    delete: () => inTurn(file.delete),
    update: (change) =>
      inTurn(async () => {
        const stored = await read()
        if (stored.state === 'unreadable' || stored.state === 'newer') {
          throw new Error(`The ${name} file is ${stored.state}, so it was left alone.`)
        }
        const value = change(stored.state === 'ok' ? stored.value : undefined)
        await write(value)
        return value
      }),
  }
}
