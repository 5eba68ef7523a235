const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

// Highest first. A layer imports only itself and the layers after it.
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['db', 'api', 'adapters'],
  ['lib'],
];
const firstLayerWithoutReact = layers.findIndex(([name]) => name === 'services');

const toolingPattern = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Production code does not import dev/, test/ or bench/.',
};
const nativeAdapterPattern = {
  regex: '^@/adapters/native',
  message: 'Only index.tsx imports native adapters.',
};
const barrelPattern = {
  regex: '^(lucide-react-native|date-fns|@fortawesome/free-solid-svg-icons)$',
  allowTypeImports: true,
  message: 'Import the single module; the barrel adds megabytes to the bundle.',
};
const reactPattern = {
  regex: '^(react|react-native|expo)(-|/|$)',
  allowTypeImports: true,
  message: 'This layer runs without React and reaches the device through adapters.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayer(name, layerIndex) {
  const higherLayers = layers.slice(0, layerIndex).flat().join('|');
  const directionPattern = {
    regex: `^@/(?!api/generated)(${higherLayers})/`,
    message: `src/${name} does not import a higher layer.`,
  };
  const isWithoutReact = layerIndex >= firstLayerWithoutReact && name !== 'adapters';
  return restrictImports(
    [`src/${name}/**`],
    [
      toolingPattern,
      barrelPattern,
      directionPattern,
      ...(name === 'adapters' ? [] : [nativeAdapterPattern]),
      ...(isWithoutReact ? [reactPattern] : []),
    ],
  );
}

module.exports = defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.data/',
      'assets/',
      'server/',
      'src/api/generated/',
      'src/db/migrations/',
      'test-results/',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-require-imports': 'off',
      'simple-import-sort/imports': 'error',
      // tsc reports these, and much faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A Playwright fixture must destructure its first parameter, and its `use` is not React's hook.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  layers.flatMap((names, layerIndex) => names.map((name) => restrictLayer(name, layerIndex))),
  restrictImports(
    ['manager/src/**'],
    [
      toolingPattern,
      {
        regex: '^@/(?!lib/|api/generated|translations)',
        message: 'The manager imports only src/lib, src/api/generated and src/translations.',
      },
    ],
  ),
);
