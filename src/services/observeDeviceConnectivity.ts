import NetInfo from '@react-native-community/netinfo';
import {ObservableValue} from './Observable';

/** True unless the phone reports that it has no connection. */
export function observeDeviceConnectivity(): ObservableValue<boolean> {
    // By default NetInfo probes a Google address. The app contacts no host but its own server.
    NetInfo.configure({reachabilityShouldRun: () => false});
    const isConnected = new ObservableValue(true);
    NetInfo.addEventListener(state => isConnected.setValue(state.isConnected !== false));
    return isConnected;
}
