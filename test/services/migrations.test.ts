import AsyncStorage from '@react-native-async-storage/async-storage';
import {migrateStorage} from '../../src/migrations/migrateStorage';
// What release 1.0.0 stores. This file never changes.
import version1Entries from './storageVersion1.json';
import {createDecision} from '../support/records';
import {openStores} from '../support/stores';

describe('data of schema version 1', () => {
    beforeEach(() => AsyncStorage.setMany(version1Entries));

    test('opens with its decisions', async () => {
        const {decisions} = await openStores();

        await decisions.loadHistory();

        expect(decisions.getHistory()).toMatchObject([
            {mode: 'couple', resultCuisineName: 'Thai', rerollCount: 2, chosenVenue: {name: 'Baan Thai', rating: 4.4}},
            {mode: 'random', resultCuisineName: 'Georgian', chosenVenue: null},
        ]);
    });

    test('opens with its preferences', async () => {
        expect((await openStores()).preferences.getValue()).toMatchObject({
            partnerALabel: 'Honey',
            partnerBLabel: 'Chef',
            favouriteCuisineIds: ['thai'],
            excludedCuisineIds: ['seafood'],
            customCuisines: [{name: 'Georgian'}],
            defaultRadiusKm: 5,
            sortOrder: 'rating',
        });
    });

    test('opens with its entitlement', async () => {
        expect((await openStores()).subscription.isSubscribed()).toBe(true);
    });
});

test('a fresh install records the current version', async () => {
    await openStores();

    expect(await AsyncStorage.getItem('schemaVersion')).toBe('1');
});

test('only the migrations after the stored version run, in order', async () => {
    await AsyncStorage.setItem('schemaVersion', '2');
    const targetVersions = [];

    await migrateStorage(
        AsyncStorage,
        [2, 3, 4].map(version => async () => targetVersions.push(version)),
    );

    expect(targetVersions).toEqual([3, 4]);
});

test('a failed migration leaves the version of the last one that succeeded', async () => {
    await AsyncStorage.setItem('schemaVersion', '1');
    const migrations = [async () => undefined, () => Promise.reject(new Error('Disk full'))];

    await expect(migrateStorage(AsyncStorage, migrations)).rejects.toThrow('Disk full');

    expect(await AsyncStorage.getItem('schemaVersion')).toBe('2');
});

test('data of a newer version is not written to', async () => {
    await AsyncStorage.setItem('schemaVersion', '99');
    const {decisions} = await openStores();

    await decisions.saveRoll(createDecision('thai'));

    expect(await AsyncStorage.getAllKeys()).toEqual(['schemaVersion']);
});
