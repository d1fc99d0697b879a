import {type ReactElement, useMemo} from 'react';
import {createRegion} from '../../entities/Region';
import {useDecision} from '../../hooks/useDecision';
import {useNavigation} from '../../hooks/useScreenContext';
import type {ScreenProps} from '../../utils/routes';
import {DetailSheet} from './DetailSheet';
import {MapFrame} from './MapFrame';

const MAP_RADIUS_METERS = 400;

/** The venue stored with a decision. It needs neither the server nor the user's location. */
export default function Chosen({decisionId}: ScreenProps['Venues/Chosen']): ReactElement {
    const navigation = useNavigation();
    const decision = useDecision(decisionId);
    const venue = decision.chosenVenue;
    if (!venue) {
        throw new Error(`decisionId ${decisionId} has no chosenVenue`);
    }
    const cameraRegion = useMemo(() => createRegion(venue, MAP_RADIUS_METERS), [venue]);
    return (
        <>
            <MapFrame
                cameraRegion={cameraRegion}
                pins={[{venue, rank: null, isSelected: true}]}
                userPosition={null}
                onBack={() => navigation.pop()}
            />
            <DetailSheet
                decision={decision}
                venue={venue}
                attributions={decision.chosenVenueAttributions}
                onChange={() => navigation.push({name: 'Venues/Search', props: {decisionId}})}
            />
        </>
    );
}
