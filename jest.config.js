const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** The shipped entry point with its real adapters, as each phone's bundler would resolve it. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/nativeModules.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/phone/stylesheet.ts', ...moduleNameMapper },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@gorhom|@notifee|axios|@shopify|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 300_000,
  // Over the phone tests a worker grows to a gigabyte, and on a busy machine is then too slow to exit.
  workerIdleMemoryLimit: '200MB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{constants,db,formula,helpers,locales,schemas,services}/**/*.test.ts'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
