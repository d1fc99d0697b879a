import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../hooks/useTheme';
import {RADIUS} from '../styles/metrics';
import {CuisineImage} from './CuisineImage';

const PLATE_FRACTION = 0.85;

export function PlateHalo({cuisineId, size}: {cuisineId?: string; size: number}): ReactElement {
    return (
        <View style={[useStyles().halo, {width: size, height: size}]}>
            <CuisineImage cuisineId={cuisineId} size={size * PLATE_FRACTION} />
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    halo: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accentContainer,
    },
}));
