import {isArrayOf, isBoolean, isNumber, isObjectOf, isString} from '../utils/guards';
import type {Cuisine} from './Cuisine';
import {type Position, roundPosition} from './Position';
import {type Attribution, isAttribution, isVenue, type Venue} from './Venue';

export const RADIUS_OPTIONS_KM: readonly number[] = [1, 3, 5, 10];

/** Both the request and its cache key. The position is rounded. */
export interface SearchQuery extends Position {
    cuisineId: string;
    categoryKey: string;
    radiusKm: number;
}

export const isSearchQuery = isObjectOf<SearchQuery>({
    cuisineId: isString,
    categoryKey: isString,
    lat: isNumber,
    lon: isNumber,
    radiusKm: isNumber,
});

export interface SearchResult {
    query: SearchQuery;
    /** Epoch milliseconds. */
    fetchedAt: number;
    venues: Venue[];
    isTruncated: boolean;
    hasCoverage: boolean;
    attributions: Attribution[];
}

export const isSearchResult = isObjectOf<SearchResult>({
    query: isSearchQuery,
    fetchedAt: isNumber,
    venues: isArrayOf(isVenue),
    isTruncated: isBoolean,
    hasCoverage: isBoolean,
    attributions: isArrayOf(isAttribution),
});

export function createSearchQuery(cuisine: Cuisine, center: Position, radiusKm: number): SearchQuery {
    return {cuisineId: cuisine.id, categoryKey: cuisine.categoryKey, ...roundPosition(center), radiusKm};
}

export function getQueryKey({cuisineId, lat, lon, radiusKm}: SearchQuery): string {
    return [cuisineId, lat, lon, radiusKm].join(':');
}

/** Returns undefined at the maximum radius. */
export function getNextRadiusKm(radiusKm: number): number | undefined {
    return RADIUS_OPTIONS_KM.find(optionKm => optionKm > radiusKm);
}
