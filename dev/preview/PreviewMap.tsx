import {type PointerEvent, type ReactElement, useState} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {getPinGeometry, getPinZIndex, USER_DOT_SIZE, UserDot, VenuePin} from '../../src/components/MapMarkers';
import {getLongitudeScale, type Position, wrapLongitude} from '../../src/entities/Position';
import {scaleRegion} from '../../src/entities/Region';
import type {VenueMapProps} from '../../src/services/Services';
import {StreetPattern} from './StreetPattern';

const MAX_LATITUDE = 80;
const MAX_LATITUDE_DELTA = 90;
const ZOOM_PER_WHEEL_PIXEL = 1.002;

/** A schematic map that pans by dragging and zooms by the wheel. The pins are to scale; the streets are decoration. */
export function PreviewMap(props: VenueMapProps): ReactElement {
    const {cameraRegion, pins, userPosition, topInset, bottomInset, onPinPress, onRegionChange} = props;
    const {width, height} = useSafeAreaFrame();
    const [view, setView] = useState({cameraRegion, region: cameraRegion, dragX: 0, dragY: 0});
    if (view.cameraRegion !== cameraRegion) {
        setView({...view, cameraRegion, region: cameraRegion});
    }
    const {region} = view;

    const visibleHeight = height - topInset - bottomInset;
    const pixelsPerLatitude = Math.min(width, visibleHeight) / region.latDelta;
    const pixelsPerLongitude = pixelsPerLatitude * getLongitudeScale(region.lat);

    function projectPosition({lat, lon}: Position, offsetX: number, offsetY: number): {left: number; top: number} {
        return {
            left: width / 2 + wrapLongitude(lon - region.lon) * pixelsPerLongitude - offsetX,
            top: topInset + visibleHeight / 2 - (lat - region.lat) * pixelsPerLatitude - offsetY,
        };
    }

    function panMap({buttons, movementX, movementY}: PointerEvent): void {
        if (buttons === 1) {
            const lat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, region.lat + movementY / pixelsPerLatitude));
            const lon = wrapLongitude(region.lon - movementX / pixelsPerLongitude);
            setView({
                cameraRegion,
                region: {...region, lat, lon},
                dragX: view.dragX + movementX,
                dragY: view.dragY + movementY,
            });
        }
    }

    function zoomMap(wheelDelta: number): void {
        const factor = Math.min(ZOOM_PER_WHEEL_PIXEL ** wheelDelta, MAX_LATITUDE_DELTA / region.latDelta);
        const zoomedRegion = scaleRegion(region, factor);
        setView({...view, region: zoomedRegion});
        onRegionChange?.(zoomedRegion);
    }

    return (
        <div className="map" data-testid="map">
            <div
                className="streets"
                onPointerDown={event => event.currentTarget.setPointerCapture(event.pointerId)}
                onPointerMove={panMap}
                onPointerUp={() => onRegionChange?.(region)}
                onWheel={event => zoomMap(event.deltaY)}>
                <StreetPattern offsetX={view.dragX} offsetY={view.dragY} />
            </div>
            {userPosition && (
                <div className="user-dot" style={projectPosition(userPosition, USER_DOT_SIZE / 2, USER_DOT_SIZE / 2)}>
                    <UserDot />
                </div>
            )}
            {pins.map(pin => {
                const {width: pinWidth, height: pinHeight, anchorY} = getPinGeometry(pin);
                return (
                    <button
                        key={pin.venue.id}
                        className="pin"
                        aria-label={`Pin: ${pin.venue.name}`}
                        style={{
                            ...projectPosition(pin.venue, pinWidth / 2, pinHeight * anchorY),
                            zIndex: getPinZIndex(pin),
                        }}
                        onClick={() => onPinPress?.(pin.venue.id)}>
                        <VenuePin pin={pin} />
                    </button>
                );
            })}
        </div>
    );
}
