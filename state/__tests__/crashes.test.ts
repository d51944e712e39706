import { CRASH_LIMIT } from '@modules/saves'
import * as state from '..'
import { launch } from '../../test/saves/launch'

async function optedIn() {
  const app = await launch()
  app.set(state.changeSettingsAtom, { crashReports: true })
  return app
}

it('keeps no report unless the reader has opted in', async () => {
  const { set, disk } = await launch()
  await set(state.reportCrashAtom, new Error('Oh'))
  expect(disk.size).toBe(0)
})

it('keeps the latest reports, up to a cap on their number and length', async () => {
  const { set, services } = await optedIn()
  for (let n = 0; n < CRASH_LIMIT; n++) await set(state.reportCrashAtom, new Error(`Crash ${n}`))
  await set(state.reportCrashAtom, 'x'.repeat(100_000))
  const { value: reports } = (await services.crashes.read()) as any
  expect(reports).toHaveLength(CRASH_LIMIT)
  expect(reports[0]).toMatchObject({ message: 'Crash 1', stack: expect.any(String) })
  expect(reports.at(-1).message).toHaveLength(4000)
})

it('deletes the reports on opting out, one still on its way included', async () => {
  const { set, services, idle } = await optedIn()
  void set(state.reportCrashAtom, new Error('Oh'))
  set(state.changeSettingsAtom, { crashReports: false })
  await idle()
  expect(await services.crashes.read()).toEqual({ state: 'empty' })
})

it('does not crash again when the report cannot be written', async () => {
  const { set, faults } = await optedIn()
  faults.diskFull = true
  await expect(set(state.reportCrashAtom, new Error('Oh'))).resolves.toBeUndefined()
})
