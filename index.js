// The entry point of release builds. Babel inlines API_URL, and metro.config.js validates it.
import {createDeviceServices} from './src/createDeviceServices';
import {UnavailableBilling} from './src/services/UnavailableBilling';
import {startApp} from './src/startApp';

startApp(createDeviceServices({apiUrl: process.env.API_URL, billing: new UnavailableBilling()}));
