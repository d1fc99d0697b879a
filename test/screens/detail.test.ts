import {Linking} from 'react-native';
import {
    getButton,
    getScreen,
    getVenueNames,
    launchIntoMap,
    openLatestDecision,
    pressAndroidBack,
    pressButton,
    pressControl,
    restartApp,
} from '../support/app';
import {device} from '../support/FakeDevice';
import {venueServer} from '../support/FakeVenueServer';
import {createHours, createVenue, DAY_MS, NOW, readStoredDecisions} from '../support/records';

const VENUE = createVenue('Slice', 240, {
    address: '4 Mill St',
    rating: 4.4,
    reviewCount: 212,
    phone: '+44 20 7946 0123',
    website: 'https://www.slice.example/menu',
    hours: createHours([[6480, 7110]]),
});

async function openDetail(venueFields = {}) {
    venueServer.venues = [{...VENUE, ...venueFields}];
    await launchIntoMap();
    await pressButton(/^Slice, /);
}

test('shows the rating, reviews, distance and address', async () => {
    await openDetail();

    expect(getScreen().getByLabelText('Rated 4.4 out of 5. 212 reviews · 240 m away')).toBeVisible();
    expect(getScreen().getByText('4 Mill St')).toBeVisible();
});

test('opens from a pin', async () => {
    venueServer.venues = [VENUE];
    await launchIntoMap();

    await pressButton('Pin: Slice');

    expect(getScreen().getByRole('heading', {name: 'Slice'})).toBeVisible();
});

test('closes on Android Back', async () => {
    await openDetail();

    await pressAndroidBack();

    expect(getVenueNames()).toEqual(['Slice']);
});

test('expands the hours to the week, today first', async () => {
    await openDetail();

    await pressButton('Open until 22:30');

    const days = getScreen().getAllByTestId('hours-day');
    expect(days).toHaveLength(7);
    expect(days[0]).toHaveTextContent('Friday12:00–22:30');
});

test('shows what a venue with no hours serves', async () => {
    await openDetail({hours: null, categoryKeys: ['steak_house', 'gluten_free']});

    expect(getScreen().getByText('Steak & BBQ, Gluten free')).toBeVisible();
});

test('shows a rule that is not a weekly schedule as text', async () => {
    await openDetail({hours: {text: 'Apr-Sep 12:00-22:00', timeZone: 'Europe/London', periods: null}});

    expect(getScreen().getByText('Apr-Sep 12:00-22:00')).toBeVisible();
});

test.each([
    ['link', 'Website, slice.example', 'https://www.slice.example/menu'],
    ['link', 'Call +44 20 7946 0123', 'tel:+442079460123'],
    ['button', 'Directions', 'https://maps.apple.com/?daddr=51.51,-0.12761&q=Slice'],
])('the %s "%s" opens %s', async (role, name, expectedUrl) => {
    await openDetail({lat: 51.51});

    await pressControl(role, name);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a website with another scheme is not a link', async () => {
    await openDetail({website: 'sms:123'});

    expect(getScreen().getByText('No website listed')).toBeVisible();
});

test('a link that cannot open shows a message', async () => {
    Linking.openURL.mockRejectedValue(new Error('No handler'));
    await openDetail();

    await pressButton('Directions');

    expect(getScreen().getByText("Couldn't open a maps app.")).toBeOnTheScreen();
});

describe('Choose this', () => {
    test('records the venue on the decision', async () => {
        await openDetail();

        await pressButton('Choose this');

        expect(await readStoredDecisions()).toMatchObject([{chosenVenueId: 'v_Slice', chosenVenueName: 'Slice'}]);
    });

    test('confirms, and keeps Directions within reach', async () => {
        await openDetail();

        await pressButton('Choose this');

        expect(getScreen().getByText(/Your choice/)).toBeVisible();
        expect(getButton('Directions')).toBeVisible();
    });

    test('lets Home reopen the venue offline, days later', async () => {
        await openDetail();
        await pressButton('Choose this');
        jest.setSystemTime(NOW + 5 * DAY_MS);
        device.isConnected = false;
        await restartApp();

        await openLatestDecision();

        expect(getScreen().getByText('4 Mill St')).toBeVisible();
    });

    test('can be changed on the same day', async () => {
        await openDetail();
        await pressButton('Choose this');
        await pressButton('Done');
        await openLatestDecision();

        await pressButton('Change place');

        expect(getVenueNames()).toEqual(['Slice']);
    });

    test('is not offered for a decision older than 24 hours', async () => {
        jest.setSystemTime(NOW + DAY_MS + 1);

        await openDetail();

        expect(getScreen().queryByRole('button', {name: 'Choose this'})).toBeNull();
    });
});
