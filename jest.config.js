const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(build|dist)/'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/tests/{domain,storage,native}/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/tests/{services,screens}/*.test.{ts,tsx}'],
      moduleNameMapper: {
        ...shared.moduleNameMapper,
        '^react-native-worklets$': 'react-native-worklets/lib/module/mock',
        // The source, as Metro takes it: worklets are not found in the compiled copy.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
  ],
};
