import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {BUILT_IN_CUISINES} from '../../src/entities/Cuisine';
import {
    advanceTime,
    finishRoll,
    getButton,
    getScreen,
    launchApp,
    launchAsSubscriber,
    pressButton,
    pressTopBarBack,
} from '../support/app';
import {device} from '../support/FakeDevice';
import {readStoredDecisions} from '../support/records';
import {createSpy, mockRandomValues} from '../support/spies';

const ALL_CUISINE_IDS = BUILT_IN_CUISINES.map(cuisine => cuisine.id);

/** The first roll gives Thai. */
async function startRoll() {
    mockRandomValues(2);
    await launchApp();
    await pressButton('Let it decide');
}

test('the result is saved while the reel still spins', async () => {
    await startRoll();

    expect(await readStoredDecisions()).toMatchObject([{mode: 'random', resultCuisineId: 'thai', rerollCount: 0}]);
});

test('the reel spins for 2.5 seconds, with no button to press', async () => {
    await startRoll();

    await advanceTime(2499);
    expect(getScreen().queryByRole('button', {name: 'Roll again'})).toBeNull();
    await advanceTime(1);

    expect(getButton('Roll again')).toBeVisible();
});

test('no screen reveals the result during the roll', async () => {
    await startRoll();

    await advanceTime(2400);

    expect(screen.queryByText(/Thai/)).toBeNull();
});

test('a screen reader hears the result only after the roll', async () => {
    await startRoll();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Rolling']]);
    await finishRoll();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        "Tonight it's Thai. Pad thai, green curry, tom yum",
    );
});

test('leaving during the roll keeps the decision', async () => {
    await startRoll();

    await pressTopBarBack();

    expect(getButton('Thai, Today · Find a place')).toBeVisible();
});

test('Roll again updates the same decision with another cuisine', async () => {
    await startRoll();
    await finishRoll();

    await pressButton('Roll again');

    expect(await readStoredDecisions()).toMatchObject([{resultCuisineId: 'italian', rerollCount: 1}]);
});

test('with Reduce Motion the result shows after a short fade', async () => {
    device.isMotionReduced = true;
    await startRoll();

    await advanceTime(400);

    expect(getButton('Roll again')).toBeVisible();
});

test("a subscriber's excluded cuisines are skipped", async () => {
    mockRandomValues(0);
    await launchAsSubscriber({excludedCuisineIds: ALL_CUISINE_IDS.filter(id => id !== 'korean')});

    await pressButton('Let it decide');

    expect(await readStoredDecisions()).toMatchObject([{resultCuisineId: 'korean'}]);
});

test('with every cuisine excluded, the screen says so and leads to Settings', async () => {
    await launchAsSubscriber({excludedCuisineIds: ALL_CUISINE_IDS});

    await pressButton('Let it decide');
    expect(getScreen().getByText('All cuisines are excluded')).toBeVisible();
    await pressButton('Open Settings');

    expect(getButton('Excluded, 20 cuisines')).toBeVisible();
});

test('a failed save is shown, and Retry saves the decision', async () => {
    const setMany = createSpy(AsyncStorage, 'setMany').mockRejectedValue(new Error('Disk full'));
    await startRoll();
    expect(getScreen().getByText(/^Couldn't save to this phone/)).toBeOnTheScreen();
    setMany.mockRestore();

    await pressButton('Retry');

    expect(await readStoredDecisions()).toMatchObject([{resultCuisineId: 'thai'}]);
});
