import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useServices, useStores} from '../../hooks/useScreenContext';
import type {UserLocation} from '../../hooks/useUserLocation';

const TITLES: Partial<Record<UserLocation['status'], string>> = {
    approximate: 'Approximate area — enable location for accuracy',
    unavailable: 'Enable location to search near you',
};

export function LocationBanner({status}: {status: UserLocation['status']}): ReactElement | null {
    const {geolocation} = useServices();
    const {notices} = useStores();
    const title = TITLES[status];
    if (!title) {
        return null;
    }
    return (
        <Banner
            icon="map-marker-question-outline"
            title={title}
            isFloating
            onPress={() =>
                geolocation
                    .openSettings()
                    .catch(() => notices.show({message: "Couldn't open your phone's settings. Allow location there."}))
            }
        />
    );
}
