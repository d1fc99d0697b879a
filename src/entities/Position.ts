import {isNumber, isObjectOf} from '../utils/guards';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export interface Position {
    lat: number;
    lon: number;
}

export const isPosition = isObjectOf<Position>({lat: isNumber, lon: isNumber});

/** Rounds to 3 decimals, about 110 m. No finer position leaves the phone. */
export function roundPosition({lat, lon}: Position): Position {
    return {lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3))};
}

/** The length of one degree of longitude at `lat`, as a fraction of one degree of latitude. */
export function getLongitudeScale(lat: number): number {
    return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Maps any longitude, or difference of longitudes, into the range from -180 to 180. */
export function wrapLongitude(lon: number): number {
    return lon - 360 * Math.round(lon / 360);
}

/** Haversine distance. */
export function calculateDistanceMeters(from: Position, to: Position): number {
    const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
    const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
    const haversine = latTerm + getLongitudeScale(from.lat) * getLongitudeScale(to.lat) * lonTerm;
    return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
