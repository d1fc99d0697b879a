import fastCheck from 'fast-check';
import {createPool} from '../../src/entities/couple';
import {BUILT_IN_CUISINES} from '../../src/entities/Cuisine';
import {drawCuisine, drawFromPool} from '../../src/entities/draw';
import {getCuisine} from '../support/records';
import {mockRandomValues} from '../support/spies';

/** Draws once for each of `drawCount` consecutive random values, and counts the results. */
function countDraws(draw, firstValue, drawCount) {
    mockRandomValues(...Array.from({length: drawCount}, (_, index) => firstValue + index));
    const counts = {};
    for (let index = 0; index < drawCount; index++) {
        const {id} = draw();
        counts[id] = (counts[id] ?? 0) + 1;
    }
    return counts;
}

const randomValue = fastCheck.integer({min: 0, max: 2 ** 32 - 100});

test('every eligible cuisine has equal odds', () => {
    fastCheck.assert(
        fastCheck.property(
            fastCheck.subarray([...BUILT_IN_CUISINES], {minLength: 1}),
            randomValue,
            (cuisines, firstValue) => {
                const counts = countDraws(() => drawCuisine(cuisines), firstValue, cuisines.length * 2);

                expect(counts).toEqual(Object.fromEntries(cuisines.map(({id}) => [id, 2])));
            },
        ),
    );
});

test('a cuisine that both partners picked wins 2 draws of 6', () => {
    const pool = createPool({
        picksA: ['thai', 'sushi', 'pizza'].map(getCuisine),
        picksB: ['indian', 'thai', 'korean'].map(getCuisine),
    });

    fastCheck.assert(
        fastCheck.property(randomValue, firstValue => {
            expect(countDraws(() => drawFromPool(pool), firstValue, 6)).toEqual({
                thai: 2,
                sushi: 1,
                pizza: 1,
                indian: 1,
                korean: 1,
            });
        }),
    );
});

test('a random draw never repeats the previous result', () => {
    const cuisineLists = fastCheck.shuffledSubarray([...BUILT_IN_CUISINES], {minLength: 2});

    fastCheck.assert(
        fastCheck.property(cuisineLists, randomValue, (cuisines, value) => {
            mockRandomValues(value);

            expect(drawCuisine(cuisines, cuisines[0].id)).not.toBe(cuisines[0]);
        }),
    );
});

test('the only eligible cuisine may repeat', () => {
    expect(drawCuisine([getCuisine('thai')], 'thai').id).toBe('thai');
});

test('a random value that would cause modulo bias is drawn again', () => {
    mockRandomValues(2 ** 32 - 1, 1);

    expect(drawFromPool(['first', 'second', 'third'])).toBe('second');
});

test('an empty pool is refused', () => {
    expect(() => drawFromPool([])).toThrow('pool must have at least one entry');
});
