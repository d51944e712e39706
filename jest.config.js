const { compilerOptions } = require('./tsconfig.json')

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    folder.replace('.', '<rootDir>').replace('*', '$$1'),
  ])
)

const testsIn = (...folders) => folders.map((folder) => `<rootDir>/${folder}/**/*.test.ts?(x)`)

// test/browser/ belongs to Playwright, so neither project lists it.
module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: testsIn('config', 'dev', 'modules', 'scripts', 'state'),
      testPathIgnorePatterns: ['<rootDir>/modules/device/'],
      transform: {
        '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }],
      },
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: testsIn(
        'app',
        'components',
        'constants',
        'hooks',
        'modules/device',
        'test/acceptance'
      ),
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      moduleNameMapper,
    },
  ],
}
