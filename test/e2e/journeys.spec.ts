import {expect} from '@playwright/test';
import {rollAndFindRestaurants, test} from './fixtures';

test('a random roll leads to a chosen restaurant that Home remembers after a restart', async ({app}) => {
    await app.open();
    await rollAndFindRestaurants(app);
    await app.venueRows.first().click();
    const venueName = await app.screen.getByRole('heading').textContent();

    await app.pressButton('Choose this');
    await app.open();

    await expect(app.screen.getByText(`Today · ${venueName}`)).toBeVisible();
});

test('secret picks lead to restaurants of a picked cuisine', async ({app}) => {
    await app.open();

    await app.decideTogether(['Thai', 'Sushi', 'Pizza'], ['Thai', 'Indian', 'Korean']);
    await app.pressButton('Find restaurants');

    await expect(app.screen.getByText(/^(Thai|Sushi|Pizza|Indian|Korean) nearby$/)).toBeVisible();
    await expect(app.venueRows).toHaveCount(5);
});

test('subscribing from the map unlocks every pin', async ({app}) => {
    await app.open();
    await rollAndFindRestaurants(app);
    const summary = await app.screen.getByText(/^Nearest 5 of/).textContent();

    await app.pressButton(/Upgrade$/);
    await app.pressButton(/^Subscribe for/);

    await expect(app.getButton(/^Pin: /)).toHaveCount(Number(summary.split(' ').at(-1)));
});

test("with location denied, the server's estimate finds restaurants", async ({app}) => {
    await app.open({location: 'denied'});

    await rollAndFindRestaurants(app);

    await expect(app.screen.getByText('Approximate area — enable location for accuracy')).toBeVisible();
    await expect(app.venueRows).toHaveCount(5);
});

test('a search is still there offline after a restart', async ({app}) => {
    await app.open();
    await rollAndFindRestaurants(app);
    await app.venueRows.first().waitFor();

    await app.open({network: 'offline'});
    await app.pressButton(/Find a place$/);

    await expect(app.screen.getByText(/^Saved results from/)).toBeVisible();
});

test('Search this area searches where the map was panned to', async ({app, page}) => {
    await app.open();
    await rollAndFindRestaurants(app);
    await app.venueRows.first().waitFor();
    await app.panMap(200);
    const request = page.waitForRequest('**/venues?*');

    await app.pressButton('Search this area');

    expect(Number(new URL((await request).url()).searchParams.get('lon'))).toBeLessThan(-0.128);
});

test('an area that the server does not cover says so', async ({app}) => {
    await app.open({location: 'atlantic'});

    await rollAndFindRestaurants(app);

    await expect(app.screen.getByText('Forkflip has no restaurants for this area yet')).toBeVisible();
});

test('a custom cuisine in any script is a valid search', async ({app}) => {
    await app.open();
    await app.pressButton('Upgrade to Forkflip Plus');
    await app.pressButton(/^Subscribe for/);
    await app.pressButton('Dismiss');
    await app.pressButton('Settings');
    await app.pressButton(/^Excluded/);
    for (const tile of await app.screen.getByRole('checkbox').all()) {
        await tile.click();
    }
    await app.pressButton('Back');
    await app.pressButton(/^Your own cuisines/);
    await app.screen.getByRole('textbox').fill('ქართული & 🥟 100%');
    await app.pressButton('Add cuisine');

    await app.open();
    await rollAndFindRestaurants(app);

    await expect(app.screen.getByText('No ქართული & 🥟 100% places this close')).toBeVisible();
});

test('dragging the sheet up shows the whole free list', async ({app}) => {
    await app.open();
    await rollAndFindRestaurants(app);
    await app.venueRows.first().waitFor();

    await app.dragElement(app.screen.getByRole('heading'), 0, -320);

    await expect(app.venueRows.last()).toBeInViewport({ratio: 1});
});

test('a long swipe deletes a decision', async ({app}) => {
    await app.open();
    await app.pressButton('Let it decide');
    await app.pressButton('Home');
    await app.pressButton('History');

    await app.dragElement(app.screen.getByTestId('decision-row'), -230, 0);

    await expect(app.screen.getByText('No dinners decided yet.')).toBeVisible();
});

test('the reel stops with the result in its window', async ({app, page}) => {
    await app.open();
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.pressButton('Let it decide');
    await app.screen.getByText('Rolling…').waitFor();

    await page.clock.runFor(2490);
    const {x, y, width, height} = await app.screen.getByTestId('reel').boundingBox();
    const centredName = await page.evaluate(
        ([pointX, pointY]) => document.elementFromPoint(pointX, pointY).textContent,
        [x + width / 2, y + height / 2],
    );
    await page.clock.resume();

    await expect(app.screen.getByRole('heading')).toHaveText(centredName);
});
