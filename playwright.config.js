const { defineConfig } = require('@playwright/test')
const which = require('which')

const port = Number(process.env.PREVIEW_PORT ?? 8573)
const buildDirectory = process.env.PREVIEW_BUILD_DIRECTORY ?? 'dev/dist'

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean)
if (!executablePath)
  throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it or to Chrome.')

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 600_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 800 },
    actionTimeout: 30_000,
    launchOptions: { executablePath },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testMatch: '*.bench.ts', workers: 1, timeout: 1_800_000 },
  ],
  webServer: {
    command: `npm run expo -- serve ${buildDirectory} --port ${port}`,
    port,
    timeout: 120_000,
  },
})
