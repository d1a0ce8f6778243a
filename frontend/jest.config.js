const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/.cache'],
  // These packages publish only ES modules or untranspiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@sentry/react-native|@shopify/flash-list|standard-navigation|uuid))',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    // Metro bundles the gesture handler's source. In its CommonJS build, the worklets
    // plugin does not recognize the gesture callbacks and leaves them unconverted.
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    preset: `jest-expo/${platform}`,
    // The preset's transform, with the React Compiler that app.config.ts turns on for Metro.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: {
            name: 'metro',
            bundler: 'jest',
            platform,
            supportsReactCompiler: true,
          },
        },
      ],
    },
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      '<rootDir>/test/remove-unsupported-intl.ts',
      '<rootDir>/test/disable-animations.ts',
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/mock-native-modules.ts'],
  };
}

module.exports = {
  // The first test of a cold run waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/remove-unsupported-intl.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
