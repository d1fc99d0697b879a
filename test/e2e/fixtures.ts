import {test as baseTest, expect} from '@playwright/test';
import {PreviewDriver} from '../../dev/preview/PreviewDriver';

/** Every test fails on a console error, an uncaught exception, or a request to another host. */
export const test = baseTest.extend<{app: PreviewDriver}>({
    app: async ({page, baseURL}, provide) => {
        const problems = [];
        page.on('console', message => message.type() === 'error' && problems.push(message.text()));
        page.on('pageerror', error => problems.push(error.message));
        await page.context().route(
            url => url.origin !== baseURL,
            route => {
                problems.push(`Request to ${route.request().url()}`);
                return route.abort();
            },
        );

        await provide(new PreviewDriver(page));

        expect(problems).toEqual([]);
    },
});

export async function rollAndFindRestaurants(app) {
    await app.pressButton('Let it decide');
    await app.pressButton('Find restaurants');
}
