import {fireEvent, screen} from '@testing-library/react-native';
import {getButton, getScreen, launchApp, launchIntoMap, pressButton, runAction} from '../support/app';
import {createSpy} from '../support/spies';

test('a double tap opens a screen once', async () => {
    await launchApp();
    const button = getButton('History');

    await runAction(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });

    expect(screen.getAllByText('No dinners decided yet.')).toHaveLength(1);
});

describe('after a render error', () => {
    let isMapBroken;

    function FailingMap() {
        if (isMapBroken) {
            throw new Error('The map failed to render');
        }
        return null;
    }

    beforeEach(async () => {
        isMapBroken = true;
        // React logs the error that the boundary catches.
        const consoleError = createSpy(console, 'error').mockImplementation(() => undefined);
        await launchIntoMap(() => launchApp({VenueMap: FailingMap}));
        consoleError.mockClear();
    });

    test('Try again renders the screen again', async () => {
        isMapBroken = false;

        await pressButton('Try again');

        expect(getScreen().getByText('Pizza nearby')).toBeVisible();
    });

    test('Home leaves the screen', async () => {
        await pressButton('Home');

        expect(getButton('Let it decide')).toBeVisible();
    });
});
