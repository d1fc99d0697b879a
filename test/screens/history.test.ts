import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent} from '@testing-library/react-native';
import {chooseVenue} from '../../src/entities/Decision';
import {
    answerAlert,
    dragGesture,
    getButton,
    getHistoryCuisineNames,
    getScreen,
    launchApp,
    pressButton,
    pressTopBarBack,
    runAction,
} from '../support/app';
import {createDecision, createVenue, DAY_MS, NOW, readStoredDecisions, storeDecisions} from '../support/records';
import {createSpy} from '../support/spies';

const DECISIONS = [
    createDecision('pizza', {id: 'pizza', rolledAt: Date.parse('2026-12-19T19:00Z')}),
    chooseVenue(createDecision('thai', {id: 'thai'}), createVenue('Baan Thai'), []),
];

async function openHistory(decisions = DECISIONS) {
    await storeDecisions(...decisions);
    await launchApp();
    await pressButton('History');
}

async function swipeToDelete(decisionId) {
    await dragGesture(`swipe-${decisionId}`, {translationX: -250});
}

test('a row names the cuisine, the venue, the mode and the date', async () => {
    await openHistory();

    expect(getButton('Thai, Baan Thai, Random, 15 January 2027')).toBeVisible();
});

test('decisions are grouped by month', async () => {
    await openHistory();

    expect(
        getScreen()
            .getAllByRole('heading')
            .map(heading => heading.props.children),
    ).toEqual(['January', 'December 2026']);
});

test('a row opens its chosen venue', async () => {
    await openHistory();

    await pressButton(/^Thai/);

    expect(getScreen().getByRole('heading', {name: 'Baan Thai'})).toBeVisible();
});

test('a row with no venue opens the map', async () => {
    await openHistory();

    await pressButton(/^Pizza/);

    expect(getScreen().getByText('Pizza nearby')).toBeVisible();
});

test('a short swipe reveals a Delete button', async () => {
    await openHistory();
    await dragGesture('swipe-thai', {translationX: -80});

    await pressButton('Delete');

    expect(getHistoryCuisineNames()).toEqual(['Pizza']);
});

test('a screen reader deletes through an action', async () => {
    await openHistory();

    await runAction(() => fireEvent(getButton(/^Thai/), 'accessibilityAction', {nativeEvent: {actionName: 'delete'}}));

    expect(getHistoryCuisineNames()).toEqual(['Pizza']);
});

test('Undo restores consecutive deletions', async () => {
    await openHistory();
    await swipeToDelete('thai');
    await swipeToDelete('pizza');

    await pressButton('Undo');

    expect(await readStoredDecisions()).toEqual(expect.arrayContaining(DECISIONS));
});

test("deleting the latest decision updates Home's last result", async () => {
    await openHistory();
    await swipeToDelete('thai');

    await pressTopBarBack();

    expect(getButton('Pizza, 19 December 2026 · Find a place')).toBeVisible();
});

test.each([
    ['Clear all', 0],
    ['Cancel', 2],
])('answering "%s" to Clear all leaves %d decisions', async (answer, expectedCount) => {
    await openHistory();
    answerAlert(answer);

    await pressButton('Clear all');

    expect(await readStoredDecisions()).toHaveLength(expectedCount);
});

test('an empty History has no Clear all', async () => {
    await openHistory([DECISIONS[0]]);

    await swipeToDelete('pizza');

    expect(getScreen().queryByText('Clear all')).toBeNull();
});

test('a couple decision adds the chart of whose picks won', async () => {
    const picks = {mode: 'couple', picksA: ['thai', 'sushi', 'pizza'], picksB: ['thai', 'indian', 'korean']};

    await openHistory([createDecision('indian', picks)]);

    expect(
        getScreen()
            .getAllByLabelText(/wins?$/)
            .map(entry => entry.props['aria-label']),
    ).toEqual(['Partner A, 0 wins', 'Partner B, 1 win', 'Both of you, 0 wins']);
});

test('a failed read offers Retry', async () => {
    await storeDecisions(...DECISIONS);
    await launchApp();
    createSpy(AsyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('History');

    await pressButton('Retry');

    expect(getHistoryCuisineNames()).toEqual(['Thai', 'Pizza']);
});

test('5,000 decisions mount only about a screenful of rows', async () => {
    await openHistory(
        Array.from({length: 5000}, (_, index) => createDecision('thai', {rolledAt: NOW - index * DAY_MS})),
    );

    expect(getScreen().getAllByTestId('decision-row').length).toBeLessThan(25);
});
