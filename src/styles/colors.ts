export const LIGHT_COLORS = {
    background: '#FFF8F0',
    surface: '#FFFFFF',
    surfaceMuted: '#F5EADD',
    border: '#EBDFD1',
    text: '#24160F',
    textSecondary: '#6F5D52',
    primary: '#C42F14',
    onPrimary: '#FFFFFF',
    primaryContainer: '#FDE6DE',
    secondary: '#0B7570',
    secondaryContainer: '#DDF1EE',
    accent: '#F7C04A',
    onAccent: '#24160F',
    accentContainer: '#FFF0C9',
    star: '#C98A0B',
    success: '#1D7A3A',
    userPosition: '#2B7DE9',
    // Home's cards and the Hand-off screen keep these three in both themes.
    brandPrimary: '#C42F14',
    brandSecondary: '#0B7570',
    onBrand: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
    ...LIGHT_COLORS,
    background: '#17110E',
    surface: '#261D18',
    surfaceMuted: '#33271F',
    border: '#3D3028',
    text: '#FBF1E7',
    textSecondary: '#BBA99C',
    primary: '#FF7A59',
    onPrimary: '#24160F',
    primaryContainer: '#45211A',
    secondary: '#4FD0C5',
    secondaryContainer: '#143532',
    accentContainer: '#41320F',
    star: '#F7C04A',
    success: '#6FD68C',
};

/** The colour that stands for each partner, and for a pick that they share. */
export const OWNER_COLORS = {a: 'primary', b: 'secondary', both: 'accent'} as const;
