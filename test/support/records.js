import AsyncStorage from '@react-native-async-storage/async-storage';
import {BUILT_IN_CUISINES} from '../../src/entities/Cuisine';
import {createRandomDecision} from '../../src/entities/Decision';
import {DEFAULT_PREFERENCES} from '../../src/entities/Preferences';
import {LONDON} from './FakeDevice';

/** A Friday evening in London. */
export const NOW = Date.parse('2027-01-15T18:42:00Z');
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function getCuisine(cuisineId) {
    return BUILT_IN_CUISINES.find(cuisine => cuisine.id === cuisineId);
}

export function createDecision(cuisineId, fields = {}) {
    return {...createRandomDecision(getCuisine(cuisineId), NOW), ...fields};
}

/** A venue `distanceMeters` north of the fake device. */
export function createVenue(name, distanceMeters = 100, fields = {}) {
    return {
        id: `v_${name}`,
        name,
        lat: LONDON.lat + distanceMeters / 111_195,
        lon: LONDON.lon,
        address: '',
        rating: null,
        reviewCount: null,
        categoryKeys: ['pizza'],
        phone: null,
        website: null,
        hours: null,
        fetchedAt: NOW,
        ...fields,
    };
}

/** "Venue 1" to "Venue `count`", nearest first. */
export function createVenues(count, spacingMeters = 100) {
    return Array.from({length: count}, (_, index) => createVenue(`Venue ${index + 1}`, (index + 1) * spacingMeters));
}

/** `periods` are pairs of start and end minutes. */
export function createHours(periods, timeZone = 'Europe/London') {
    return {text: 'rule', timeZone, periods: periods.map(([startMinute, endMinute]) => ({startMinute, endMinute}))};
}

/** The last of `decisions` becomes the latest. */
export async function storeDecisions(...decisions) {
    const records = decisions.map(decision => [`decision:${decision.id}`, JSON.stringify(decision)]);
    await AsyncStorage.setMany({...Object.fromEntries(records), latestDecisionId: decisions.at(-1).id});
}

export async function readStoredDecisions() {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('decision:'));
    return Object.values(await AsyncStorage.getMany(keys)).map(text => JSON.parse(text));
}

export async function storePreferences(fields) {
    await AsyncStorage.setItem('preferences', JSON.stringify({...DEFAULT_PREFERENCES, ...fields}));
}

export async function readStoredPreferences() {
    return JSON.parse(await AsyncStorage.getItem('preferences'));
}

export async function storeCachedEntitlement(fields = {}) {
    const entitlement = {
        isActive: true,
        productId: 'plus.yearly',
        expiresAt: NOW + DAY_MS,
        lastCheckedAt: NOW,
        ...fields,
    };
    await AsyncStorage.setItem('entitlement', JSON.stringify(entitlement));
}
