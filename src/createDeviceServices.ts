import {NativeVenueMap} from './components/NativeVenueMap';
import type {Billing} from './services/Billing';
import {DeviceGeolocation} from './services/DeviceGeolocation';
import {NativeNavigator} from './services/NativeNavigator';
import {observeDeviceConnectivity} from './services/observeDeviceConnectivity';
import type {Services} from './services/Services';
import {showConfirmationAlert} from './services/showConfirmationAlert';
import {VenueApi} from './services/VenueApi';

interface DeviceOptions {
    apiUrl: string;
    billing: Billing;
}

export function createDeviceServices({apiUrl, billing}: DeviceOptions): Services {
    return {
        navigator: new NativeNavigator(),
        VenueMap: NativeVenueMap,
        geolocation: new DeviceGeolocation(),
        connectivity: observeDeviceConnectivity(),
        billing,
        venueApi: new VenueApi(apiUrl),
        requestConfirmation: showConfirmationAlert,
    };
}
