import {
    decideTogether,
    dragGesture,
    finishRoll,
    getButton,
    getHistoryCuisineNames,
    getScreen,
    getVenueNames,
    launchApp,
    launchAsSubscriber,
    launchIntoMap,
    openHandOff,
    openLatestDecision,
    pressButton,
    pressControl,
    restartApp,
    toggleCuisines,
} from './support/app';
import {device} from './support/FakeDevice';
import {venueServer} from './support/FakeVenueServer';
import {
    createDecision,
    createVenue,
    createVenues,
    HOUR_MS,
    NOW,
    readStoredDecisions,
    storeDecisions,
} from './support/records';
import {mockRandomValues} from './support/spies';

test('acceptance 1: History is empty on a fresh install', async () => {
    await launchApp();

    await pressButton('History');

    expect(getScreen().getByText('No dinners decided yet.')).toBeVisible();
});

test('acceptance 2: random mode rolls, shows one cuisine and adds one History entry', async () => {
    mockRandomValues(2);
    await launchApp();

    await pressButton('Let it decide');
    expect(getScreen().getByText('Rolling…')).toBeVisible();
    await finishRoll();
    expect(getScreen().getByRole('heading', {name: 'Thai'})).toBeOnTheScreen();
    await pressButton('Home');
    await pressButton('History');

    expect(getHistoryCuisineNames()).toEqual(['Thai']);
    expect(getScreen().getByText('Random')).toBeVisible();
});

test('acceptance 3: Next needs exactly three picks', async () => {
    await launchApp();
    await pressButton('Decide together');

    await toggleCuisines('Thai', 'Sushi');
    expect(getButton('Next')).toBeDisabled();
    await toggleCuisines('Pizza');
    expect(getButton('Next')).toBeEnabled();
    await toggleCuisines('Indian');

    expect(getScreen().getByText('Pick exactly 3')).toBeVisible();
    expect(getScreen().getByRole('checkbox', {name: 'Indian'})).not.toBeChecked();
});

test("acceptance 4: A's picks show neither on Hand-off nor on B's screen", async () => {
    await launchApp();

    await openHandOff(['Thai', 'Sushi', 'Pizza']);
    expect(getScreen().getByText('Pass the phone to your partner.')).toBeVisible();
    expect(getScreen().queryByText(/Thai|Sushi|Pizza/, {includeHiddenElements: true})).toBeNull();
    await pressButton("I'm ready");

    expect(getScreen().queryAllByRole('checkbox', {checked: true})).toEqual([]);
    expect(getScreen().queryByRole('button', {name: /^Remove/})).toBeNull();
});

test('acceptance 5: a shared pick has 33% odds and the others 17%', async () => {
    await launchApp();

    await decideTogether();

    const odds = getScreen()
        .getAllByLabelText(/%$/)
        .map(row => row.props['aria-label']);
    expect(odds).toEqual(['Thai, 33%', 'Sushi, 17%', 'Pizza, 17%', 'Indian, 17%', 'Korean, 17%']);
});

test('acceptance 6: a re-roll saves a new draw from the same pool with rerollCount 1', async () => {
    mockRandomValues(1, 5);
    await launchApp();
    await decideTogether();

    await pressButton('Re-roll same picks');
    await finishRoll();

    expect(await readStoredDecisions()).toMatchObject([
        {pool: ['thai', 'sushi', 'pizza', 'thai', 'indian', 'korean'], resultCuisineId: 'korean', rerollCount: 1},
    ]);
});

test('acceptance 7: a free user sees the nearest five venues and the upgrade banner', async () => {
    venueServer.venues = createVenues(8).reverse();

    await launchIntoMap();

    expect(getVenueNames()).toEqual(['Venue 1', 'Venue 2', 'Venue 3', 'Venue 4', 'Venue 5']);
    expect(getButton(/^3 more places nearby.*Upgrade$/)).toBeVisible();
});

test('acceptance 8: a subscriber sorts by rating, high to low, with unrated venues last', async () => {
    venueServer.venues = [
        createVenue('Unrated', 100),
        createVenue('Fair', 200, {rating: 3.1}),
        createVenue('Great', 300, {rating: 4.8}),
    ];
    await launchIntoMap(launchAsSubscriber);

    await pressControl('radio', 'Rating');

    expect(getVenueNames()).toEqual(['Great', 'Fair', 'Unrated']);
});

test('acceptance 9: with location denied, the approximate-area banner shows and venues load', async () => {
    device.position = null;
    venueServer.venues = createVenues(1);

    await launchIntoMap();

    expect(getScreen().getByText('Approximate area — enable location for accuracy')).toBeVisible();
    expect(getVenueNames()).toEqual(['Venue 1']);
});

test('acceptance 10: in airplane mode, a cached search shows with its time', async () => {
    venueServer.venues = createVenues(2);
    await launchIntoMap();
    jest.setSystemTime(NOW + 2 * HOUR_MS);
    device.isConnected = false;
    await restartApp();

    await openLatestDecision();

    expect(getVenueNames()).toEqual(['Venue 1', 'Venue 2']);
    expect(getScreen().getByText('Saved results from 18:42')).toBeVisible();
});

test('acceptance 11: in airplane mode with no cache, the offline message shows and random mode works', async () => {
    mockRandomValues(2);
    device.isConnected = false;

    await launchIntoMap();
    expect(getScreen().getByText("You're offline. The cuisine decider still works.")).toBeVisible();
    await pressButton('Home');
    await pressButton('Let it decide');
    await finishRoll();

    expect(getScreen().getByRole('heading', {name: 'Thai'})).toBeOnTheScreen();
});

test('acceptance 12: a swipe-deleted decision stays deleted after a restart', async () => {
    await storeDecisions(
        createDecision('pizza', {rolledAt: NOW - 2}),
        createDecision('sushi', {id: 'swiped', rolledAt: NOW - 1}),
        createDecision('thai'),
    );
    await launchApp();
    await pressButton('History');

    await dragGesture('swipe-swiped', {translationX: -250});
    await restartApp();
    await pressButton('History');

    expect(getHistoryCuisineNames()).toEqual(['Thai', 'Pizza']);
});
