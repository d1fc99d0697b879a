import {countWins} from '../../src/entities/couple';
import {createCustomCuisine} from '../../src/entities/customCuisine';
import {chooseVenue, createRandomDecision, getResultCuisine, rerollDecision} from '../../src/entities/Decision';
import {createDecision, createVenue, DAY_MS, getCuisine, NOW} from '../support/records';

test('a re-roll clears the chosen venue', () => {
    const decision = chooseVenue(createDecision('pizza'), createVenue('Slice'), []);

    expect(rerollDecision(decision, getCuisine('thai'), NOW)).toMatchObject({
        chosenVenueId: null,
        chosenVenueName: null,
        chosenVenue: null,
    });
});

test('a re-roll after 24 hours makes a new decision', () => {
    const rerolled = rerollDecision(createDecision('pizza', {id: 'old'}), getCuisine('thai'), NOW + DAY_MS + 1);

    expect(rerolled.id).not.toBe('old');
});

test('a decision remembers its custom cuisine', () => {
    const decision = createRandomDecision(createCustomCuisine('Sri Lankan', NOW), NOW);

    expect(getResultCuisine(decision)).toMatchObject({name: 'Sri Lankan', categoryKey: 'sri_lankan'});
});

test('wins are counted for couple decisions only', () => {
    const picks = {mode: 'couple', picksA: ['thai', 'sushi', 'pizza'], picksB: ['thai', 'indian', 'korean']};
    const decisions = [
        ...['thai', 'sushi', 'pizza', 'indian'].map(id => createDecision(id, picks)),
        createDecision('french'),
    ];

    expect(countWins(decisions)).toEqual({a: 2, b: 1, both: 1});
});
