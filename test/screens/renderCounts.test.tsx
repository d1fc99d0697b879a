import {Profiler} from 'react';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {NativeNavigator} from '../../src/services/NativeNavigator';
import {advanceTime, launchApp, launchIntoMap, pressButton, runAction} from '../support/app';
import {venueServer} from '../support/FakeVenueServer';
import {createVenues} from '../support/records';

const onRender = jest.fn();

/** The phone's navigator, with a Profiler around every screen. */
const profilingNavigator = {
    start(ScreenRoot, prepare) {
        const ProfiledRoot = props => (
            <Profiler id="screen" onRender={onRender}>
                <ScreenRoot {...props} />
            </Profiler>
        );
        new NativeNavigator().start(ProfiledRoot, prepare);
    },
};

test('React does not render while the reel spins', async () => {
    await launchApp({navigator: profilingNavigator});
    await pressButton('Let it decide');
    onRender.mockClear();

    await advanceTime(2499);
    expect(onRender).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(onRender).toHaveBeenCalled();
});

test('React does not render while the sheet is dragged', async () => {
    venueServer.venues = createVenues(5);
    await launchIntoMap(() => launchApp({navigator: profilingNavigator}));
    await advanceTime(2000);
    const gesture = createGestureController('results-sheet');
    await runAction(() => {
        gesture.begin();
        gesture.activate();
    });
    onRender.mockClear();

    for (let translationY = -10; translationY >= -300; translationY -= 10) {
        await runAction(() => gesture.update({translationY}));
        await advanceTime(16);
    }
    expect(onRender).not.toHaveBeenCalled();
    await runAction(() => gesture.end({velocityY: 0}));

    expect(onRender).toHaveBeenCalled();
});
