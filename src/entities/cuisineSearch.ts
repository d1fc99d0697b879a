import Fuse from 'fuse.js';
import {type Cuisine, getDishes} from './Cuisine';

/** Matches `query` against names and dishes, tolerating typos, best match first. A blank query matches all. */
export function searchCuisines(cuisines: readonly Cuisine[], query: string): readonly Cuisine[] {
    const pattern = query.trim();
    if (pattern === '') {
        return cuisines;
    }
    const index = new Fuse(cuisines, {
        keys: [
            {name: 'name', weight: 3},
            {name: 'dishes', getFn: cuisine => getDishes(cuisine.id)},
        ],
        threshold: 0.25,
        ignoreLocation: true,
        ignoreDiacritics: true,
    });
    return index.search(pattern).map(result => result.item);
}
