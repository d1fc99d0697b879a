import type {paths} from '../definitions/api';
import type {Position} from '../entities/Position';
import type {SearchQuery, SearchResult} from '../entities/VenueSearch';
import {createPosition} from '../factories/positionFactory';
import {createSearchResult} from '../factories/searchResultFactory';
import {awaitWithTimeout, REQUEST_TIMEOUT_MS} from '../utils/time';

type Path = '/venues' | '/locate';
type QueryParameters<P extends Path> = paths[P]['get']['parameters']['query'];
type ResponseBody<P extends Path> = paths[P]['get']['responses'][200]['content']['application/json'];

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

/** The Forkflip server. Every method rejects on a timeout, an error status or a malformed response. */
export class VenueApi {
    constructor(
        private readonly baseUrl: string,
        private readonly sendRequest: FetchFunction = (url, init) => fetch(url, init),
    ) {}

    async searchVenues(query: SearchQuery): Promise<SearchResult> {
        const {categoryKey, lat, lon, radiusKm} = query;
        const response = await this.getJson('/venues', {categoryKey, lat, lon, radiusKm});
        return createSearchResult(response, query, Date.now());
    }

    /** The server's estimate from the IP address of the request. */
    async getApproximatePosition(): Promise<Position> {
        return createPosition(await this.getJson('/locate', undefined));
    }

    private async getJson<P extends Path>(path: P, parameters: QueryParameters<P>): Promise<ResponseBody<P>> {
        const queryString = Object.entries(parameters ?? {})
            .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
            .join('&');
        const url = this.baseUrl.replace(/\/$/, '') + path + (queryString && `?${queryString}`);
        const controller = new AbortController();
        const body = this.sendRequest(url, {credentials: 'omit', signal: controller.signal}).then(response => {
            if (!response.ok) {
                throw new Error(`GET ${path} returned status ${response.status}`);
            }
            return response.json() as Promise<ResponseBody<P>>;
        });
        try {
            return await awaitWithTimeout(body, REQUEST_TIMEOUT_MS);
        } catch (error) {
            controller.abort();
            throw error;
        }
    }
}
