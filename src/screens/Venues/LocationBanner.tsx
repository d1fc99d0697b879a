import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useServices, useStores} from '../../hooks/useScreenContext';
import type {UserLocation} from '../../hooks/useUserLocation';
import type {NearbyVenues} from './useNearbyVenues';

const TITLES: Partial<Record<UserLocation['status'], string>> = {
    approximate: 'Approximate area — enable location for accuracy',
    unavailable: 'Enable location to search near you',
};

export function LocationBanner({
    nearby,
    isFloating,
}: {
    nearby: NearbyVenues;
    isFloating?: boolean;
}): ReactElement | null {
    const {geolocation} = useServices();
    const {notices} = useStores();
    const title = TITLES[nearby.location.status];
    if (!title || nearby.search.status === 'offline') {
        return null;
    }
    return (
        <Banner
            icon="map-marker-question-outline"
            title={title}
            isFloating={isFloating}
            onPress={() =>
                geolocation
                    .openSettings()
                    .catch(() => notices.show({message: "Couldn't open your phone's settings. Allow location there."}))
            }
        />
    );
}
