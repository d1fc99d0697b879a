import AsyncStorage from '@react-native-async-storage/async-storage';
import {readStoredPreferences, storePreferences} from '../support/records';
import {createSpy} from '../support/spies';
import {openStores} from '../support/stores';

const setRadius = preferences => ({...preferences, defaultRadiusKm: 10});

async function openStoresWithFailingReads() {
    await storePreferences({partnerALabel: 'Honey'});
    const getItem = createSpy(AsyncStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
    return {stores: await openStores(), restoreReads: () => getItem.mockRestore()};
}

test('a failed read is shown to the user', async () => {
    const {stores} = await openStoresWithFailingReads();

    expect(stores.notices.getValue().message).toBe("Couldn't open your saved dinners and settings.");
});

test('while reads fail, an update does not overwrite the record with defaults', async () => {
    const {stores, restoreReads} = await openStoresWithFailingReads();

    await expect(stores.preferences.update(setRadius)).rejects.toThrow('I/O error');

    restoreReads();
    expect(await readStoredPreferences()).toMatchObject({partnerALabel: 'Honey', defaultRadiusKm: 3});
});

test('once reads work again, an update starts from the stored record', async () => {
    const {stores, restoreReads} = await openStoresWithFailingReads();
    restoreReads();

    await stores.preferences.update(setRadius);

    expect(await readStoredPreferences()).toMatchObject({partnerALabel: 'Honey', defaultRadiusKm: 10});
});

test('an unreadable record is kept when an update replaces it', async () => {
    await AsyncStorage.setItem('preferences', '{"partnerALabel": "Hon');
    const {preferences} = await openStores();

    await preferences.update(setRadius);

    expect(await AsyncStorage.getItem('preferences:unreadable')).toBe('{"partnerALabel": "Hon');
});

test('rapid updates build on each other', async () => {
    const {preferences} = await openStores();

    await Promise.all([preferences.update(setRadius), preferences.update(value => ({...value, sortOrder: 'rating'}))]);

    expect(await readStoredPreferences()).toMatchObject({defaultRadiusKm: 10, sortOrder: 'rating'});
});
