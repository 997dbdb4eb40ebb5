const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(build|dist)/'],
};

/** The app as one platform runs it, over the fakes in `tests/phone/fakes`. */
const phone = (platform, ...moreTests) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/*.test.{ts,tsx}', ...moreTests],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^react-native-worklets$': 'react-native-worklets/lib/module/mock',
    // The source, as Metro takes it: worklets are not found in the compiled copy.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  },
  transform: {
    '/src/.+\\.tsx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: [`${__dirname}/tests/phone/importAsRequire.js`],
      },
    ],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/tests/{domain,storage,native}/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.ts$'],
    },
    phone('ios', '<rootDir>/tests/storage/*.phone.test.ts'),
    phone('android'),
  ],
};
