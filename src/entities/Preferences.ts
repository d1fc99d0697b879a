import {removeItem, toggleItem} from '../utils/arrays';
import {isArrayOf, isObjectOf, isOneOf, isString} from '../utils/guards';
import type {Partner} from './couple';
import {BUILT_IN_CUISINES, type Cuisine, isCuisine} from './Cuisine';
import {SORT_ORDERS, type SortOrder} from './ranking';
import {RADIUS_OPTIONS_KM} from './VenueSearch';

export const MAX_LABEL_LENGTH = 20;

export interface Preferences {
    partnerALabel: string;
    partnerBLabel: string;
    favouriteCuisineIds: string[];
    excludedCuisineIds: string[];
    customCuisines: Cuisine[];
    defaultRadiusKm: number;
    sortOrder: SortOrder;
}

export type CuisineListName = 'favouriteCuisineIds' | 'excludedCuisineIds';

export const isPreferences = isObjectOf<Preferences>({
    partnerALabel: isString,
    partnerBLabel: isString,
    favouriteCuisineIds: isArrayOf(isString),
    excludedCuisineIds: isArrayOf(isString),
    customCuisines: isArrayOf(isCuisine),
    defaultRadiusKm: isOneOf(RADIUS_OPTIONS_KM),
    sortOrder: isOneOf(SORT_ORDERS),
});

export const DEFAULT_PREFERENCES: Preferences = {
    partnerALabel: 'Partner A',
    partnerBLabel: 'Partner B',
    favouriteCuisineIds: [],
    excludedCuisineIds: [],
    customCuisines: [],
    defaultRadiusKm: 3,
    sortOrder: 'distance',
};

const LABEL_FIELDS = {a: 'partnerALabel', b: 'partnerBLabel'} as const;

export function getPartnerLabel(preferences: Preferences, partner: Partner): string {
    return preferences[LABEL_FIELDS[partner]];
}

/** A blank `label` restores the default. */
export function setPartnerLabel(preferences: Preferences, partner: Partner, label: string): Preferences {
    const trimmedLabel = [...label.trim()].slice(0, MAX_LABEL_LENGTH).join('');
    return {...preferences, [LABEL_FIELDS[partner]]: trimmedLabel || getPartnerLabel(DEFAULT_PREFERENCES, partner)};
}

function removeFromLists(preferences: Preferences, cuisineId: string): Preferences {
    return {
        ...preferences,
        favouriteCuisineIds: removeItem(preferences.favouriteCuisineIds, cuisineId),
        excludedCuisineIds: removeItem(preferences.excludedCuisineIds, cuisineId),
    };
}

/** Adding a cuisine to one list removes it from the other. */
export function toggleCuisine(preferences: Preferences, listName: CuisineListName, cuisineId: string): Preferences {
    return {...removeFromLists(preferences, cuisineId), [listName]: toggleItem(preferences[listName], cuisineId)};
}

export function addCustomCuisine(preferences: Preferences, cuisine: Cuisine): Preferences {
    return {...preferences, customCuisines: [...preferences.customCuisines, cuisine]};
}

export function removeCustomCuisine(preferences: Preferences, cuisineId: string): Preferences {
    return {
        ...removeFromLists(preferences, cuisineId),
        customCuisines: preferences.customCuisines.filter(cuisine => cuisine.id !== cuisineId),
    };
}

export function getAllCuisines(preferences: Preferences): Cuisine[] {
    return [...BUILT_IN_CUISINES, ...preferences.customCuisines];
}

/** The cuisines of the pick grid, favourites first. */
export function getPickableCuisines(preferences: Preferences): Cuisine[] {
    const isFavourite = (cuisine: Cuisine): boolean => preferences.favouriteCuisineIds.includes(cuisine.id);
    const cuisines = getAllCuisines(preferences);
    return [...cuisines.filter(isFavourite), ...cuisines.filter(cuisine => !isFavourite(cuisine))];
}

/** The cuisines that random mode draws from. */
export function getEligibleCuisines(preferences: Preferences): Cuisine[] {
    return getAllCuisines(preferences).filter(cuisine => !preferences.excludedCuisineIds.includes(cuisine.id));
}
