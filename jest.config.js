// These packages publish untranspiled or ES-module-only code.
const transpiledPackages = [
  '.*react-native.*',
  '@exodus',
  '@expo.*',
  '@gorhom',
  '@react-navigation',
  '@shopify',
  'expo.*',
  'react-freeze',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  moduleNameMapper: { '\\.(png|webp)$': '<rootDir>/test/assetModuleId.js' },
  resolver: '<rootDir>/test/resolver.js',
  roots: [
    '<rootDir>/src',
    '<rootDir>/dev',
    '<rootDir>/test',
    '<rootDir>/scripts',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/failOnConsole.js'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // With an empty transform cache, a suite's first render also transpiles React Native.
  testTimeout: 60_000,
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.tsv$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${transpiledPackages.join('|')})/)`,
  ],
};
