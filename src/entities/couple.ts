import type {Cuisine} from './Cuisine';
import type {Decision} from './Decision';

export const PICK_COUNT = 3;

export type Partner = 'a' | 'b';
export type PickOwner = Partner | 'both';

export interface CouplePicks {
    picksA: readonly Cuisine[];
    picksB: readonly Cuisine[];
}

export interface CuisineOdds {
    cuisine: Cuisine;
    owner: PickOwner;
    /** From 0 to 1. */
    probability: number;
}

/** Duplicates stay in, so a cuisine that both partners picked has double odds. */
export function createPool({picksA, picksB}: CouplePicks): Cuisine[] {
    return [...picksA, ...picksB];
}

export function getCuisineIds(cuisines: readonly Cuisine[]): string[] {
    return cuisines.map(cuisine => cuisine.id);
}

export function hasSingleOutcome(pool: readonly Cuisine[]): boolean {
    return new Set(getCuisineIds(pool)).size === 1;
}

export function getPickOwner(decision: Decision, cuisineId: string): PickOwner {
    if (!decision.picksA.includes(cuisineId)) {
        return 'b';
    }
    return decision.picksB.includes(cuisineId) ? 'both' : 'a';
}

/** One entry for each distinct cuisine of `pool`, highest odds first. */
export function calculateOdds(decision: Decision, pool: readonly Cuisine[]): CuisineOdds[] {
    const distinctCuisines = new Map(pool.map(cuisine => [cuisine.id, cuisine])).values();
    return [...distinctCuisines]
        .map(cuisine => ({
            cuisine,
            owner: getPickOwner(decision, cuisine.id),
            probability: pool.filter(entry => entry.id === cuisine.id).length / pool.length,
        }))
        .sort((first, second) => second.probability - first.probability);
}

export function countWins(decisions: readonly Decision[]): Record<PickOwner, number> {
    const winCounts = {a: 0, b: 0, both: 0};
    for (const decision of decisions) {
        if (decision.mode === 'couple') {
            winCounts[getPickOwner(decision, decision.resultCuisineId)] += 1;
        }
    }
    return winCounts;
}
