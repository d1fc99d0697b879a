import NativeGeolocation from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import type {Position} from '../entities/Position';
import {MINUTE_MS} from '../utils/time';
import type {Geolocation} from './Geolocation';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

export class DeviceGeolocation implements Geolocation {
    private hasRequestedAndroidPermission = false;

    constructor() {
        NativeGeolocation.setRNConfiguration({
            // The library's own Android request would prompt again on every call after a coarse-only grant.
            skipPermissionRequests: Platform.OS === 'android',
            authorizationLevel: 'whenInUse',
            enableBackgroundLocationUpdates: false,
            locationProvider: 'android',
        });
    }

    async getPosition(): Promise<Position> {
        if (Platform.OS === 'android' && !(await this.requestAndroidPermission())) {
            throw new Error('ACCESS_COARSE_LOCATION is not granted');
        }
        return new Promise((resolve, reject) =>
            NativeGeolocation.getCurrentPosition(
                ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
                reject,
                {timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS, enableHighAccuracy: false},
            ),
        );
    }

    openSettings(): Promise<void> {
        return Linking.openSettings();
    }

    /** Prompts at most once a launch: closing the dialog foregrounds the app, which asks for the position again. */
    private async requestAndroidPermission(): Promise<boolean> {
        const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PermissionsAndroid.PERMISSIONS;
        if (!this.hasRequestedAndroidPermission && !(await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))) {
            this.hasRequestedAndroidPermission = true;
            await PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
        }
        return PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
    }
}
