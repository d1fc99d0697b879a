import type {Page} from '@playwright/test';
import type {components} from '../../src/definitions/api';
import {test} from './fixtures';
import {
    createApiVenue,
    createDecision,
    createDecisionEntries,
    createSubscriberEntries,
    getCuisine,
    LONG_CUISINE,
    LONG_VENUE_NAME,
} from './sampleRecords';

const THAI_ENTRIES = createDecisionEntries([createDecision(getCuisine('thai'), 0)]);
const LAST_DINNER = /Find a place/;

async function stubSearch(page: Page, fields: Partial<components['schemas']['VenueSearchResponse']>): Promise<void> {
    const attributions = [{text: 'Fictional sample venues', url: null}];
    const json = {venues: [], isTruncated: false, hasCoverage: true, attributions, ...fields};
    await page.route('**/venues?*', route => route.fulfill({json}));
}

test('free user', async ({app, captureScreen, seedStorage}) => {
    await seedStorage(THAI_ENTRIES);
    await app.open();
    await app.pressButton(LAST_DINNER);
    await app.venueRows.first().waitFor();
    await captureScreen('map-free');
    await app.pressButton(/^Radius/);
    await captureScreen('map-radius');
    await app.pressButton(/^Radius/);
    await app.venueRows.first().click();
    await captureScreen('detail');
    await app.pressButton('Choose this');
    await captureScreen('detail-chosen');
    await app.pressButton('Done');
    await app.pressButton(/^Thai, Today/);
    await captureScreen('detail-reopened');
});

test('subscriber', async ({app, captureScreen, seedStorage}) => {
    await seedStorage({...THAI_ENTRIES, ...createSubscriberEntries()});
    await app.open();
    await app.pressButton(LAST_DINNER);
    await app.venueRows.first().waitFor();
    await captureScreen('map-subscriber');
    await app.pressButton('Expand panel');
    await app.screen.getByRole('radio', {name: 'Rating'}).click();
    await captureScreen('map-expanded');
    await app.dragElement(app.getButton('Collapse panel'), 0, 720);
    await app.panMap(60);
    await captureScreen('map-collapsed');
    await app.selectOutcome('network', 'offline');
    await app.pressButton('Expand panel');
    await captureScreen('map-saved');
});

test('long names', async ({app, page, captureScreen, seedStorage}) => {
    const periods = [0, 1, 2, 4, 5].flatMap(day => [
        {startMinute: day * 1440 + 720, endMinute: day * 1440 + 900},
        {startMinute: day * 1440 + 1080, endMinute: day * 1440 + 1500},
    ]);
    const venue = createApiVenue({
        name: LONG_VENUE_NAME,
        address: 'Unit 14, The Old Spice Warehouse, 128 Lower Lantern Street, London',
        rating: 4.6,
        reviewCount: 12345,
        phone: '+44 20 7946 0123',
        website: 'https://www.golden-lemongrass-riverside.example/menu',
        hours: {text: 'Mo-We,Fr,Sa 12:00-15:00,18:00-01:00', timeZone: 'Europe/London', periods},
    });
    await stubSearch(page, {venues: [venue, createApiVenue({id: 'v_2', lat: 51.503})]});
    await seedStorage({...createDecisionEntries([createDecision(LONG_CUISINE, 0)]), ...createSubscriberEntries()});
    await app.open();
    await app.pressButton(LAST_DINNER);
    await captureScreen('long-map');
    await app.venueRows.last().click();
    await captureScreen('detail-name-only');
    await app.pressButton('Close');
    await app.venueRows.first().click();
    await captureScreen('long-detail');
    await app.pressButton('Expand panel');
    await app.pressButton(/^Open until/);
    await captureScreen('long-detail-hours');
});

test('truncated result with no ratings', async ({app, page, captureScreen, seedStorage}) => {
    const venues = Array.from({length: 1000}, (_, index) =>
        createApiVenue({
            id: `v_${index}`,
            name: `Noodle Bar ${index + 1}`,
            lat: 51.5072 + Math.sqrt(index + 1) * Math.cos(index * 2.4) * 0.0008,
            lon: -0.1276 + Math.sqrt(index + 1) * Math.sin(index * 2.4) * 0.0013,
        }),
    );
    await stubSearch(page, {venues, isTruncated: true});
    await seedStorage({...THAI_ENTRIES, ...createSubscriberEntries({sortOrder: 'rating'})});
    await app.open();
    await app.pressButton(LAST_DINNER);
    await captureScreen('map-truncated-no-ratings');
});

test('no results', async ({app, page, captureScreen, seedStorage}) => {
    await stubSearch(page, {});
    await seedStorage(THAI_ENTRIES);
    await app.open({location: 'denied'});
    await app.pressButton(LAST_DINNER);
    await captureScreen('map-approximate-no-results');
    await app.pressButton('Widen to 5 km');
    await app.pressButton('Widen to 10 km');
    await captureScreen('map-no-results-10-km');
});

const STATES = {
    locating: {location: 'timeout'},
    loading: {network: 'timeout'},
    error: {network: 'error'},
    offline: {network: 'offline'},
    'no-position': {location: 'denied', network: 'error'},
    'no-coverage': {location: 'atlantic'},
} as const;

test('states with no list', async ({app, captureScreen, seedStorage}) => {
    await seedStorage(THAI_ENTRIES);
    for (const [name, settings] of Object.entries(STATES)) {
        await app.open(settings);
        await app.pressButton(LAST_DINNER);
        await captureScreen(`map-${name}`);
    }
});

test('render error', async ({app, page, captureScreen, seedStorage}) => {
    await seedStorage(THAI_ENTRIES);
    await app.open();
    // The map screen calculates distances with Math.asin, so this makes its render throw.
    await page.evaluate('Math.asin = undefined');
    await app.pressButton(LAST_DINNER);
    await captureScreen('recovery');
});
