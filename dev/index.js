// The entry point of debug builds on a simulator, an emulator or a phone.
import {Platform, TurboModuleRegistry} from 'react-native';
import {createDeviceServices} from '../src/createDeviceServices';
import {startApp} from '../src/startApp';
import {FakeBilling} from './FakeBilling';

// A device that loaded this bundle can reach Metro, and Metro forwards /api to the server (dev/metro.config.js).
const bundleUrl = new URL(TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL);
const services = createDeviceServices({apiUrl: `${bundleUrl.origin}/api`, billing: new FakeBilling()});

// Google Maps requires an API key; Apple Maps does not. With a null VenueMap, the Map screen shows the list alone.
const isMapAvailable = Platform.OS === 'ios' || Boolean(process.env.GOOGLE_MAPS_API_KEY);

startApp(isMapAvailable ? services : {...services, VenueMap: null});
