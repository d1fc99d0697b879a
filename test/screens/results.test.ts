import {Dimensions} from 'react-native';
import {
    advanceTime,
    dragGesture,
    getButton,
    getScreen,
    getVenueNames,
    launchApp,
    launchAsSubscriber,
    launchIntoMap,
    pressButton,
    pressControl,
} from '../support/app';
import {venueServer} from '../support/FakeVenueServer';
import {createHours, createVenue, createVenues, readStoredPreferences} from '../support/records';
import {mockRandomValues} from '../support/spies';

function getPins() {
    return getScreen().getAllByRole('button', {name: /^Pin: /});
}

describe('for a free user', () => {
    test('only five venues have pins', async () => {
        venueServer.venues = createVenues(8);

        await launchIntoMap();

        expect(getPins()).toHaveLength(5);
    });

    test('the upgrade banner shows with fewer than five venues', async () => {
        venueServer.venues = createVenues(2);

        await launchIntoMap();

        expect(getButton(/^Get the whole map/)).toBeVisible();
    });

    test.each(['Rating, locked', 'Reviews, locked'])('"%s" leads to Upgrade', async name => {
        venueServer.venues = createVenues(2);
        await launchIntoMap();

        await pressControl('radio', name);

        expect(getScreen().getByText('One subscription for the two of you')).toBeVisible();
    });

    test('Pick for us draws among the five visible venues', async () => {
        venueServer.venues = createVenues(8);
        await launchIntoMap();
        mockRandomValues(6);

        await pressButton('Pick for us');

        expect(getScreen().getByRole('heading', {name: 'Venue 2'})).toBeVisible();
    });

    test('with large text, the sort selector and the upgrade banner still show', async () => {
        Dimensions.set({window: {width: 320, height: 568, scale: 2, fontScale: 2}});
        venueServer.venues = createVenues(6);

        await launchIntoMap();

        expect(getScreen().getAllByRole('radio')).toHaveLength(3);
        expect(getButton(/^1 more place nearby/)).toBeVisible();
    });
});

describe('for a subscriber', () => {
    test('the sort order is remembered', async () => {
        venueServer.venues = createVenues(2);
        await launchIntoMap(launchAsSubscriber);

        await pressControl('radio', 'Reviews');

        expect(await readStoredPreferences()).toMatchObject({sortOrder: 'reviews'});
    });

    test.each([
        ['rating', 'No ratings for these places yet'],
        ['reviews', 'No reviews for these places yet'],
    ])('the %s sort says when it has no values', async (sortOrder, expectedText) => {
        venueServer.venues = createVenues(2);

        await launchIntoMap(() => launchAsSubscriber({sortOrder}));

        expect(getScreen().getByText(expectedText)).toBeVisible();
    });

    test('a truncated result says "Nearest 1,000"', async () => {
        Object.assign(venueServer, {venues: createVenues(1000, 1), responseFields: {isTruncated: true}});

        await launchIntoMap(launchAsSubscriber);

        expect(getScreen().getByText('Nearest 1,000')).toBeVisible();
    });

    test('1,000 venues mount 60 pins', async () => {
        venueServer.venues = createVenues(1000, 1);

        await launchIntoMap(launchAsSubscriber);

        expect(getPins()).toHaveLength(60);
    });
});

test('a row shows the open status', async () => {
    venueServer.venues = [createVenue('Slice', 100, {hours: createHours([[6480, 7110]])})];

    await launchIntoMap();

    expect(getScreen().getByText('Open until 22:30')).toBeVisible();
});

test('a row with no rating or hours shows its rank, name and distance alone', async () => {
    venueServer.venues = [createVenue('Slice', 100)];

    await launchIntoMap();

    expect(getScreen().getByTestId('venue-row')).toHaveTextContent('1Slice100 m');
});

test("the sheet shows the server's data credits", async () => {
    venueServer.venues = createVenues(1);

    await launchIntoMap();

    expect(getScreen().getByRole('link', {name: '© OpenStreetMap contributors'})).toBeVisible();
});

test('the sheet shows each of several data credits', async () => {
    const attributions = [
        {text: 'First source', url: null},
        {text: 'Second source', url: null},
    ];
    Object.assign(venueServer, {venues: createVenues(1), responseFields: {attributions}});

    await launchIntoMap();

    expect(getScreen().getByText('First source · Second source')).toBeVisible();
});

test('dragging the sheet up expands it', async () => {
    await launchIntoMap();
    await advanceTime(1000);

    await dragGesture('results-sheet', {translationY: -300});

    expect(getButton('Collapse panel')).toBeVisible();
});

test('a build with no map shows the list alone', async () => {
    venueServer.venues = createVenues(1);

    await launchIntoMap(() => launchApp({VenueMap: null}));

    expect(getVenueNames()).toEqual(['Venue 1']);
});
