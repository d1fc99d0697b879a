// Runs the app on the phone's real registration, navigation adapter and stores.
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {Alert, DeviceEventEmitter} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {FakeBilling} from '../../dev/FakeBilling';
import {createDeviceServices} from '../../src/createDeviceServices';
import {startApp} from '../../src/startApp';
import {device} from './FakeDevice';
import {createDecision, storeDecisions, storePreferences} from './records';
import {createSpy} from './spies';

const ROLL_DURATION_MS = 2500;

export async function advanceTime(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, and then everything that it starts which takes no time. */
export async function runAction(action) {
    // The result is not awaited, because a press handler may return a promise that waits on a timer.
    await act(async () => {
        action();
    });
    await advanceTime();
}

export async function launchApp({billing = new FakeBilling(), ...services} = {}) {
    mockNativeComponents();
    await runAction(() => startApp({...createDeviceServices({apiUrl: 'https://api.test', billing}), ...services}));
    render(<ApplicationMock entryPoint={() => undefined} />);
    await advanceTime();
}

/** Drops everything in memory and keeps what is stored. */
export async function restartApp(services) {
    screen.unmount();
    device.appStateListeners.clear();
    device.connectionListeners.clear();
    await launchApp(services);
}

export async function launchAsSubscriber(preferences = {}) {
    const billing = new FakeBilling();
    await billing.purchase('plus.yearly');
    await storePreferences(preferences);
    await launchApp({billing});
    return billing;
}

/** Queries for the visible screen. Covered screens stay mounted. */
export function getScreen() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

export function getButton(name) {
    return getScreen().getByRole('button', {name});
}

export async function pressControl(role, name) {
    await runAction(() => fireEvent.press(getScreen().getByRole(role, {name})));
}

export async function pressButton(name) {
    await pressControl('button', name);
}

/** The navigation mock gives the top bar's Back button an empty title. */
export async function pressTopBarBack() {
    await runAction(() => fireEvent.press(getScreen().UNSAFE_getByProps({title: ''})));
}

export async function pressAndroidBack() {
    await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function typeText(label, text) {
    await runAction(() => fireEvent.changeText(getScreen().getByLabelText(label), text));
}

/** Makes the user answer the next confirmation alert with `buttonText`. */
export function answerAlert(buttonText) {
    createSpy(Alert, 'alert').mockImplementation((title, message, buttons) =>
        buttons.find(button => button.text === buttonText).onPress(),
    );
}

/** `change` holds `translationX` or `translationY`. */
export async function dragGesture(testId, change) {
    await runAction(() =>
        fireGestureHandler(getByGestureTestId(testId), [
            {state: State.BEGAN, translationX: 0, translationY: 0},
            {state: State.ACTIVE, translationX: 0, translationY: 0},
            {state: State.ACTIVE, translationX: 0, translationY: 0, ...change},
            {state: State.END, translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...change},
        ]),
    );
}

export async function finishRoll() {
    await advanceTime(ROLL_DURATION_MS);
}

export async function toggleCuisines(...names) {
    for (const name of names) {
        await pressControl('checkbox', name);
    }
}

export async function openHandOff(picksA = ['Thai', 'Sushi', 'Pizza']) {
    await pressButton('Decide together');
    await toggleCuisines(...picksA);
    await pressButton('Next');
}

export async function openPickB() {
    await openHandOff();
    await pressButton("I'm ready");
}

/** The pool is Thai, Sushi, Pizza, Thai, Indian, Korean. */
export async function decideTogether() {
    await openPickB();
    await toggleCuisines('Thai', 'Indian', 'Korean');
    await pressButton('Decide');
    await finishRoll();
}

export async function openLatestDecision() {
    await pressButton(/, (Today|Yesterday|\d+ \w+) · /);
}

/** Launches with a stored Pizza decision, and opens its map. */
export async function launchIntoMap(launch = launchApp) {
    await storeDecisions(createDecision('pizza'));
    await launch();
    await openLatestDecision();
}

function getFirstLabelParts(elements) {
    return elements.map(element => element.props.accessibilityLabel.split(', ')[0]);
}

export function getVenueNames() {
    return getFirstLabelParts(getScreen().queryAllByTestId('venue-row'));
}

export function getHistoryCuisineNames() {
    return getFirstLabelParts(getScreen().queryAllByTestId('decision-row'));
}

export function getCuisineTileNames() {
    return getFirstLabelParts(getScreen().queryAllByRole('checkbox'));
}

export async function panMapTo(latitude, longitude) {
    const region = {latitude, longitude, latitudeDelta: 0.02, longitudeDelta: 0.03};
    await runAction(() => fireEvent(getScreen().getByTestId('map'), 'regionChangeComplete', region));
}
