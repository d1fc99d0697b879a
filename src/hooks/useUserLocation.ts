import {useCallback, useEffect, useRef, useState} from 'react';
import {calculateDistanceMeters, type Position} from '../entities/Position';
import type {Services} from '../services/Services';
import {useAppStateEvent} from './useAppStateEvent';
import {useIsConnected} from './useIsConnected';
import {useServices} from './useScreenContext';

export type UserLocation =
    {status: 'locating' | 'unavailable'; position: null} | {status: 'exact' | 'approximate'; position: Position};

async function findLocation({geolocation, venueApi, connectivity}: Services): Promise<UserLocation> {
    const exactPosition = await geolocation.getPosition().catch(() => null);
    if (exactPosition) {
        return {status: 'exact', position: exactPosition};
    }
    const position = connectivity.getValue() ? await venueApi.getApproximatePosition().catch(() => null) : null;
    return position ? {status: 'approximate', position} : {status: 'unavailable', position: null};
}

/** Keeps a known position when the lookup failed or found the same one, so that the map stays where it is. */
function selectLocation(previous: UserLocation, next: UserLocation): UserLocation {
    if (!previous.position) {
        return next;
    }
    const isUnchanged =
        next.status === previous.status && calculateDistanceMeters(previous.position, next.position) === 0;
    return !next.position || isUnchanged ? previous : next;
}

/**
 * The phone's position, or else the server's estimate. Until it is exact, it is looked up again on return to the
 * foreground and when the connection changes.
 */
export function useUserLocation(): {location: UserLocation; relocate: () => void} {
    const services = useServices();
    const isConnected = useIsConnected();
    const [location, setLocation] = useState<UserLocation>({status: 'locating', position: null});
    const isLookupPending = useRef(false);

    const relocate = useCallback(async (): Promise<void> => {
        if (isLookupPending.current) {
            return;
        }
        isLookupPending.current = true;
        const newLocation = await findLocation(services);
        isLookupPending.current = false;
        setLocation(previous => selectLocation(previous, newLocation));
    }, [services]);

    const isExact = location.status === 'exact';
    useEffect(() => {
        if (!isExact) {
            relocate();
        }
    }, [isExact, isConnected, relocate]);
    useAppStateEvent('active', () => {
        if (!isExact) {
            relocate();
        }
    });

    return {location, relocate};
}
