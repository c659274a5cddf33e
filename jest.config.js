const LAME_TRANSFORM = { 'lamejs\\.iife\\.js$': '<rootDir>/scripts/jest/lameTransformer.js' };
const UNCOMPILED_PACKAGES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@breezystack';

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/phone'],
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/phone/**/*.test.ts?(x)'],
    transform: { ...LAME_TRANSFORM, ...preset.transform },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
      transform: { ...LAME_TRANSFORM, '\\.ts$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!@breezystack)'],
      // Reading these through Jest's sandbox makes the signal-processing loops many times slower.
      sandboxInjectedGlobals: ['Math'],
      setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
