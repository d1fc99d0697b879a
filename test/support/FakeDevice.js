export const LONDON = {lat: 51.50724, lon: -0.12761};

/** The state of the phone that the native module mocks report. */
class FakeDevice {
    reset() {
        /** Null when the position is denied or unavailable. */
        this.position = LONDON;
        this.isConnected = true;
        this.isMotionReduced = false;
        this.connectionListeners = new Set();
        this.appStateListeners = new Set();
    }

    setConnected(isConnected) {
        this.isConnected = isConnected;
        this.connectionListeners.forEach(listener => listener({isConnected}));
    }

    setAppState(state) {
        [...this.appStateListeners].forEach(listener => listener(state));
    }
}

export const device = new FakeDevice();

export const netInfoModule = {
    configure: jest.fn(),
    addEventListener(listener) {
        device.connectionListeners.add(listener);
        listener({isConnected: device.isConnected});
    },
};

export const geolocationModule = {
    setRNConfiguration: jest.fn(),
    getCurrentPosition: jest.fn((onSuccess, onError) =>
        device.position
            ? onSuccess({coords: {latitude: device.position.lat, longitude: device.position.lon}})
            : onError({code: 1, message: 'Permission denied'}),
    ),
};

export function addAppStateListener(eventName, listener) {
    device.appStateListeners.add(listener);
    return {remove: () => device.appStateListeners.delete(listener)};
}
