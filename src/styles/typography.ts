import type {TextStyle} from 'react-native';

export const TEXT_STYLES = {
    display: {fontSize: 44, lineHeight: 50, fontWeight: '800', letterSpacing: -1.2},
    title: {fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6},
    heading: {fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3},
    rowTitle: {fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2},
    body: {fontSize: 16, lineHeight: 23, fontWeight: '400'},
    secondary: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
    secondaryBold: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
    caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
    captionBold: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
    sectionLabel: {fontSize: 13, lineHeight: 18, fontWeight: '700', letterSpacing: 0.6, textTransform: 'uppercase'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Like the platforms' own text styles, large type grows less than body type. */
export function getMaxFontScale(fontSize: number): number {
    if (fontSize >= TEXT_STYLES.title.fontSize) {
        return 1.25;
    }
    return fontSize >= TEXT_STYLES.heading.fontSize ? 1.6 : 2;
}
