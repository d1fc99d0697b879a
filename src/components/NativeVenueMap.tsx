import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {type LatLng, type MapMarkerProps, type Region as MapRegion, Marker} from 'react-native-maps';
import type {Position} from '../entities/Position';
import {isRegionShown, type Region} from '../entities/Region';
import {useIsDarkTheme} from '../hooks/useTheme';
import type {MapPin, VenueMapProps} from '../services/Services';
import {getPinGeometry, getPinZIndex, UserDot, VenuePin} from './MapMarkers';

const CAMERA_DURATION_MS = 350;
const MARKER_DRAW_DURATION_MS = 500;

function createCoordinate({lat, lon}: Position): LatLng {
    return {latitude: lat, longitude: lon};
}

function createMapRegion(region: Region): MapRegion {
    return {...createCoordinate(region), latitudeDelta: region.latDelta, longitudeDelta: region.lonDelta};
}

/** Google Maps positions a marker by `anchor`, and Apple Maps by `centerOffset`. */
function getAnchorProps(pin: MapPin): Pick<MapMarkerProps, 'anchor' | 'centerOffset'> {
    const {height, anchorY} = getPinGeometry(pin);
    return {anchor: {x: 0.5, y: anchorY}, centerOffset: {x: 0, y: (0.5 - anchorY) * height}};
}

/** Stops tracking its content once that is drawn; otherwise Android rasterizes every marker on every frame. */
function StaticMarker(props: MapMarkerProps): ReactElement {
    const [isDrawn, setIsDrawn] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DURATION_MS);
        return () => clearTimeout(timer);
    }, []);
    return <Marker tracksViewChanges={!isDrawn} {...props} />;
}

function ThemedMap(props: VenueMapProps & {theme: 'light' | 'dark'}): ReactElement {
    const {theme, cameraRegion, pins, userPosition, topInset, bottomInset, onPinPress, onRegionChange} = props;
    const mapRef = useRef<MapView>(null);
    const [isReady, setIsReady] = useState(false);
    const visibleRegion = useRef<Region | null>(null);

    useEffect(() => {
        // On iOS, an animation that moves nothing makes the map drop its next region event.
        if (isReady && !(visibleRegion.current && isRegionShown(cameraRegion, visibleRegion.current))) {
            mapRef.current?.animateToRegion(createMapRegion(cameraRegion), CAMERA_DURATION_MS);
        }
    }, [cameraRegion, isReady]);

    return (
        <MapView
            ref={mapRef}
            style={StyleSheet.absoluteFill}
            initialRegion={createMapRegion(cameraRegion)}
            mapPadding={isReady ? {top: topInset, bottom: bottomInset, left: 0, right: 0} : undefined}
            userInterfaceStyle={theme}
            showsPointsOfInterests={false}
            showsCompass={false}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapReady={() => setIsReady(true)}
            onRegionChangeComplete={({latitude, longitude, latitudeDelta, longitudeDelta}) => {
                visibleRegion.current = {
                    lat: latitude,
                    lon: longitude,
                    latDelta: latitudeDelta,
                    lonDelta: longitudeDelta,
                };
                onRegionChange?.(visibleRegion.current);
            }}>
            {userPosition && (
                <StaticMarker
                    coordinate={createCoordinate(userPosition)}
                    anchor={{x: 0.5, y: 0.5}}
                    accessibilityLabel="Your location">
                    <UserDot />
                </StaticMarker>
            )}
            {pins.map(pin => (
                // A marker is drawn once, so its key holds everything that changes its look.
                <StaticMarker
                    key={[pin.venue.id, pin.rank, pin.isSelected].join(':')}
                    coordinate={createCoordinate(pin.venue)}
                    {...getAnchorProps(pin)}
                    zIndex={getPinZIndex(pin)}
                    accessibilityRole="button"
                    accessibilityLabel={`Pin: ${pin.venue.name}`}
                    onPress={() => onPinPress?.(pin.venue.id)}>
                    <VenuePin pin={pin} />
                </StaticMarker>
            ))}
        </MapView>
    );
}

export function NativeVenueMap(props: VenueMapProps): ReactElement {
    const theme = useIsDarkTheme() ? 'dark' : 'light';
    // Android reads userInterfaceStyle only when it creates the map.
    return <ThemedMap key={theme} theme={theme} {...props} />;
}
