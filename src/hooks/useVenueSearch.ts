import {useEffect, useMemo, useState} from 'react';
import type {Cuisine} from '../entities/Cuisine';
import {type Position, roundPosition} from '../entities/Position';
import {loadVenues, type SearchOutcome, type SearchRequest} from '../services/loadVenues';
import {useIsConnected} from './useIsConnected';
import {useServices, useStores} from './useScreenContext';

export type SearchState = SearchOutcome | {status: 'loading'; result?: undefined};

const LOADING: SearchState = {status: 'loading'};

/** Searches again whenever the rounded `center`, `radiusKm` or the connection changes. */
export function useVenueSearch(
    cuisine: Cuisine,
    center: Position | null,
    radiusKm: number,
): {search: SearchState; retry: () => void} {
    const {venueApi} = useServices();
    const {searchCache} = useStores();
    const isConnected = useIsConnected();
    const [retryCount, setRetryCount] = useState(0);
    const [response, setResponse] = useState<{request: SearchRequest; outcome: SearchOutcome}>();

    const {lat, lon} = center ? roundPosition(center) : {};
    const request = useMemo<SearchRequest>(
        () => ({cuisine, center: lat === undefined || lon === undefined ? null : {lat, lon}, radiusKm, isConnected}),
        [cuisine, lat, lon, radiusKm, isConnected],
    );

    useEffect(() => {
        let isSuperseded = false;
        loadVenues(request, venueApi, searchCache).then(outcome => {
            if (!isSuperseded) {
                setResponse({request, outcome});
            }
        });
        return () => {
            isSuperseded = true;
        };
    }, [request, retryCount, venueApi, searchCache]);

    function retry(): void {
        setResponse(undefined);
        setRetryCount(count => count + 1);
    }

    return {search: response?.request === request ? response.outcome : LOADING, retry};
}
