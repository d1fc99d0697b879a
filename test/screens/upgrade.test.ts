import {FakeBilling} from '../../dev/FakeBilling';
import {UnavailableBilling} from '../../src/services/UnavailableBilling';
import {
    advanceTime,
    getButton,
    getScreen,
    getVenueNames,
    launchApp,
    launchIntoMap,
    pressButton,
    pressControl,
    runAction,
} from '../support/app';
import {device} from '../support/FakeDevice';
import {venueServer} from '../support/FakeVenueServer';
import {createVenues, storeCachedEntitlement, storePreferences} from '../support/records';

const UPGRADE_LINK = 'Upgrade to Forkflip Plus';
const SUBSCRIBE_BUTTON = 'Subscribe for $14.99 a year';

function createBilling(outcome) {
    return Object.assign(new FakeBilling(), {outcome});
}

async function openUpgrade(billing = new FakeBilling()) {
    await launchApp({billing});
    await pressButton(UPGRADE_LINK);
    return billing;
}

describe('offers', () => {
    test('show the billed price and period', async () => {
        await openUpgrade();

        expect(
            getScreen()
                .getAllByRole('radio')
                .map(option => option.props.accessibilityLabel),
        ).toEqual(['Yearly, $14.99 per year, best value', 'Weekly, $0.99 per week']);
    });

    test('show a loading state', async () => {
        await openUpgrade(createBilling('slow'));

        expect(getScreen().getByRole('progressbar', {name: 'Loading prices'})).toBeVisible();
    });

    test('load on Retry after a failure', async () => {
        const billing = await openUpgrade(createBilling('unreachable'));
        billing.outcome = 'succeed';

        await pressButton('Retry');

        expect(getButton(SUBSCRIBE_BUTTON)).toBeVisible();
    });

    test('are absent from a release with no store billing', async () => {
        await openUpgrade(new UnavailableBilling());

        expect(getScreen().getByText("Subscriptions aren't available yet")).toBeVisible();
    });
});

describe('a purchase', () => {
    test('buys the selected offer', async () => {
        const billing = await openUpgrade();
        await pressControl('radio', /^Weekly/);

        await pressButton('Subscribe for $0.99 a week');

        expect(await billing.getEntitlement()).toMatchObject({productId: 'plus.weekly'});
    });

    test('returns to the screen that the user came from, unlocked', async () => {
        venueServer.venues = createVenues(7);
        await launchIntoMap();
        await pressButton(/Upgrade$/);

        await pressButton(SUBSCRIBE_BUTTON);

        expect(getVenueNames()).toHaveLength(7);
    });

    test('in progress disables its button', async () => {
        const billing = await openUpgrade();
        billing.outcome = 'slow';

        await pressButton(SUBSCRIBE_BUTTON);

        expect(getButton('Waiting for the store…')).toBeDisabled();
    });

    test('that completes after the screen was closed still unlocks', async () => {
        const billing = await openUpgrade();
        billing.outcome = 'slow';
        await pressButton(SUBSCRIBE_BUTTON);
        await pressButton('Close');

        await advanceTime(15_000);

        expect(getScreen().queryByText(UPGRADE_LINK)).toBeNull();
    });

    test('that is cancelled shows no error', async () => {
        await openUpgrade(createBilling('cancel'));

        await pressButton(SUBSCRIBE_BUTTON);

        expect(getButton(SUBSCRIBE_BUTTON)).toBeEnabled();
        expect(getScreen().queryByText('The purchase didn’t go through')).toBeNull();
    });

    test('that fails says so', async () => {
        await openUpgrade(createBilling('fail'));

        await pressButton(SUBSCRIBE_BUTTON);

        expect(getScreen().getByText('The purchase didn’t go through')).toBeVisible();
    });
});

test('Restore unlocks a subscription bought elsewhere', async () => {
    const billing = await openUpgrade();
    await billing.purchase('plus.yearly');

    await pressButton('Restore purchases');

    expect(getButton('Let it decide')).toBeVisible();
    expect(getScreen().queryByText(UPGRADE_LINK)).toBeNull();
});

test('a subscription found on return to the foreground replaces the offers', async () => {
    const billing = await openUpgrade();
    await billing.purchase('plus.yearly');

    await runAction(() => device.setAppState('active'));

    expect(getScreen().getByText('You have Forkflip Plus')).toBeVisible();
});

test.each([
    ['Terms', 'The short terms'],
    ['Privacy', 'Your dinners stay yours'],
])('the %s link opens its page', async (name, expectedHeading) => {
    await openUpgrade();

    await pressControl('link', name);

    expect(getScreen().getByText(expectedHeading)).toBeVisible();
});

test('the cached entitlement applies at launch while the service is slow', async () => {
    await storeCachedEntitlement();

    await launchApp({billing: createBilling('slow')});

    expect(getScreen().queryByText(UPGRADE_LINK)).toBeNull();
});

test('preferences are not applied after a lapse, and return on renewal', async () => {
    await storePreferences({partnerALabel: 'Honey'});
    const billing = new FakeBilling();
    await launchApp({billing});
    await pressButton('Decide together');
    expect(getScreen().getByText('Partner A, pick three')).toBeVisible();

    await billing.purchase('plus.yearly');
    await runAction(() => device.setAppState('active'));

    expect(getScreen().getByText('Honey, pick three')).toBeVisible();
});
