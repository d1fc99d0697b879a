// The entry point of the browser preview.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {Dimensions} from 'react-native';
import type {Confirmation} from '../../src/services/Services';
import {VenueApi} from '../../src/services/VenueApi';
import {startApp} from '../../src/startApp';
import {FakeBilling} from '../FakeBilling';
import {ControlPanel} from './ControlPanel';
import {FakeGeolocation} from './FakeGeolocation';
import {FakeNetwork} from './FakeNetwork';
import {PhoneFrame} from './PhoneFrame';
import {PreviewMap} from './PreviewMap';
import {PreviewNavigator} from './PreviewNavigator';
import {PHONES, readSettings, type SettingName, writeSetting} from './previewSettings';
import {suppressClicksAfterDrags} from './suppressClicksAfterDrags';

const navigator = new PreviewNavigator();
const geolocation = new FakeGeolocation();
const network = new FakeNetwork();
const billing = new FakeBilling(showConfirmationDialog);
const root = createRoot(document.getElementById('root')!);

function changeSetting(name: SettingName, value: string): void {
    writeSetting(name, value);
    if (name === 'text') {
        window.location.reload();
    } else {
        applySettings();
    }
}

async function showConfirmationDialog({title, message}: Confirmation): Promise<boolean> {
    // eslint-disable-next-line no-alert -- the browser's dialog stands in for the native alert
    return window.confirm(`${title}\n\n${message}`);
}

async function clearAppData(): Promise<void> {
    await AsyncStorage.clear();
    window.location.reload();
}

function applySettings(): void {
    const settings = readSettings();
    geolocation.outcome = settings.location;
    billing.outcome = settings.billing;
    network.setOutcome(settings.network);
    // A browser has no font scale. The app reads this value, and preview.css enlarges the text to match.
    Dimensions.get('window').fontScale = Number(settings.text) / 100;
    root.render(
        <>
            <main className={`text-${settings.text}`}>
                <PhoneFrame navigator={navigator} phone={PHONES[settings.phone]} />
            </main>
            <ControlPanel settings={settings} onChange={changeSetting} onClearData={clearAppData} />
        </>,
    );
}

suppressClicksAfterDrags();
applySettings();
startApp({
    navigator,
    VenueMap: PreviewMap,
    geolocation,
    connectivity: network.connectivity,
    billing,
    venueApi: new VenueApi('/api', network.sendRequest),
    requestConfirmation: showConfirmationDialog,
});
