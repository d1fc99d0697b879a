import {Linking} from 'react-native';
import {
    advanceTime,
    finishRoll,
    getButton,
    getScreen,
    getVenueNames,
    launchApp,
    launchAsSubscriber,
    launchIntoMap,
    openLatestDecision,
    panMapTo,
    pressButton,
    pressControl,
    runAction,
} from '../support/app';
import {device, geolocationModule, LONDON} from '../support/FakeDevice';
import {venueServer} from '../support/FakeVenueServer';
import {
    createDecision,
    createVenue,
    createVenues,
    DAY_MS,
    NOW,
    readStoredDecisions,
    storeDecisions,
} from '../support/records';

async function selectRadius(radiusKm) {
    await pressButton(/^Radius/);
    await pressControl('radio', `${radiusKm} km`);
}

async function reopenMap() {
    await pressButton('Back');
    await openLatestDecision();
}

beforeEach(() => {
    venueServer.venues = createVenues(2);
});

describe('the request', () => {
    test('holds only the cuisine, a rounded position and the radius', async () => {
        await launchIntoMap();

        expect(venueServer.requestUrls).toEqual([
            'https://api.test/venues?categoryKey=pizza&lat=51.507&lon=-0.128&radiusKm=3',
        ]);
    });

    test("encodes a custom cuisine's name", async () => {
        await storeDecisions(createDecision('pizza', {resultCuisineId: 'custom', resultCuisineName: 'Fish & Chips'}));
        await launchApp();

        await openLatestDecision();

        expect(venueServer.requestUrls[0]).toContain('?categoryKey=fish_%26_chips&');
    });

    test("starts from a subscriber's default radius", async () => {
        await launchIntoMap(() => launchAsSubscriber({defaultRadiusKm: 10}));

        expect(venueServer.requestUrls[0]).toMatch(/radiusKm=10$/);
    });

    test('follows the radius chip for a free user', async () => {
        await launchIntoMap();

        await selectRadius(1);

        expect(venueServer.requestUrls[1]).toMatch(/radiusKm=1$/);
    });

    test('that was superseded never replaces a newer result', async () => {
        Object.assign(venueServer, {venues: [createVenue('Old')], delayMs: 3000});
        await launchIntoMap();
        Object.assign(venueServer, {venues: [createVenue('New')], delayMs: 0});

        await selectRadius(5);
        await advanceTime(3000);

        expect(getVenueNames()).toEqual(['New']);
    });
});

describe('location', () => {
    test('is not requested before the map opens', async () => {
        await launchApp();

        expect(geolocationModule.getCurrentPosition).not.toHaveBeenCalled();
    });

    test('gives distances from the exact position', async () => {
        await launchIntoMap();

        expect(getButton('Venue 1, 100 m')).toBeVisible();
    });

    test("falls back to the server's estimate", async () => {
        device.position = null;

        await launchIntoMap();

        expect(venueServer.getSearchUrls()[0]).toContain('lat=51.514&lon=-0.093');
    });

    test('has a banner that opens system settings', async () => {
        device.position = null;
        await launchIntoMap();

        await pressButton(/^Approximate area/);

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test('re-centres on return with permission granted', async () => {
        device.position = null;
        await launchIntoMap();
        await panMapTo(48.85, 2.35);
        await pressButton('Search this area');

        device.position = LONDON;
        await runAction(() => device.setAppState('active'));

        expect(getScreen().getByTestId('map').props.region).toMatchObject({latitude: 51.50724, longitude: -0.12761});
    });

    test('that is unchanged on return leaves a panned map where it is', async () => {
        device.position = null;
        await launchIntoMap();
        await panMapTo(51.6, -0.2);

        await runAction(() => device.setAppState('active'));

        expect(getButton('Search this area')).toBeVisible();
    });

    test('that is unknown invites the user to pan and search', async () => {
        device.position = null;
        venueServer.approximatePosition = null;
        await launchIntoMap();
        expect(getScreen().getByText('Where are you eating?')).toBeVisible();

        await panMapTo(48.85661, 2.35222);
        await pressButton('Search this area');

        expect(venueServer.getSearchUrls()).toEqual([expect.stringContaining('lat=48.857&lon=2.352')]);
    });
});

describe('Search this area', () => {
    test('appears once the map has moved', async () => {
        await launchIntoMap();
        expect(getScreen().queryByText('Search this area')).toBeNull();

        await panMapTo(51.52, -0.1);

        expect(getButton('Search this area')).toBeVisible();
    });

    test('measures distances from the search centre', async () => {
        await launchIntoMap();
        await panMapTo(createVenue('Centre', 1000).lat, LONDON.lon);

        await pressButton('Search this area');

        expect(getButton('Venue 2, 800 m')).toBeVisible();
    });

    test('is undone by Search near me', async () => {
        await launchIntoMap();
        await panMapTo(51.52, -0.1);
        await pressButton('Search this area');

        await pressButton('Search near me');

        expect(getButton('Venue 1, 100 m')).toBeVisible();
    });
});

describe('the cache', () => {
    test('answers a search under 24 hours old with no request', async () => {
        await launchIntoMap();
        jest.setSystemTime(NOW + DAY_MS - 1);

        await reopenMap();

        expect(getVenueNames()).toEqual(['Venue 1', 'Venue 2']);
        expect(venueServer.getSearchUrls()).toHaveLength(1);
    });

    test('does not answer an older search', async () => {
        await launchIntoMap();
        jest.setSystemTime(NOW + DAY_MS);

        await reopenMap();

        expect(venueServer.getSearchUrls()).toHaveLength(2);
    });

    test.each([
        ['has drifted', {lat: LONDON.lat + 0.002, lon: LONDON.lon}],
        ['is unknown', null],
    ])('answers offline when the position %s', async (description, position) => {
        await launchIntoMap();
        device.position = position;
        await runAction(() => device.setConnected(false));

        await reopenMap();

        expect(getScreen().getByText('Saved results from 18:42')).toBeVisible();
    });

    test('keeps the free limit offline', async () => {
        venueServer.venues = createVenues(8);
        await launchIntoMap();

        await runAction(() => device.setConnected(false));

        expect(getVenueNames()).toHaveLength(5);
    });

    test('gives way to a search on reconnecting', async () => {
        device.isConnected = false;
        await launchIntoMap();

        await runAction(() => device.setConnected(true));

        expect(getVenueNames()).toEqual(['Venue 1', 'Venue 2']);
    });
});

describe('a failure', () => {
    test.each([
        ['an error status', {status: 503}],
        ['a response with no list', {responseFields: {venues: undefined}}],
        ['a venue with no position', {venues: [{id: 'v_1', name: 'Slice'}]}],
    ])('is shown for %s', async (description, serverFields) => {
        Object.assign(venueServer, serverFields);

        await launchIntoMap();

        expect(getScreen().getByText("Couldn't load restaurants")).toBeVisible();
    });

    test('is shown after 10 seconds of loading', async () => {
        venueServer.delayMs = 60_000;
        await launchIntoMap();

        await advanceTime(9999);
        expect(getScreen().getByLabelText('Loading restaurants')).toBeOnTheScreen();
        await advanceTime(1);

        expect(getScreen().getByText("Couldn't load restaurants")).toBeVisible();
    });

    test('is retried by Retry', async () => {
        venueServer.status = 500;
        await launchIntoMap();
        venueServer.status = 200;

        await pressButton('Retry');

        expect(getVenueNames()).toEqual(['Venue 1', 'Venue 2']);
    });
});

describe('an empty result', () => {
    beforeEach(() => {
        venueServer.venues = [];
    });

    test('offers the next radius', async () => {
        await launchIntoMap();

        await pressButton('Widen to 5 km');

        expect(venueServer.requestUrls[1]).toMatch(/radiusKm=5$/);
    });

    test('at 10 km offers to roll the same decision again', async () => {
        await launchAsSubscriber({defaultRadiusKm: 10});
        await pressButton('Let it decide');
        await finishRoll();
        await pressButton('Find restaurants');

        await pressButton('Roll again');

        expect(await readStoredDecisions()).toMatchObject([{rerollCount: 1}]);
    });

    test('at 10 km of a past decision offers a new roll', async () => {
        await launchIntoMap(() => launchAsSubscriber({defaultRadiusKm: 10}));

        await pressButton('Roll again');

        expect(await readStoredDecisions()).toHaveLength(2);
    });

    test('outside the coverage says that the area has no restaurants yet', async () => {
        venueServer.responseFields = {hasCoverage: false};

        await launchIntoMap();

        expect(getScreen().getByText('Forkflip has no restaurants for this area yet')).toBeVisible();
    });
});
