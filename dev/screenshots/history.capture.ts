import {test} from './fixtures';
import {
    createDecision,
    createDecisionEntries,
    createSubscriberEntries,
    HISTORY,
    LONG_CUISINE,
    LONG_LABEL,
    LONG_VENUE_NAME,
} from './sampleRecords';

test('empty history', async ({app, captureScreen}) => {
    await app.open();
    await app.pressButton('History');
    await captureScreen('history-empty');
});

test('deleting a decision', async ({app, captureScreen, seedStorage}) => {
    await seedStorage(createDecisionEntries(HISTORY));
    await app.open();
    await app.pressButton('History');
    await captureScreen('history');
    await app.dragElement(app.getButton(/^Burgers/), -100, 0);
    await captureScreen('history-swiped');
    await app.pressButton('Delete');
    await captureScreen('history-undo');
});

test('long names', async ({app, captureScreen, seedStorage}) => {
    await seedStorage({
        ...createDecisionEntries([createDecision(LONG_CUISINE, 0, 'a', LONG_VENUE_NAME), ...HISTORY]),
        ...createSubscriberEntries({partnerALabel: LONG_LABEL}),
    });
    await app.open();
    await captureScreen('long-home');
    await app.pressButton('History');
    await captureScreen('long-history');
});
