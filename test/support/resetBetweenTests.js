import AsyncStorage from '@react-native-async-storage/async-storage';
import fastCheck from 'fast-check';
import {AppState, Dimensions, Linking} from 'react-native';
import {addAppStateListener, device} from './FakeDevice';
import {venueServer} from './FakeVenueServer';
import {NOW} from './records';
import {createSpy, restoreSpies} from './spies';

fastCheck.configureGlobal({seed: 20270115});

// The navigation library's mock warns about its own use of remx on every import.
const {warn} = console;
console.warn = (message, ...details) => String(message).startsWith('[remx]') || warn(message, ...details);

let consoleError;

beforeEach(async () => {
    jest.clearAllMocks();
    jest.useFakeTimers({now: NOW});
    await AsyncStorage.clear();
    Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
    consoleError = createSpy(console, 'error');
    device.reset();
    venueServer.reset();
    global.fetch = venueServer.handleRequest;
    AppState.addEventListener.mockImplementation(addAppStateListener);
    Linking.openURL.mockResolvedValue();
    Linking.openSettings.mockResolvedValue();
});

afterEach(() => {
    const loggedErrors = consoleError.mock.calls;
    restoreSpies();
    jest.clearAllTimers();
    expect(loggedErrors).toEqual([]);
});
