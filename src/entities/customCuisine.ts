import {v4 as createUuid} from 'uuid';
import type {Cuisine} from './Cuisine';

export const MIN_CUISINE_NAME_LENGTH = 2;
export const MAX_CUISINE_NAME_LENGTH = 30;
export const MAX_CUSTOM_CUISINE_COUNT = 50;

export type CustomCuisineError = 'tooShort' | 'tooLong' | 'duplicate' | 'limitReached';

/** Trims `name`, collapses whitespace and control characters, and drops unpaired surrogates, which no URL can hold. */
function normalizeName(name: string): string {
    return name
        .replace(/\p{Cs}/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize('NFC');
}

export function createCategoryKey(name: string): string {
    return name.toLowerCase().replace(/ /g, '_');
}

export function validateCustomCuisine(name: string, existingCuisines: readonly Cuisine[]): CustomCuisineError | null {
    const normalizedName = normalizeName(name);
    const characterCount = [...normalizedName].length;
    if (existingCuisines.filter(cuisine => cuisine.isCustom).length >= MAX_CUSTOM_CUISINE_COUNT) {
        return 'limitReached';
    }
    if (characterCount < MIN_CUISINE_NAME_LENGTH) {
        return 'tooShort';
    }
    if (characterCount > MAX_CUISINE_NAME_LENGTH) {
        return 'tooLong';
    }
    const isDuplicate = existingCuisines.some(cuisine => cuisine.name.toLowerCase() === normalizedName.toLowerCase());
    return isDuplicate ? 'duplicate' : null;
}

export function createCustomCuisine(name: string, now: number): Cuisine {
    const normalizedName = normalizeName(name);
    return {
        id: createUuid(),
        name: normalizedName,
        categoryKey: createCategoryKey(normalizedName),
        isCustom: true,
        createdAt: now,
    };
}
