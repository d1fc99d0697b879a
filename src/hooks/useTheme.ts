import {StyleSheet, useColorScheme} from 'react-native';
import {type Colors, DARK_COLORS, LIGHT_COLORS} from '../styles/colors';

export function useIsDarkTheme(): boolean {
    return useColorScheme() === 'dark';
}

export function useColors(): Colors {
    return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
    createStyles: (colors: Colors) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
    const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
    const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
    return function useStyles(): T {
        return useIsDarkTheme() ? darkStyles : lightStyles;
    };
}
