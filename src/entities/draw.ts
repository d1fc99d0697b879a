import type {Cuisine} from './Cuisine';

const UINT32_COUNT = 2 ** 32;

/** Draws one entry with equal odds from a secure random source. */
export function drawFromPool<T>(pool: readonly T[]): T {
    if (pool.length === 0) {
        throw new RangeError('pool must have at least one entry');
    }
    // Values at or above the largest multiple of the length are rejected, because they would cause modulo bias.
    const limit = UINT32_COUNT - (UINT32_COUNT % pool.length);
    const buffer = new Uint32Array(1);
    do {
        crypto.getRandomValues(buffer);
    } while (buffer[0] >= limit);
    return pool[buffer[0] % pool.length];
}

/** Draws for random mode. The previous result is left out unless it is the only eligible cuisine. */
export function drawCuisine(eligibleCuisines: readonly Cuisine[], previousCuisineId?: string): Cuisine {
    const otherCuisines = eligibleCuisines.filter(cuisine => cuisine.id !== previousCuisineId);
    return drawFromPool(otherCuisines.length > 0 ? otherCuisines : eligibleCuisines);
}
