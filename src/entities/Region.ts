import {getLongitudeScale, METERS_PER_LATITUDE_DEGREE, type Position, wrapLongitude} from './Position';

/** A map area: its centre, and its height and width in degrees. */
export interface Region extends Position {
    latDelta: number;
    lonDelta: number;
}

export const WORLD_REGION: Region = {lat: 35, lon: 0, latDelta: 70, lonDelta: 70};

const MIN_RADIUS_METERS = 250;
const MARGIN_FACTOR = 1.2;
const VIEW_TOLERANCE = 0.02;

/** The region around `center` that shows everything within `radiusMeters`, with a margin. */
export function createRegion(center: Position, radiusMeters: number): Region {
    const latDelta = (2 * MARGIN_FACTOR * Math.max(radiusMeters, MIN_RADIUS_METERS)) / METERS_PER_LATITUDE_DEGREE;
    const lonDelta = Math.min(180, latDelta / getLongitudeScale(center.lat));
    return {lat: center.lat, lon: center.lon, latDelta, lonDelta};
}

export function scaleRegion(region: Region, factor: number): Region {
    return {...region, latDelta: region.latDelta * factor, lonDelta: region.lonDelta * factor};
}

export function isInRegion(position: Position, region: Region): boolean {
    return (
        Math.abs(position.lat - region.lat) <= region.latDelta / 2 &&
        Math.abs(wrapLongitude(position.lon - region.lon)) <= region.lonDelta / 2
    );
}

/** True when `visibleRegion` is what a map shows for `region`: the same centre, and a tight fit on one axis. */
export function isRegionShown(region: Region, visibleRegion: Region): boolean {
    const zoomRatio = Math.min(visibleRegion.latDelta / region.latDelta, visibleRegion.lonDelta / region.lonDelta);
    return Math.abs(zoomRatio - 1) < VIEW_TOLERANCE && isInRegion(visibleRegion, scaleRegion(region, VIEW_TOLERANCE));
}
