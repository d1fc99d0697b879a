import {v4 as createUuid} from 'uuid';
import {isArrayOf, isNullOr, isNumber, isObjectOf, isOneOf, isString} from '../utils/guards';
import {DAY_MS} from '../utils/time';
import {type CouplePicks, createPool, getCuisineIds} from './couple';
import {BUILT_IN_CUISINES, type Cuisine} from './Cuisine';
import {createCategoryKey} from './customCuisine';
import {type Attribution, isAttribution, isVenue, type Venue} from './Venue';

const EDITABLE_PERIOD_MS = DAY_MS;

export interface Decision {
    id: string;
    mode: 'random' | 'couple';
    /** `picksA`, `picksB` and `pool` hold cuisine ids, and are empty in random mode. */
    picksA: string[];
    picksB: string[];
    pool: string[];
    resultCuisineId: string;
    /** Keeps the decision readable after its custom cuisine is deleted. */
    resultCuisineName: string;
    /** Epoch milliseconds of the latest roll. */
    rolledAt: number;
    rerollCount: number;
    chosenVenueId: string | null;
    chosenVenueName: string | null;
    /** A copy of the venue and its data credits, so that its detail opens offline. */
    chosenVenue: Venue | null;
    chosenVenueAttributions: Attribution[];
}

export const isDecision = isObjectOf<Decision>({
    id: isString,
    mode: isOneOf(['random', 'couple']),
    picksA: isArrayOf(isString),
    picksB: isArrayOf(isString),
    pool: isArrayOf(isString),
    resultCuisineId: isString,
    resultCuisineName: isString,
    rolledAt: isNumber,
    rerollCount: isNumber,
    chosenVenueId: isNullOr(isString),
    chosenVenueName: isNullOr(isString),
    chosenVenue: isNullOr(isVenue),
    chosenVenueAttributions: isArrayOf(isAttribution),
});

type RollFields = Omit<Decision, 'id' | 'mode' | 'picksA' | 'picksB' | 'pool' | 'rerollCount'>;

function createRollFields(result: Cuisine, now: number): RollFields {
    return {
        resultCuisineId: result.id,
        resultCuisineName: result.name,
        rolledAt: now,
        chosenVenueId: null,
        chosenVenueName: null,
        chosenVenue: null,
        chosenVenueAttributions: [],
    };
}

export function createRandomDecision(result: Cuisine, now: number): Decision {
    return {
        id: createUuid(),
        mode: 'random',
        picksA: [],
        picksB: [],
        pool: [],
        rerollCount: 0,
        ...createRollFields(result, now),
    };
}

export function createCoupleDecision(picks: CouplePicks, result: Cuisine, now: number): Decision {
    return {
        ...createRandomDecision(result, now),
        mode: 'couple',
        picksA: getCuisineIds(picks.picksA),
        picksB: getCuisineIds(picks.picksB),
        pool: getCuisineIds(createPool(picks)),
    };
}

export function isDecisionEditable(decision: Decision, now: number): boolean {
    return now - decision.rolledAt <= EDITABLE_PERIOD_MS;
}

/** Updates `decision` with a new result. A decision that is no longer editable yields a new one with the same picks. */
export function rerollDecision(decision: Decision, result: Cuisine, now: number): Decision {
    const rerolled = {...decision, ...createRollFields(result, now)};
    return isDecisionEditable(decision, now)
        ? {...rerolled, rerollCount: decision.rerollCount + 1}
        : {...rerolled, id: createUuid(), rerollCount: 0};
}

export function chooseVenue(decision: Decision, venue: Venue, attributions: Attribution[]): Decision {
    return {
        ...decision,
        chosenVenueId: venue.id,
        chosenVenueName: venue.name,
        chosenVenue: venue,
        chosenVenueAttributions: attributions,
    };
}

export function getResultCuisine({resultCuisineId: id, resultCuisineName: name, rolledAt}: Decision): Cuisine {
    const builtInCuisine = BUILT_IN_CUISINES.find(cuisine => cuisine.id === id);
    return builtInCuisine ?? {id, name, categoryKey: createCategoryKey(name), isCustom: true, createdAt: rolledAt};
}
