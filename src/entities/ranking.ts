import {drawFromPool} from './draw';
import {getOpenStatus} from './OpeningHours';
import {calculateDistanceMeters, type Position} from './Position';
import {isInRegion, type Region} from './Region';
import type {Venue} from './Venue';

export const SORT_ORDERS = ['distance', 'rating', 'reviews'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const FREE_VENUE_LIMIT = 5;
export const MAX_PIN_COUNT = 60;

export interface RankedVenue {
    venue: Venue;
    distanceMeters: number;
    /** Starts at 1. */
    rank: number;
}

// Higher scores rank first. Ratings and counts are never negative, so -1 puts nulls last.
const SCORERS: Record<SortOrder, (venue: Venue) => number> = {
    distance: () => 0,
    rating: venue => venue.rating ?? -1,
    reviews: venue => venue.reviewCount ?? -1,
};

/** Orders `venues` by `sortOrder`, breaking ties by distance from `origin`. */
export function rankVenues(venues: readonly Venue[], origin: Position, sortOrder: SortOrder): RankedVenue[] {
    const getScore = SCORERS[sortOrder];
    return venues
        .map(venue => ({venue, score: getScore(venue), distanceMeters: calculateDistanceMeters(origin, venue)}))
        .sort((first, second) => second.score - first.score || first.distanceMeters - second.distanceMeters)
        .map(({venue, distanceMeters}, index) => ({venue, distanceMeters, rank: index + 1}));
}

export function rankFreeVenues(venues: readonly Venue[], origin: Position): RankedVenue[] {
    return rankVenues(venues, origin, 'distance').slice(0, FREE_VENUE_LIMIT);
}

/** False when no venue has the value that `sortOrder` sorts by. */
export function hasSortValues(venues: readonly Venue[], sortOrder: SortOrder): boolean {
    return venues.some(venue => SCORERS[sortOrder](venue) >= 0);
}

/** Every venue if they fit in MAX_PIN_COUNT; otherwise the best-ranked in `region`, plus the selected one. */
export function selectPins(
    rankedVenues: readonly RankedVenue[],
    region: Region,
    selected: RankedVenue | undefined,
): readonly RankedVenue[] {
    if (rankedVenues.length <= MAX_PIN_COUNT) {
        return rankedVenues;
    }
    const pins = rankedVenues.filter(({venue}) => isInRegion(venue, region)).slice(0, MAX_PIN_COUNT);
    return selected && !pins.includes(selected) ? [...pins, selected] : pins;
}

/** Draws for "Pick for us". Venues known to be closed are left out unless all are. */
export function drawVenue(venues: readonly Venue[], now: number): Venue {
    const candidates = venues.filter(venue => getOpenStatus(venue.hours, now)?.kind !== 'closed');
    return drawFromPool(candidates.length > 0 ? candidates : venues);
}
