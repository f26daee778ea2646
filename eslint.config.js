const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const CORE = ['constants', 'types', 'utils'];
const MAY_IMPORT = {
  constants: [],
  types: ['constants'],
  utils: ['constants', 'types'],
  lib: CORE,
  hooks: [...CORE, 'lib'],
  components: CORE,
  screens: [...CORE, 'hooks', 'components'],
  app: [...CORE, 'hooks', 'components', 'screens'],
  backend: CORE,
  viewer: CORE,
  content: CORE,
  scripts: [...CORE, 'backend'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test'];

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)).map((other) => `./${other}`),
}));

const heavyImports = [
  { name: 'date-fns', message: "Import one function ('date-fns/addDays'): Metro bundles the whole index." },
  { name: '@expo/vector-icons', message: 'Import one icon set: the index bundles every font.' },
];
const restrictImports = (group) => ({
  'no-restricted-imports': ['error', { paths: heavyImports, patterns: [{ group }] }],
});

module.exports = defineConfig([
  { ignores: ['dist/', '.local/', '.expo/'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...zones, { target: './dev', from: './test' }] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: heavyImports }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: CORE.map((folder) => `${folder}/**`),
    rules: restrictImports(['react', 'react-*', 'expo', 'expo-*', 'firebase*', 'node:*']),
  },
  { files: ['lib/**'], rules: restrictImports(['react']) },
  { files: ['dev/**', 'scripts/**', 'test/**', 'content/publish*.ts'], rules: { 'no-console': 'off' } },
]);
