import {DARK_COLORS, LIGHT_COLORS} from '../../src/styles/colors';

/** WCAG relative luminance. */
function getLuminance(hexColor) {
    const [red, green, blue] = hexColor
        .match(/\w\w/g)
        .map(channel => parseInt(channel, 16) / 255)
        .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON_BACKGROUND_PAIRS = [
    ...['background', 'surface', 'surfaceMuted', 'accentContainer', 'primaryContainer'].map(name => [
        'textSecondary',
        name,
    ]),
    ...['primary', 'secondary', 'success'].flatMap(name => [
        [name, 'background'],
        [name, 'surface'],
    ]),
    ['primary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'secondary'],
    ['onAccent', 'accent'],
    ['onBrand', 'brandPrimary'],
    ['onBrand', 'brandSecondary'],
];

describe.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('the %s theme', (themeName, colors) => {
    test.each(TEXT_ON_BACKGROUND_PAIRS)('%s on %s has a contrast of 4.5', (textName, backgroundName) => {
        const luminances = [colors[textName], colors[backgroundName]].map(color => getLuminance(color) + 0.05);

        expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    });
});
