import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {getResultCuisine} from '../../entities/Decision';
import {selectPins} from '../../entities/ranking';
import {WORLD_REGION} from '../../entities/Region';
import type {Venue} from '../../entities/Venue';
import {useDecision} from '../../hooks/useDecision';
import {useMapCamera} from '../../hooks/useMapCamera';
import {useNavigation} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import type {ScreenProps} from '../../utils/routes';
import {DetailSheet} from './DetailSheet';
import {LocationBanner} from './LocationBanner';
import {MapFrame} from './MapFrame';
import {ResultsSheet} from './ResultsSheet';
import {useNearbyVenues} from './useNearbyVenues';

export default function Search({decisionId, onRollAgain}: ScreenProps['Venues/Search']): ReactElement {
    const navigation = useNavigation();
    const {isLargeText} = useScreenMetrics();
    const decision = useDecision(decisionId);
    const [cuisine] = useState(() => getResultCuisine(decision));
    const nearby = useNearbyVenues(cuisine);
    const {location, search, rankedVenues} = nearby;
    const camera = useMapCamera(nearby.fittedRegion, WORLD_REGION);
    const [selectedVenueId, setSelectedVenueId] = useState<string | null>(null);
    const selected = rankedVenues.find(({venue}) => venue.id === selectedVenueId);

    const isDetailOpen = selected !== undefined;
    useEffect(
        () => (isDetailOpen ? navigation.addBackListener(() => setSelectedVenueId(null)) : undefined),
        [isDetailOpen, navigation],
    );

    function selectVenue(venue: Venue): void {
        setSelectedVenueId(venue.id);
        camera.showPosition(venue);
    }

    function searchVisibleArea(): void {
        setSelectedVenueId(null);
        nearby.searchArea(camera.visibleRegion);
        camera.acceptVisibleRegion();
    }

    function searchNearUser(): void {
        nearby.searchNearUser();
        camera.resetCamera();
    }

    function rollAgain(): void {
        if (onRollAgain) {
            navigation.pop();
            onRollAgain();
        } else {
            navigation.replaceStack({name: 'Random/Roll'});
        }
    }

    return (
        <>
            <MapFrame
                cameraRegion={camera.cameraRegion}
                pins={selectPins(rankedVenues, camera.visibleRegion, selected).map(({venue, rank}) => ({
                    venue,
                    rank,
                    isSelected: venue.id === selectedVenueId,
                }))}
                userPosition={location.position}
                onPinPress={setSelectedVenueId}
                onRegionChange={camera.onRegionChange}
                onBack={() => (isDetailOpen ? setSelectedVenueId(null) : navigation.pop())}
                centerControl={
                    (camera.hasMoved || search.status === 'noPosition') && (
                        <Chip text="Search this area" icon="magnify" variant="floating" onPress={searchVisibleArea} />
                    )
                }
                trailingControl={
                    location.position && (
                        <IconButton
                            icon="crosshairs-gps"
                            label="Search near me"
                            variant="floating"
                            onPress={searchNearUser}
                        />
                    )
                }
                banner={!isLargeText && <LocationBanner nearby={nearby} isFloating />}
            />
            {/* The list stays mounted behind the detail, which keeps its scroll position. */}
            <View
                aria-hidden={isDetailOpen}
                style={[StyleSheet.absoluteFill, isDetailOpen ? styles.hidden : styles.shown]}>
                <ResultsSheet nearby={nearby} onSelect={selectVenue} onRollAgain={rollAgain} />
            </View>
            {selected && search.result && (
                <DetailSheet
                    key={selected.venue.id}
                    decision={decision}
                    venue={selected.venue}
                    distanceMeters={selected.distanceMeters}
                    attributions={search.result.attributions}
                    onClose={() => setSelectedVenueId(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    shown: {pointerEvents: 'box-none'},
    hidden: {opacity: 0, pointerEvents: 'none'},
});
