import type {components} from '../definitions/api';
import {isPosition, type Position} from '../entities/Position';

/** Throws when `response` does not have the shape that its type declares. */
export function createPosition(response: components['schemas']['Position']): Position {
    const position: Position = {lat: response.lat, lon: response.lon};
    if (!isPosition(position)) {
        throw new TypeError('The /locate response does not match the Position schema');
    }
    return position;
}
