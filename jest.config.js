module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // The first test of a file pays for transforming React Native when the cache is cold.
    testTimeout: 180_000,
    resolver: './test/support/resolver.js',
    globalSetup: './test/support/setTimeZone.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', './test/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['./test/support/resetBetweenTests.js'],
    moduleNameMapper: {'\\.svg$': '<rootDir>/test/support/SvgMock.js'},
    // These packages ship untranspiled code.
    transformIgnorePatterns: ['node_modules/(?!(react-native|@react-native|@shopify/flash-list|uuid))'],
};
