import AsyncStorage from '@react-native-async-storage/async-storage';
import {createSearchQuery} from '../../src/entities/VenueSearch';
import {LONDON} from '../support/FakeDevice';
import {createHours, createVenues, DAY_MS, getCuisine, NOW} from '../support/records';
import {createSpy} from '../support/spies';
import {openStores} from '../support/stores';

let searchCache;

function createResult({center = LONDON, radiusKm = 3, venues = createVenues(2)} = {}) {
    const query = createSearchQuery(getCuisine('pizza'), center, radiusKm);
    return {query, fetchedAt: Date.now(), venues, isTruncated: false, hasCoverage: true, attributions: []};
}

async function saveResult(options) {
    const result = createResult(options);
    await searchCache.save(result);
    return result;
}

async function readStoredTexts() {
    return Object.values(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

function createLargeVenues() {
    const periods = Array.from({length: 14}, (_, index) => [index * 700, index * 700 + 300]);
    return createVenues(1000, 1).map(venue => ({...venue, address: 'x'.repeat(300), hours: createHours(periods)}));
}

beforeEach(async () => {
    ({searchCache} = await openStores());
});

test.each([0, 1, 1000])('a result of %d venues reads back whole', async venueCount => {
    const result = await saveResult({venues: createVenues(venueCount)});

    expect(await searchCache.findExact(result.query)).toEqual(result);
});

test('a result expires after 24 hours', async () => {
    const {query} = await saveResult();

    jest.setSystemTime(NOW + DAY_MS);

    expect(await searchCache.findExact(query)).toBeUndefined();
});

test('expired results are deleted from storage', async () => {
    await saveResult();
    jest.setSystemTime(NOW + DAY_MS);

    await searchCache.deleteExpired();

    expect((await readStoredTexts()).join()).not.toContain('51.507');
});

test('the 31st search evicts the oldest', async () => {
    const oldest = await saveResult();

    for (let lat = 1; lat <= 30; lat++) {
        await saveResult({center: {lat, lon: 0}});
    }

    expect(await searchCache.findExact(oldest.query)).toBeUndefined();
});

test('large results stay within the size cap', async () => {
    for (const radiusKm of [3, 5, 10]) {
        await saveResult({radiusKm, venues: createLargeVenues()});
    }

    expect((await readStoredTexts()).join('').length).toBeLessThan(2_010_000);
});

test('a result of more than 1 MB is stored in values of less', async () => {
    await saveResult({venues: createLargeVenues()});

    const sizes = (await readStoredTexts()).map(text => text.length);
    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(1_000_000);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('findNewest returns the newest search for the cuisine when no position is known', async () => {
    await saveResult();
    const newest = await saveResult({center: {lat: 10, lon: 10}});

    expect(await searchCache.findNewest('pizza', null)).toEqual(newest);
});

test('findNewest skips a search whose radius does not contain the position', async () => {
    await saveResult({radiusKm: 1});

    expect(await searchCache.findNewest('pizza', {lat: LONDON.lat + 0.02, lon: LONDON.lon})).toBeUndefined();
});

test('findNewest ignores other cuisines', async () => {
    await saveResult();

    expect(await searchCache.findNewest('thai', null)).toBeUndefined();
});

test('a failed read is a cache miss', async () => {
    const {query} = await saveResult();
    createSpy(AsyncStorage, 'getMany').mockRejectedValue(new Error('I/O error'));

    expect(await searchCache.findExact(query)).toBeUndefined();
});

test('the cache works again after its index was corrupted', async () => {
    await AsyncStorage.setItem('searchCache:index', '[{');

    const result = await saveResult();

    expect(await searchCache.findExact(result.query)).toEqual(result);
});
