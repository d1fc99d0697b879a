import {version} from '../../package.json';
import {createCustomCuisine} from '../../src/entities/customCuisine';
import {createRandomDecision} from '../../src/entities/Decision';
import {
    answerAlert,
    getButton,
    getCuisineTileNames,
    getHistoryCuisineNames,
    getScreen,
    launchApp,
    launchAsSubscriber,
    pressButton,
    pressControl,
    pressTopBarBack,
    restartApp,
    toggleCuisines,
    typeText,
} from '../support/app';
import {NOW, readStoredPreferences, storeDecisions} from '../support/records';

describe('for a free user', () => {
    beforeEach(async () => {
        await launchApp();
        await pressButton('Settings');
    });

    test.each([
        ['button', 'Picks first, locked'],
        ['button', 'Picks second, locked'],
        ['button', 'Favourites, locked'],
        ['button', 'Excluded, locked'],
        ['button', 'Your own cuisines, locked'],
        ['radio', '5 km, locked'],
    ])('the %s "%s" leads to Upgrade', async (role, name) => {
        await pressControl(role, name);

        expect(getScreen().getByText('One subscription for the two of you')).toBeVisible();
    });

    test.each([
        ['Privacy', /rounded to about 100 metres/],
        ['Terms', /renews automatically/],
        ['Data credits', /OpenStreetMap contributors/],
    ])('%s opens its page', async (title, expectedText) => {
        await pressButton(title);

        expect(getScreen().getByText(expectedText)).toBeVisible();
    });

    test('the version is that of package.json', () => {
        expect(getScreen().getByText(`Forkflip ${version}`)).toBeVisible();
    });

    test('Restore purchases says when there is nothing to restore', async () => {
        await pressButton('Restore purchases');

        expect(getScreen().getByText('Nothing to restore on this store account.')).toBeOnTheScreen();
    });
});

describe('for a subscriber', () => {
    async function openSettings(preferences) {
        await launchAsSubscriber(preferences);
        await pressButton('Settings');
    }

    async function addCuisine(name) {
        await pressButton(/^Your own cuisines/);
        await typeText('Cuisine name', name);
        await pressButton('Add cuisine');
    }

    test('a label shows on the pick screen', async () => {
        await openSettings();

        await typeText('Picks first', 'Honey ');
        await pressTopBarBack();
        await pressButton('Decide together');

        expect(getScreen().getByText('Honey, pick three')).toBeVisible();
    });

    test('the default radius is saved', async () => {
        await openSettings();

        await pressControl('radio', '5 km');

        expect(await readStoredPreferences()).toMatchObject({defaultRadiusKm: 5});
    });

    test.each([
        [/^Favourites/, 'favouriteCuisineIds'],
        [/^Excluded/, 'excludedCuisineIds'],
    ])('%s saves its selection', async (rowName, listName) => {
        await openSettings();
        await pressButton(rowName);

        await toggleCuisines('Thai', 'Sushi');

        expect((await readStoredPreferences())[listName]).toEqual(['thai', 'sushi']);
    });

    test('a custom cuisine joins the pick grid', async () => {
        await openSettings();

        await addCuisine('Ethiopian');
        await restartApp();
        await pressButton('Decide together');

        expect(getCuisineTileNames()).toContain('Ethiopian');
    });

    test('a duplicate name is refused, and stays in the field', async () => {
        await openSettings();

        await addCuisine('thai');

        expect(getScreen().getByText('That cuisine is already in the list.')).toBeVisible();
        expect(getScreen().getByLabelText('Cuisine name')).toHaveDisplayValue('thai');
    });

    test('deleting a custom cuisine leaves its History row readable', async () => {
        const cuisine = createCustomCuisine('Ethiopian', NOW);
        await storeDecisions(createRandomDecision(cuisine, NOW));
        await openSettings({customCuisines: [cuisine]});
        await pressButton(/^Your own cuisines/);
        answerAlert('Delete');

        await pressButton('Delete Ethiopian');
        await restartApp();
        await pressButton('History');

        expect((await readStoredPreferences()).customCuisines).toEqual([]);
        expect(getHistoryCuisineNames()).toEqual(['Ethiopian']);
    });

    test('ending the subscription in the store locks the settings', async () => {
        await openSettings();
        answerAlert('End');

        await pressButton(/^Manage subscription/);

        expect(getButton('Favourites, locked')).toBeVisible();
    });
});
