import {getCuisineIds} from '../../src/entities/couple';
import {BUILT_IN_CUISINES} from '../../src/entities/Cuisine';
import {test} from './fixtures';
import {createDecisionEntries, createSubscriberEntries, HISTORY, LONG_CUISINE, LONG_LABEL} from './sampleRecords';

test('random mode', async ({app, captureScreen, seedStorage}) => {
    await seedStorage(createDecisionEntries(HISTORY));
    await app.open();
    await captureScreen('home');
    await app.pressButton('Let it decide');
    await captureScreen('random-rolling');
    await app.getButton('Roll again').waitFor();
    await captureScreen('random-result');
});

test('couple mode', async ({app, captureScreen}) => {
    await app.open();
    await captureScreen('home-first-launch');
    await app.pressButton('Decide together');
    await app.toggleCuisines(['Thai', 'Sushi', 'Pizza']);
    await captureScreen('couple-pick-a');
    await app.toggleCuisines(['Italian']);
    await captureScreen('couple-fourth-pick');
    await app.pressButton('Next');
    await captureScreen('couple-hand-off');
    await app.pressButton("I'm ready");
    await app.screen.getByRole('textbox').fill('marmalade');
    await captureScreen('couple-no-match');
    await app.screen.getByRole('textbox').fill('noodles');
    await captureScreen('couple-search');
    await app.toggleCuisines(['Thai', 'Indian']);
    await captureScreen('couple-pick-b');
    await app.toggleCuisines(['Korean']);
    await app.pressButton('Decide');
    await app.getButton('Start over').waitFor();
    await captureScreen('couple-result');
});

test('long names', async ({app, captureScreen, seedStorage}) => {
    await seedStorage(
        createSubscriberEntries({
            partnerALabel: LONG_LABEL,
            customCuisines: [LONG_CUISINE],
            excludedCuisineIds: getCuisineIds(BUILT_IN_CUISINES),
            favouriteCuisineIds: [LONG_CUISINE.id],
        }),
    );
    await app.open();
    await app.pressButton('Let it decide');
    await captureScreen('long-rolling');
    await app.getButton('Roll again').waitFor();
    await captureScreen('long-random-result');
    await app.pressButton('Home');
    await app.pressButton('Decide together');
    await captureScreen('long-pick');
    await app.pressButton('Back');
    await app.decideTogether(
        [LONG_CUISINE.name, 'Mediterranean', 'Thai'],
        [LONG_CUISINE.name, 'Mediterranean', 'Latin American'],
    );
    await app.getButton('Start over').waitFor();
    await captureScreen('long-couple-result');
    await app.screen.getByText('17%').last().scrollIntoViewIfNeeded();
    await captureScreen('long-couple-odds');
});

test('everything excluded', async ({app, captureScreen, seedStorage}) => {
    await seedStorage(createSubscriberEntries({excludedCuisineIds: getCuisineIds(BUILT_IN_CUISINES)}));
    await app.open();
    await app.pressButton('Let it decide');
    await captureScreen('random-all-excluded');
});
