const expo = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const { defineConfig, globalIgnores } = require('eslint/config');

const tests = ['**/*.test.{ts,tsx}', '**/testing/**'];

// The first pattern that matches a folder names it.
const elements = [
  { type: 'route', pattern: 'app' },
  { type: 'startup', pattern: 'src/app' },
  { type: 'feature', pattern: 'src/components/*' },
  { type: 'design', pattern: 'components' },
  { type: 'workflow', pattern: 'src/libs/library' },
  { type: 'edge', pattern: 'src/libs/{db,platform}' },
  { type: 'pure', pattern: 'src/libs/*' },
  { type: 'utils', pattern: 'src/utils' },
  { type: 'asset', pattern: 'assets' },
].map((element) => ({ ...element, partialMatch: false }));

const mayImport = {
  route: ['startup', 'feature', 'design'],
  startup: ['feature', 'design', 'workflow', 'edge', 'pure', 'utils', 'asset'],
  feature: ['design', 'workflow', 'edge', 'pure', 'utils', 'asset'],
  design: ['utils'],
  workflow: ['edge', 'pure', 'utils'],
  edge: ['edge', 'pure', 'utils'],
  pure: ['pure', 'utils'],
};

const policies = [
  ...Object.entries(mayImport).map(([from, to]) => ({
    from: { element: { type: from } },
    allow: { to: { element: { type: to } } },
  })),
  {
    from: { element: { type: 'feature' } },
    allow: { to: { element: { type: 'feature', fileInternalPath: 'index.ts' } } },
  },
  { disallow: { to: { file: { categories: 'test' } } }, message: 'Only tests may import test helpers.' },
];

const react = { regex: '^react(-dom|-redux)?(/|$)', message: 'Libraries and utils hold no React.' };
const system = {
  regex: 'react-native|^@?expo|^node:',
  message: 'Among the libraries only db and platform touch the system.',
};
const everyIcon = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: "This bundles every icon: import one from 'lucide-react-native/icons/<name>'.",
};
const barred = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    // The compiler already checks names, and these rules would parse every dependency to do it again.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['*.js', 'plugins/**/*.js', '**/testing/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeAll: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(sgy|png|ttf)$'] }] },
  },
  {
    files: ['{app,components,src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...['Literal[regex.pattern=@]', 'Literal[value=@]', 'TemplateElement[value.raw=@]'].map(
          (selector) => ({
            selector: selector.replace('@', '/\\(\\?<[A-Za-z_$]/'),
            message: "Hermes drops a match's named groups: use positional ones.",
          }),
        ),
        {
          selector: 'ImportDeclaration[source.value=d3-array] [imported.name=/^(median|quantile)$/]',
          message: 'These give undefined on Hermes: use src/utils/quantile.',
        },
      ],
    },
  },
  // Outside React, `use` is an ordinary name.
  { files: ['{bench,e2e,scripts,src/libs,src/utils}/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{app,components,src}/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { boundaries },
    settings: {
      'boundaries/root-path': __dirname,
      'boundaries/elements': elements,
      'boundaries/files': [{ category: 'test', pattern: tests }],
    },
    rules: {
      'boundaries/dependencies': ['error', { default: 'disallow', checkUnknownLocals: true, policies }],
      'boundaries/no-unknown-files': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  barred(['{app,components,src}/**/*.{ts,tsx}'], everyIcon),
  barred(['src/{libs,utils}/**/*.{ts,tsx}'], react, system),
  barred(['src/libs/{db,platform}/**/*.{ts,tsx}'], react),
]);
