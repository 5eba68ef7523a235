const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gluestack-ui',
  '@gorhom',
  '@rnmapbox',
  '@shopify/flash-list',
  'lucide-react-native',
  'geodesy',
];

const sharedConfig = {
  roots: [
    '<rootDir>/src',
    '<rootDir>/dev',
    '<rootDir>/test',
    '<rootDir>/manager',
    '<rootDir>/theme',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/dev/dist'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@theme/(.*)$': '<rootDir>/theme/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

// Code without React runs in plain Node, which starts faster and has a real fetch.
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testEnvironment: 'node',
  // Drizzle reads these globals constantly, and a lookup through Jest's sandbox is slow.
  sandboxInjectedGlobals: ['Object', 'Array', 'Symbol'],
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/adapters/native/'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
          ['inline-import', { extensions: ['.sql'] }],
        ],
      },
    ],
  },
};

const nativeProject = {
  ...sharedConfig,
  displayName: 'native',
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx', '<rootDir>/src/adapters/native/**/*.test.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
};

module.exports = {
  projects: [logicProject, nativeProject],
  // On a cold cache, the first test that renders the router also transforms every screen.
  testTimeout: 120_000,
  // On 2 cores one worker runs every file; this restarts it when its heap has grown.
  workerIdleMemoryLimit: '1GB',
};
