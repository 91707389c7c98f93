const ignored = ['/node_modules/', '<rootDir>/e2e/'];
const esmOnly =
  'd3-|internmap|p-limit|yocto-queue|pretty-bytes|filenamify|filename-reserved-regex|html-escaper|@kayahr';

/** React-free code: only types and module syntax are compiled, so it starts at once. */
const node = {
  displayName: 'node',
  // Jest's sandbox makes each look-up of a global slow, which numeric loops feel.
  sandboxInjectedGlobals: ['Math'],
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: [...ignored, '\\.native\\.test\\.ts$'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${esmOnly})`],
};

/** Components (`*.test.tsx`) and the phone's adapters (`*.native.test.ts`). */
function phone(system) {
  const { transform } = require(`jest-expo/${system}/jest-preset`);
  return {
    displayName: system,
    preset: `jest-expo/${system}`,
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    testPathIgnorePatterns: ignored,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/src/app/testing/phoneSetup.js'],
    transform: {
      '\\.mjs$': transform['\\.[jt]sx?$'],
      '\\.sgy$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!@?react-native|@?expo|standard-navigation|@shopify|lucide|immer|@reduxjs|redux|react-redux|${esmOnly})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { testTimeout: 180_000, projects: [node, phone('ios'), phone('android')] };
