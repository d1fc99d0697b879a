import type {components} from '../definitions/api';
import type {Venue} from '../entities/Venue';
import {isSearchResult, type SearchQuery, type SearchResult} from '../entities/VenueSearch';

type ApiSchemas = components['schemas'];

function createVenue(apiVenue: ApiSchemas['Venue'], fetchedAt: number): Venue {
    const {id, name, lat, lon, address, rating, reviewCount, categoryKeys, phone, website, hours} = apiVenue;
    return {id, name, lat, lon, address, rating, reviewCount, categoryKeys, phone, website, hours, fetchedAt};
}

/** Throws when `response` does not have the shape that its type declares. */
export function createSearchResult(
    response: ApiSchemas['VenueSearchResponse'],
    query: SearchQuery,
    fetchedAt: number,
): SearchResult {
    const result: SearchResult = {
        query,
        fetchedAt,
        venues: response.venues.map(apiVenue => createVenue(apiVenue, fetchedAt)),
        isTruncated: response.isTruncated,
        hasCoverage: response.hasCoverage,
        attributions: response.attributions,
    };
    if (!isSearchResult(result)) {
        throw new TypeError('The /venues response does not match the VenueSearchResponse schema');
    }
    return result;
}
