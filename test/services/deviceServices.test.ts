import {PermissionsAndroid, Platform} from 'react-native';
import {DeviceGeolocation} from '../../src/services/DeviceGeolocation';
import {observeDeviceConnectivity} from '../../src/services/observeDeviceConnectivity';
import {geolocationModule, netInfoModule} from '../support/FakeDevice';
import {createSpy} from '../support/spies';

test("NetInfo's probe of a third-party host is off", () => {
    observeDeviceConnectivity();

    expect(netInfoModule.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('geolocation asks for when-in-use permission only', async () => {
    await new DeviceGeolocation().getPosition();

    expect(geolocationModule.setRNConfiguration.mock.calls[0][0]).toMatchObject({
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
    });
});

test('a position request has a timeout', async () => {
    await new DeviceGeolocation().getPosition();

    expect(geolocationModule.getCurrentPosition.mock.calls[0][2].timeout).toBe(8000);
});

describe('on Android', () => {
    function mockPermissionDialog(permissionsToGrant) {
        let grantedPermissions = [];
        createSpy(PermissionsAndroid, 'check').mockImplementation(async name => grantedPermissions.includes(name));
        return createSpy(PermissionsAndroid, 'requestMultiple').mockImplementation(async () => {
            grantedPermissions = permissionsToGrant;
        });
    }

    beforeEach(() => {
        Platform.OS = 'android';
    });

    afterEach(() => {
        Platform.OS = 'ios';
    });

    test('a coarse-only grant gives a position', async () => {
        mockPermissionDialog(['android.permission.ACCESS_COARSE_LOCATION']);

        expect(await new DeviceGeolocation().getPosition()).toEqual({lat: 51.50724, lon: -0.12761});
    });

    test('a denial is not followed by a second prompt', async () => {
        const requestMultiple = mockPermissionDialog([]);
        const geolocation = new DeviceGeolocation();

        await Promise.allSettled([geolocation.getPosition()]);
        await Promise.allSettled([geolocation.getPosition()]);

        expect(requestMultiple).toHaveBeenCalledTimes(1);
    });
});
