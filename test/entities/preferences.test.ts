import {createCustomCuisine} from '../../src/entities/customCuisine';
import {
    DEFAULT_PREFERENCES,
    getEligibleCuisines,
    removeCustomCuisine,
    setPartnerLabel,
    toggleCuisine,
} from '../../src/entities/Preferences';

test('excluding a favourite removes it from the favourites', () => {
    const preferences = {...DEFAULT_PREFERENCES, favouriteCuisineIds: ['thai']};

    expect(toggleCuisine(preferences, 'excludedCuisineIds', 'thai')).toMatchObject({
        favouriteCuisineIds: [],
        excludedCuisineIds: ['thai'],
    });
});

test('favourites do not change the cuisines of a random draw', () => {
    const preferences = {...DEFAULT_PREFERENCES, favouriteCuisineIds: ['thai']};

    expect(getEligibleCuisines(preferences)).toEqual(getEligibleCuisines(DEFAULT_PREFERENCES));
});

test('a blank label returns to its default', () => {
    expect(setPartnerLabel({...DEFAULT_PREFERENCES, partnerBLabel: 'Chef'}, 'b', '  ').partnerBLabel).toBe('Partner B');
});

test('a label has at most 20 characters', () => {
    expect(setPartnerLabel(DEFAULT_PREFERENCES, 'a', 'x'.repeat(21)).partnerALabel).toHaveLength(20);
});

test('deleting a custom cuisine removes it from the favourites', () => {
    const cuisine = createCustomCuisine('Georgian', 0);
    const preferences = {...DEFAULT_PREFERENCES, customCuisines: [cuisine], favouriteCuisineIds: [cuisine.id, 'thai']};

    expect(removeCustomCuisine(preferences, cuisine.id)).toMatchObject({
        customCuisines: [],
        favouriteCuisineIds: ['thai'],
    });
});
