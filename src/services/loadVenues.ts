import type {Cuisine} from '../entities/Cuisine';
import type {Position} from '../entities/Position';
import {createSearchQuery, type SearchResult} from '../entities/VenueSearch';
import type {SearchCache} from './stores/SearchCache';
import type {VenueApi} from './VenueApi';

export interface SearchRequest {
    cuisine: Cuisine;
    /** Null while no position is known. */
    center: Position | null;
    radiusKm: number;
    isConnected: boolean;
}

export type SearchOutcome =
    | {status: 'noPosition' | 'offline' | 'error'; result?: undefined}
    /** `saved` is a cached result that stands in for a search while offline. */
    | {status: 'loaded' | 'saved'; result: SearchResult};

/** Answers from the cache where it can, and otherwise from the server. Never rejects. */
export async function loadVenues(
    {cuisine, center, radiusKm, isConnected}: SearchRequest,
    venueApi: VenueApi,
    searchCache: SearchCache,
): Promise<SearchOutcome> {
    const query = center && createSearchQuery(cuisine, center, radiusKm);
    const cachedResult = query && (await searchCache.findExact(query));
    if (!isConnected) {
        const result = cachedResult ?? (await searchCache.findNewest(cuisine.id, center));
        // An empty result would suggest a wider search, which cannot run offline.
        return result?.venues.length ? {status: 'saved', result} : {status: 'offline'};
    }
    if (!query) {
        return {status: 'noPosition'};
    }
    if (cachedResult) {
        return {status: 'loaded', result: cachedResult};
    }
    try {
        const result = await venueApi.searchVenues(query);
        // An area with no coverage is not cached, so that it works as soon as the server has it.
        if (result.hasCoverage) {
            searchCache.save(result);
        }
        return {status: 'loaded', result};
    } catch {
        return {status: 'error'};
    }
}
