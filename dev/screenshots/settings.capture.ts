import {test} from './fixtures';
import {createSubscriberEntries, LONG_CUISINE, LONG_LABEL} from './sampleRecords';

const UPGRADE_LINK = 'Upgrade to Forkflip Plus';

test('free user', async ({app, captureScreen}) => {
    await app.open();
    await app.pressButton('Settings');
    await captureScreen('settings-free');
    for (const title of ['Privacy', 'Terms', 'Data credits']) {
        await app.pressButton(title);
        await captureScreen(`settings-${title.toLowerCase().replace(' ', '-')}`);
        await app.pressButton('Back');
    }
    await app.pressButton('Restore purchases');
    await captureScreen('settings-nothing-to-restore');
});

test('subscriber', async ({app, captureScreen, seedStorage}) => {
    await seedStorage(
        createSubscriberEntries({
            partnerALabel: 'Honey',
            partnerBLabel: LONG_LABEL,
            favouriteCuisineIds: ['thai', 'sushi', 'mexican'],
            excludedCuisineIds: ['indian'],
        }),
    );
    await app.open();
    await app.pressButton('Settings');
    await captureScreen('settings-subscriber');
    await app.pressButton(/^Favourites/);
    await captureScreen('settings-favourites');
    await app.pressButton('Back');
    await app.pressButton(/^Your own cuisines/);
    await captureScreen('settings-custom-empty');
    for (const name of [LONG_CUISINE.name, 'Ethiopian', 'thai']) {
        await app.screen.getByRole('textbox').fill(name);
        await app.pressButton('Add cuisine');
    }
    await captureScreen('settings-custom');
});

test('upgrade', async ({app, captureScreen}) => {
    await app.open({billing: 'fail'});
    await app.pressButton(UPGRADE_LINK);
    await captureScreen('upgrade');
    await app.pressButton(/^Subscribe/);
    await captureScreen('upgrade-failed');
    await app.selectOutcome('billing', 'slow');
    await app.pressButton(/^Subscribe/);
    await captureScreen('upgrade-purchasing');
    for (const billing of ['slow', 'unreachable', 'noOffers'] as const) {
        await app.open({billing});
        await app.pressButton(UPGRADE_LINK);
        await captureScreen(`upgrade-${billing}`);
    }
});

test('already subscribed', async ({app, page, captureScreen, seedStorage}) => {
    await seedStorage({...createSubscriberEntries(), entitlement: ''});
    await app.open({billing: 'unreachable'});
    await app.pressButton(UPGRADE_LINK);
    await app.selectOutcome('billing', 'succeed');
    // The app refreshes the entitlement when it returns to the foreground.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await captureScreen('upgrade-subscribed');
});
