const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const TESTS = ['**/__tests__/**', 'test/**']

const RULES = ['modules/story']
const SAVES = [...RULES, 'modules/saves']
const MODULES = [...SAVES, 'modules/device']
const STATE = [...SAVES, 'state']
const VIEWS = [...STATE, 'assets', 'constants', 'hooks', 'components']
const SHIPPED = [...VIEWS, 'modules/device', 'app', 'config', 'index.ts']
const EVERYTHING = [...SHIPPED, 'scripts', 'dev', 'test']

/** What each part may import besides itself. Tests and dev/ may import anything. */
const MAY_IMPORT = {
  'modules/story': [],
  'modules/saves': RULES,
  'modules/device': SAVES,
  state: SAVES,
  assets: VIEWS,
  constants: VIEWS,
  hooks: VIEWS,
  components: VIEWS,
  app: VIEWS,
  config: SHIPPED,
  'index.ts': SHIPPED,
  scripts: MODULES,
}

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: EVERYTHING.filter((part) => part !== target && !allowed.includes(part)),
  message: `${target} may import: ${allowed.join(', ') || 'nothing'}.`,
}))

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.bench/',
    'assets/story/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
])
