require('@shopify/flash-list/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-safe-area-context', () => {
    const mock = require('react-native-safe-area-context/jest/mock').default;
    return {
        ...mock,
        initialWindowMetrics: {...mock.initialWindowMetrics, frame: {x: 0, y: 0, width: 390, height: 844}},
    };
});
jest.mock('@react-native-community/netinfo', () => require('./FakeDevice').netInfoModule);
jest.mock('@react-native-community/geolocation', () => require('./FakeDevice').geolocationModule);
jest.mock('react-native-maps', () => require('./MapMock'));
jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: () => require('./FakeDevice').device.isMotionReduced,
}));
// The iOS BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
    jest.requireActual('react-native/Libraries/Utilities/BackHandler.android.js'),
);

// The tests run on a phone whose locale is British English.
const {DateTimeFormat} = Intl;
Intl.DateTimeFormat = function createDateTimeFormat(locale = 'en-GB', options) {
    return new DateTimeFormat(locale, options);
};
