import assert from 'node:assert/strict'
import { execSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { before, test } from 'node:test'

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'))

before(() => {
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : ''
  execSync(`npm run build:phones -- ${flags}`, { encoding: 'utf8' })
})

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the story and the real services, and nothing from dev/ or test/`, () => {
    const { bundle } = readJson('dist/metadata.json').fileMetadata[platform]
    const own = readJson(`dist/${bundle}.map`).sources.filter(
      (source) => !source.includes('node_modules')
    )
    assert.ok(own.includes('/modules/device/files.ts'))
    assert.ok(own.includes('/assets/story/index.js'))
    assert.deepEqual(
      own.filter((source) => /^\/(dev|test|scripts)\/|__tests__/.test(source)),
      []
    )
  })
}

test('the release asks for no permission', () => {
  const config = execSync('npm run --silent expo -- config --type introspect --json')
  const { android, ios } = JSON.parse(config)._internal.modResults
  const named = android.manifest.manifest['uses-permission'].map(({ $ }) => $)
  assert.deepEqual(
    named.filter((permission) => permission['tools:node'] !== 'remove'),
    []
  )
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    []
  )

  // Gradle merges in each library's own manifest, which introspection does not see.
  const blocked = named.map((permission) => permission['android:name'])
  const fromLibraries = Object.keys(readJson('package-lock.json').packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name)
  assert.notEqual(fromLibraries.length, 0)
  assert.deepEqual(
    fromLibraries.filter((name) => !blocked.includes(name)),
    []
  )
})
