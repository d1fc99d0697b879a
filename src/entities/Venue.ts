import {isArrayOf, isNullOr, isNumber, isObjectOf, isString} from '../utils/guards';
import {isOpeningHours, type OpeningHours} from './OpeningHours';
import type {Position} from './Position';

export interface Venue extends Position {
    id: string;
    name: string;
    /** Empty when unknown. */
    address: string;
    rating: number | null;
    reviewCount: number | null;
    categoryKeys: string[];
    phone: string | null;
    website: string | null;
    hours: OpeningHours | null;
    /** Epoch milliseconds. */
    fetchedAt: number;
}

export const isVenue = isObjectOf<Venue>({
    id: isString,
    name: isString,
    lat: isNumber,
    lon: isNumber,
    address: isString,
    rating: isNullOr(isNumber),
    reviewCount: isNullOr(isNumber),
    categoryKeys: isArrayOf(isString),
    phone: isNullOr(isString),
    website: isNullOr(isString),
    hours: isNullOr(isOpeningHours),
    fetchedAt: isNumber,
});

/** A credit that the licence of the venue data or the IP database requires. */
export interface Attribution {
    text: string;
    url: string | null;
}

export const isAttribution = isObjectOf<Attribution>({text: isString, url: isNullOr(isString)});
