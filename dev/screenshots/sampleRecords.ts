// Fictional stored data for the screenshots.
import type {components} from '../../src/definitions/api';
import {BUILT_IN_CUISINES, type Cuisine} from '../../src/entities/Cuisine';
import {createCustomCuisine} from '../../src/entities/customCuisine';
import {chooseVenue, createCoupleDecision, createRandomDecision, type Decision} from '../../src/entities/Decision';
import {DEFAULT_PREFERENCES, type Preferences} from '../../src/entities/Preferences';
import {DAY_MS} from '../../src/utils/time';

type ApiVenue = components['schemas']['Venue'];

export const NOW = Date.parse('2027-01-15T18:42:00Z');

export const LONG_LABEL = 'Chief Snack Reviewer';
export const LONG_CUISINE = createCustomCuisine('Southeast Asian street noodles', NOW);
export const LONG_VENUE_NAME = 'The Original Golden Lemongrass Riverside Noodle House and Midnight Supper Garden';

export function getCuisine(cuisineId: string): Cuisine {
    return BUILT_IN_CUISINES.find(cuisine => cuisine.id === cuisineId)!;
}

export function createApiVenue(fields: Partial<ApiVenue>): ApiVenue {
    return {
        id: 'v_1',
        name: 'Baan Thai',
        lat: 51.509,
        lon: -0.125,
        address: '',
        rating: null,
        reviewCount: null,
        categoryKeys: ['thai'],
        phone: null,
        website: null,
        hours: null,
        ...fields,
    };
}

export function createDecision(
    result: Cuisine,
    dayCount: number,
    winner?: 'a' | 'b' | 'both',
    venueName?: string,
): Decision {
    const rolledAt = NOW - dayCount * DAY_MS;
    const getPicks = (hasResult: boolean): Cuisine[] => [
        hasResult ? result : getCuisine('chicken'),
        getCuisine('korean'),
        getCuisine('sushi'),
    ];
    const decision = winner
        ? createCoupleDecision({picksA: getPicks(winner !== 'b'), picksB: getPicks(winner !== 'a')}, result, rolledAt)
        : createRandomDecision(result, rolledAt);
    const venue = {...createApiVenue({name: venueName, address: '4 Mill St'}), fetchedAt: rolledAt};
    return venueName ? chooseVenue(decision, venue, [{text: 'Fictional sample venues', url: null}]) : decision;
}

export const HISTORY = [
    createDecision(getCuisine('thai'), 1, 'both', 'Baan Thai'),
    createDecision(getCuisine('burger'), 6),
    createDecision(getCuisine('turkish'), 12, 'a', 'Anatolia'),
    createDecision(getCuisine('french'), 16, 'b', 'Le Petit Four'),
    createDecision(getCuisine('vietnamese'), 27, undefined, 'Pho Corner'),
    createDecision(getCuisine('mexican'), 34, 'a', 'La Plaza'),
    createDecision(getCuisine('steak_house'), 41),
];

/** `decisions` are newest first. */
export function createDecisionEntries(decisions: readonly Decision[]): Record<string, string> {
    const records = decisions.map(decision => [`decision:${decision.id}`, JSON.stringify(decision)]);
    return {...Object.fromEntries(records), latestDecisionId: decisions[0].id};
}

export function createSubscriberEntries(preferences: Partial<Preferences> = {}): Record<string, string> {
    const entitlement = JSON.stringify({
        isActive: true,
        productId: 'plus.yearly',
        expiresAt: NOW + 300 * DAY_MS,
        lastCheckedAt: NOW,
    });
    return {
        entitlement,
        'dev:storeAccount': entitlement,
        preferences: JSON.stringify({...DEFAULT_PREFERENCES, ...preferences}),
    };
}
