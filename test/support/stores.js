import AsyncStorage from '@react-native-async-storage/async-storage';
import {FakeBilling} from '../../dev/FakeBilling';
import {createStores, loadStores} from '../../src/services/stores/createStores';

/** The stores of a fresh launch. */
export async function openStores(billing = new FakeBilling()) {
    const stores = createStores(AsyncStorage, billing);
    await loadStores(stores);
    return stores;
}
