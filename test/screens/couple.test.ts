import {screen} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
    decideTogether,
    finishRoll,
    getButton,
    getCuisineTileNames,
    getScreen,
    launchApp,
    launchAsSubscriber,
    openHandOff,
    openPickB,
    pressButton,
    pressTopBarBack,
    runAction,
    toggleCuisines,
    typeText,
} from '../support/app';
import {device} from '../support/FakeDevice';
import {getCuisine} from '../support/records';
import {mockRandomValues} from '../support/spies';

const SEARCH_FIELD = 'Search cuisines or dishes';

async function openPickA() {
    await pressButton('Decide together');
}

function isHomeVisible() {
    return getScreen().queryByText('What’s for dinner?') !== null;
}

describe('picking', () => {
    test('a dish finds its cuisine', async () => {
        await launchApp();
        await openPickA();

        await typeText(SEARCH_FIELD, 'ramen');

        expect(getCuisineTileNames()).toEqual(['Japanese']);
    });

    test('a search with no match says so', async () => {
        await launchApp();
        await openPickA();

        await typeText(SEARCH_FIELD, 'bicycle');

        expect(getScreen().getByText('Nothing matches “bicycle”')).toBeVisible();
    });

    test('a pick is removed from the tray', async () => {
        await launchApp();
        await openPickA();
        await toggleCuisines('Thai');

        await pressButton('Remove Thai');

        expect(getScreen().getByRole('checkbox', {name: 'Thai'})).not.toBeChecked();
    });

    test('favourites come first', async () => {
        await launchAsSubscriber({favouriteCuisineIds: ['french']});

        await openPickA();

        expect(getCuisineTileNames().slice(0, 2)).toEqual(['French', 'Pizza']);
    });

    test('excluded cuisines can be picked', async () => {
        await launchAsSubscriber({excludedCuisineIds: ['pizza']});

        await openPickA();

        expect(getCuisineTileNames()).toContain('Pizza');
    });

    test("B's grid starts with an empty search", async () => {
        await launchApp();
        await openPickA();
        await toggleCuisines('Thai', 'Sushi', 'Pizza');
        await typeText(SEARCH_FIELD, 'thai');

        await pressButton('Next');
        await pressButton("I'm ready");

        expect(getScreen().getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('');
    });

    test('Decide needs three picks', async () => {
        await launchApp();
        await openPickB();

        await toggleCuisines('Thai', 'Indian');

        expect(getButton('Decide')).toBeDisabled();
    });
});

describe('secrecy', () => {
    beforeEach(() => launchApp());

    test("A's screen is gone from the stack after Next", async () => {
        await openHandOff();

        expect(screen.queryAllByRole('checkbox', {includeHiddenElements: true})).toEqual([]);
    });

    test("Back from B's screen returns to Hand-off", async () => {
        await openPickB();

        await pressTopBarBack();

        expect(getScreen().getByText('Pass the phone to your partner.')).toBeVisible();
    });

    test('Close on Hand-off returns Home', async () => {
        await openHandOff();

        await pressButton('Close');

        expect(isHomeVisible()).toBe(true);
    });

    test.each([
        ["A's screen", openPickA],
        ['Hand-off', openHandOff],
        ["B's screen", openPickB],
    ])('moving to the background on %s returns Home', async (description, openScreen) => {
        await openScreen();

        await runAction(() => device.setAppState('background'));

        expect(isHomeVisible()).toBe(true);
    });

    test('a notification shade keeps the picks', async () => {
        await openPickA();
        await toggleCuisines('Thai');

        await runAction(() => device.setAppState('inactive'));

        expect(getScreen().getByRole('checkbox', {name: 'Thai'})).toBeChecked();
    });
});

describe('the result', () => {
    beforeEach(async () => {
        mockRandomValues(1);
        await launchApp();
    });

    test('says whose pick won', async () => {
        await decideTogether();

        expect(getScreen().getByText('Partner A picked it')).toBeOnTheScreen();
    });

    test('marks the shared pick in both lists', async () => {
        await decideTogether();

        expect(getScreen().getAllByText('Both')).toHaveLength(2);
    });

    test('says when a re-roll repeats', async () => {
        await decideTogether();

        await pressButton('Re-roll same picks');
        await finishRoll();

        expect(getScreen().getByText('Sushi again!')).toBeOnTheScreen();
    });

    test('survives a move to the background', async () => {
        await decideTogether();

        await runAction(() => device.setAppState('background'));

        expect(getButton('Find restaurants')).toBeVisible();
    });

    test('returns Home on Back', async () => {
        await decideTogether();

        await pressTopBarBack();

        expect(isHomeVisible()).toBe(true);
    });

    test('leads to an empty grid for A on Start over', async () => {
        await decideTogether();

        await pressButton('Start over');

        expect(getScreen().getByText('Partner A, pick three')).toBeVisible();
        expect(getScreen().queryAllByRole('checkbox', {checked: true})).toEqual([]);
    });

    test('is immediate for six identical entries', async () => {
        const picks = ['thai', 'thai', 'thai'].map(getCuisine);
        const route = {name: 'Couple/Result', props: {picksA: picks, picksB: picks}};

        await runAction(() => Navigation.push('MainStack', {component: {name: route.name, passProps: {route}}}));

        expect(getScreen().getByLabelText('Thai, 100%')).toBeVisible();
    });
});
