import {Appearance} from 'react-native';
import type {Color, Options, OptionsTopBarButton} from 'react-native-navigation';
import {type ColorName, DARK_COLORS, LIGHT_COLORS} from '../styles/colors';
import {SCREEN_OPTIONS, type ScreenName} from './routes';

function getThemeColor(name: ColorName): Color {
    return {light: LIGHT_COLORS[name], dark: DARK_COLORS[name]};
}

export function createDefaultOptions(): Options {
    const background = getThemeColor('background');
    const text = getThemeColor('text');
    return {
        layout: {orientation: ['portrait'], backgroundColor: background, componentBackgroundColor: background},
        topBar: {
            background: {color: background},
            title: {color: text, alignment: 'center', fontSize: 17, fontWeight: '700'},
            backButton: {color: text, displayMode: 'minimal'},
            noBorder: true,
            elevation: 0,
        },
        statusBar: {backgroundColor: 'transparent'},
        // Transparent in both themes. Android derives the colour of the bar's buttons from the RGB part.
        navigationBar: {backgroundColor: {light: '#FFFFFF00', dark: '#00000000'}, drawBehind: true},
        animations: {setRoot: {waitForRender: true}},
    };
}

/** Unlike the colours, the status bar style has no light and dark variants: it is set again when the theme changes. */
export function createStatusBarOptions(name: ScreenName): Options {
    const {title, isAlwaysDark} = SCREEN_OPTIONS[name];
    const isDark = isAlwaysDark || Appearance.getColorScheme() === 'dark';
    return {statusBar: {style: isDark ? 'light' : 'dark', drawBehind: title === null}};
}

export function createScreenOptions(name: ScreenName): Options {
    const {title} = SCREEN_OPTIONS[name];
    return {
        ...createStatusBarOptions(name),
        topBar: title === null ? {visible: false} : {visible: true, title: {text: title}},
    };
}

export function createTopBarButton(label: string): OptionsTopBarButton {
    return {id: label, text: label, color: getThemeColor('primary'), allCaps: false};
}
