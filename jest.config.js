const PUBLISHED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
