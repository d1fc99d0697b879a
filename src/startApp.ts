import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppState} from 'react-native';
import {createScreenRoot} from './screens/createScreenRoot';
import type {Services} from './services/Services';
import {createStores, loadStores} from './services/stores/createStores';

export function startApp(services: Services): void {
    // The default AsyncStorage instance is the one that iOS excludes from backups.
    const stores = createStores(AsyncStorage, services.billing);

    function refreshStores(): void {
        stores.subscription.refresh();
        stores.searchCache.deleteExpired();
    }

    AppState.addEventListener('change', state => {
        if (state === 'active') {
            refreshStores();
        }
    });

    services.navigator.start(createScreenRoot(services, stores), async () => {
        await loadStores(stores);
        refreshStores();
    });
}
