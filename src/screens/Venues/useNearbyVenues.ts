import {useEffect, useMemo, useState} from 'react';
import type {Cuisine} from '../../entities/Cuisine';
import type {Position} from '../../entities/Position';
import {type RankedVenue, rankFreeVenues, rankVenues} from '../../entities/ranking';
import {createRegion, type Region} from '../../entities/Region';
import {useIsSubscribed} from '../../hooks/useIsSubscribed';
import {usePreferences} from '../../hooks/usePreferences';
import {type UserLocation, useUserLocation} from '../../hooks/useUserLocation';
import {type SearchState, useVenueSearch} from '../../hooks/useVenueSearch';

// The map zooms to this many of the best-ranked venues.
const FITTED_VENUE_COUNT = 10;

export interface NearbyVenues {
    cuisine: Cuisine;
    location: UserLocation;
    search: SearchState;
    radiusKm: number;
    /** The venues that this user may see, in their sort order. */
    rankedVenues: RankedVenue[];
    /** The region that the map should show; null leaves the map where it is. */
    fittedRegion: Region | null;
    setRadiusKm: (radiusKm: number) => void;
    searchArea: (center: Position) => void;
    searchNearUser: () => void;
    retry: () => void;
}

/** Combines the user's location, the search and the ranking. */
export function useNearbyVenues(cuisine: Cuisine): NearbyVenues {
    const {defaultRadiusKm, sortOrder} = usePreferences();
    const isSubscribed = useIsSubscribed();
    const {location, relocate} = useUserLocation();
    const [radiusKm, setRadiusKm] = useState(defaultRadiusKm);
    const [areaCenter, setAreaCenter] = useState<Position | null>(null);

    const isLocationExact = location.status === 'exact';
    useEffect(() => {
        if (isLocationExact) {
            setAreaCenter(null);
        }
    }, [isLocationExact]);

    const center = areaCenter ?? location.position;
    const {search, retry} = useVenueSearch(cuisine, center, radiusKm);
    const {result} = search;
    const origin = center ?? result?.query;

    const rankedVenues = useMemo(() => {
        if (!result || !origin) {
            return [];
        }
        return isSubscribed ? rankVenues(result.venues, origin, sortOrder) : rankFreeVenues(result.venues, origin);
    }, [result, origin, isSubscribed, sortOrder]);

    const fittedRegion = useMemo(() => {
        const distances = rankedVenues.slice(0, FITTED_VENUE_COUNT).map(venue => venue.distanceMeters);
        if (origin && distances.length > 0) {
            return createRegion(origin, Math.max(...distances));
        }
        return origin && !areaCenter ? createRegion(origin, radiusKm * 1000) : null;
    }, [rankedVenues, origin, areaCenter, radiusKm]);

    return {
        cuisine,
        location,
        search: search.status === 'noPosition' && location.status === 'locating' ? {status: 'loading'} : search,
        radiusKm,
        rankedVenues,
        fittedRegion,
        setRadiusKm,
        searchArea: ({lat, lon}) => setAreaCenter({lat, lon}),
        searchNearUser: () => {
            setAreaCenter(null);
            relocate();
        },
        retry,
    };
}
