import fastCheck from 'fast-check';
import {BUILT_IN_CUISINES} from '../../src/entities/Cuisine';
import {searchCuisines} from '../../src/entities/cuisineSearch';
import {createCustomCuisine, validateCustomCuisine} from '../../src/entities/customCuisine';

test('the catalogue has 20 cuisines', () => {
    expect(BUILT_IN_CUISINES).toHaveLength(20);
});

describe('searchCuisines', () => {
    test.each([
        ['ramen', 'Japanese'],
        ['tacos', 'Mexican'],
        ['piza', 'Pizza'],
        ['  THAI ', 'Thai'],
        ['banh mi', 'Vietnamese'],
        ['bbq', 'Steak & BBQ'],
    ])('"%s" finds %s first', (query, expectedName) => {
        expect(searchCuisines(BUILT_IN_CUISINES, query)[0].name).toBe(expectedName);
    });

    test('an unrelated word finds nothing', () => {
        expect(searchCuisines(BUILT_IN_CUISINES, 'bicycle')).toEqual([]);
    });
});

describe('custom cuisines', () => {
    test.each([
        [' a ', 'tooShort'],
        ['ab', null],
        ['a'.repeat(30), null],
        ['🍜'.repeat(30), null],
        ['a'.repeat(31), 'tooLong'],
        [' tHaI ', 'duplicate'],
        ['middle   eastern', 'duplicate'],
        ['ETHIOPIAN', 'duplicate'],
    ])('the name "%s" gives the error %s', (name, expectedError) => {
        const existingCuisines = [...BUILT_IN_CUISINES, createCustomCuisine('Ethiopian', 0)];

        expect(validateCustomCuisine(name, existingCuisines)).toBe(expectedError);
    });

    test('a 51st custom cuisine is refused', () => {
        const existingCuisines = Array.from({length: 50}, (_, index) => createCustomCuisine(`Custom ${index}`, 0));

        expect(validateCustomCuisine('Georgian', existingCuisines)).toBe('limitReached');
    });

    test('the category key is the trimmed name in lower case with underscores', () => {
        expect(createCustomCuisine('  Sri Lankan ', 0)).toMatchObject({name: 'Sri Lankan', categoryKey: 'sri_lankan'});
    });

    test('any text gives a category key that a URL can hold, with no control character', () => {
        const codeUnit = fastCheck.integer({min: 0, max: 0xffff}).map(code => String.fromCharCode(code));

        fastCheck.assert(
            fastCheck.property(
                fastCheck.string({unit: fastCheck.oneof(codeUnit, fastCheck.constantFrom('\0', '\ud800'))}),
                name => {
                    expect(encodeURIComponent(createCustomCuisine(name, 0).categoryKey)).not.toMatch(/%[01]/);
                },
            ),
        );
    });
});
